import { createI18n } from './createI18n';
import { createNumberFormats } from './numberFormats';

const metric = createNumberFormats(createI18n('en').t, 'en-GB', 'metric');
const imperial = createNumberFormats(createI18n('en').t, 'en-US', 'imperial');
const french = createNumberFormats(createI18n('fr').t, 'fr-FR', 'metric');

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

it.each([
  ['€1,212.50', metric],
  ['1 212,50 €', french],
])('formats money as %s', (expected, formats) => {
  expect(normalizeSpaces(formats.formatMoney(1212.5))).toBe(expected);
});

it.each([
  [750, 'g', '750 g'],
  [1500, 'g', '1,500 g'],
  [0.125, 'kg', '0.125 kg'],
  [1, 'unit', '1 unit'],
  [12, 'unit', '12 units'],
] as const)('keeps the entered unit of %d %s', (quantity, unit, expected) => {
  expect(normalizeSpaces(metric.formatQuantity(quantity, unit))).toBe(expected);
});

it('converts a quantity to imperial', () => {
  expect(normalizeSpaces(imperial.formatQuantity(37.854118, 'L'))).toBe('10 gal');
});

it('converts a price per kg to a price per lb', () => {
  expect(imperial.formatUnitPrice(10, 'kg')).toBe('€4.54/lb');
});

it('joins a number and its unit with a no-break space', () => {
  expect(french.formatMeasure(0.5, 'kg/m²')).toBe('0,5\u00a0kg/m²');
});

it.each([
  [0, '0 kg', '0 lb'],
  [0.25, '250 g', '8.8 oz'],
  [0.75, '750 g', '1.65 lb'],
  [82, '82 kg', '181 lb'],
  [432.255, '432 kg', '953 lb'],
])('formats a weight of %d kg as %s or %s', (weightKg, ...expected) => {
  expect(
    [metric, imperial].map((formats) => normalizeSpaces(formats.formatWeight(weightKg))),
  ).toEqual(expected);
});

it.each([
  [12.5, '12.5 m²', '135 ft²'],
  [5000, '5,000 m²', '1.24 ac'],
  [25_000, '2.5 ha', '6.18 ac'],
])('formats an area of %d m² as %s or %s', (areaM2, ...expected) => {
  expect([metric, imperial].map((formats) => normalizeSpaces(formats.formatArea(areaM2)))).toEqual(
    expected,
  );
});

it.each([
  [45, '45 min'],
  [60, '1 h'],
  [65, '1 h 05'],
  [119.6, '2 h'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(normalizeSpaces(metric.formatDuration(minutes))).toBe(expected);
});

it('rounds an imperial measure once', () => {
  expect(normalizeSpaces(imperial.formatMeasure(8, 'mm'))).toBe('0.31 in');
});
