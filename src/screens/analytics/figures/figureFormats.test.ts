import { createFigureFormats } from './figureFormats';
import { createI18n } from '../../../i18n/createI18n';
import { createNumberFormats } from '../../../i18n/numberFormats';

function createFormats(system: 'metric' | 'imperial') {
  const { t } = createI18n('en');
  return createFigureFormats(t, createNumberFormats(t, 'en-GB', system), system);
}

it.each([
  ['metric', 'yieldKgPerM2', 0.5, '0.5 kg/m²'],
  ['metric', 'yieldKgPerM2', 0.0012, '0.0012 kg/m²'],
  ['metric', 'yieldKgPerM2', 1e-9, '<0.0001 kg/m²'],
  ['metric', 'costPerKgEur', 0.004, '€0.0040'],
  ['metric', 'waterSavedL', -1250.4, '-1,250 L'],
  ['metric', 'laborMin', 90, '1.5 h'],
  ['metric', 'revenueEur', null, '–'],
  ['imperial', 'yieldKgPerM2', 5, '1.02 lb/ft²'],
  ['imperial', 'yieldKgPerM2', 0.12, '0.025 lb/ft²'],
  ['imperial', 'yieldKgPerM2', 1e-9, '<0.0001 lb/ft²'],
  ['imperial', 'costPerKgEur', 2, '€0.91'],
] as const)('formats a %s %s of %s as %s', (system, name, value, expected) => {
  expect(createFormats(system).formatFigure(name, value)).toBe(expected.replace(' ', '\u00a0'));
});

it('shows a harvest to the gram', () => {
  expect(createFormats('metric').formatHarvest(432.255)).toBe('432.255\u00a0kg');
});

it('shows a large imperial harvest in whole pounds', () => {
  expect(createFormats('imperial').formatHarvest(816.8)).toBe('1,801\u00a0lb');
});

it.each([
  [0.4, '<1%'],
  [-99.8, '>99%'],
  [100, '100%'],
])('formats %d percent as %s', (percent, expected) => {
  expect(createFormats('metric').formatPercent(percent)).toBe(expected);
});
