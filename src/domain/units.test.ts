import {
  convertForInput,
  convertFromMetric,
  convertToMetric,
  getHarvestKg,
  getUnitSymbol,
} from './units';
import { buildActivity, buildPlot } from '../../tests/factories';

describe.each([
  ['kg', 'lb', 0.453592],
  ['g', 'oz', 28.349523],
  ['L', 'gal', 3.785412],
  ['m²', 'ft²', 0.092903],
  ['ha', 'ac', 0.404686],
] as const)('%s', (unit, symbol, metricValue) => {
  it(`converts from ${symbol}`, () => {
    expect(getUnitSymbol(unit, 'imperial')).toBe(symbol);
    expect(convertToMetric(1, unit, 'imperial')).toBe(metricValue);
  });

  it('reads an imperial value back as it was typed', () => {
    const stored = convertToMetric(12.35, unit, 'imperial');

    expect(convertFromMetric(stored, unit, 'imperial')).toBe(12.35);
  });
});

it.each([
  [{ quantity: 750, unit: 'g' }, 0.75],
  [{ quantity: 2, unit: 'kg' }, 2],
  [{ type: 'fertilizing', quantity: 2, unit: 'kg' }, 0],
] as const)('gives %j a harvest weight of %d kg', (fields, expected) => {
  expect(getHarvestKg(buildActivity(buildPlot(), fields))).toBe(expected);
});

it.each([
  [8, 'm²', 86.11],
  [4.2, 'kg', 9.26],
  [750, 'g', 26.46],
  [1, 'g', 0.0353],
] as const)('gives %d %s the imperial input value %d', (value, unit, expected) => {
  expect(convertForInput(value, unit, 'imperial')).toBe(expected);
});

it.each([12, 0.125, 2.0625, 1234.5678])('reopens %d lb as it was typed', (value) => {
  const stored = convertToMetric(value, 'kg', 'imperial');

  expect(convertForInput(stored, 'kg', 'imperial')).toBe(value);
});
