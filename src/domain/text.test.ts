import { joinDetails, normalizeName, searchItems } from './text';

it.each([
  [' MÂCHE ', 'mache'],
  ['Ma\u0302che', 'mache'],
  ['Lamb’s\u00a0 lettuce', "lamb's lettuce"],
])('normalizes "%s" to "%s"', (name, expected) => {
  expect(normalizeName(name)).toBe(expected);
});

it('ranks exact matches, then prefixes, then substrings', () => {
  const names = ['chickpea', 'pear', 'leek', 'pea'];

  expect(searchItems(names, ' Pea', (name) => [name])).toEqual(['pea', 'pear', 'chickpea']);
});

it('returns every item for a blank query', () => {
  expect(searchItems(['leek', 'pea'], ' ', (name) => [name])).toEqual(['leek', 'pea']);
});

it('joins only the details that are present', () => {
  expect(joinDetails(['Harvest', null, false, '', 'Tunnel'])).toBe('Harvest · Tunnel');
});
