import { countGridColumns } from './countGridColumns';

it.each([
  ['2.65 kg/m²', 390, 3],
  ['2.65 kg/m²', 360, 2],
  ['4.18 gal/ft²', 430, 3],
  ['€1,102,372', 430, 2],
])('lays out %s at a width of %i in %i columns', (text, windowWidth, expectedCount) => {
  expect(countGridColumns([text.replace(' ', '\u00a0')], windowWidth)).toBe(expectedCount);
});
