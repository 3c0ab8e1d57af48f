import { listRegionSearchTerms, sortRegions } from './regions';
import { searchItems } from './text';
import { BRITTANY } from '../../tests/factories';

const name = 'Île-de-France';
const ILE_DE_FRANCE = { ...BRITTANY, code: 'FR-IDF', name, nameEn: name, nameFr: name };
const BAVARIA = {
  ...BRITTANY,
  code: 'DE-BY',
  name: 'Bayern',
  nameEn: 'Bavaria',
  nameFr: 'Bavière',
  countryEn: 'Germany',
  countryFr: 'Allemagne',
};
const REGIONS = [ILE_DE_FRANCE, BAVARIA, BRITTANY];

it('sorts the regions of the device country first', () => {
  expect(sortRegions(REGIONS, 'en', 'DE')).toEqual([BAVARIA, BRITTANY, ILE_DE_FRANCE]);
});

it.each([
  ['en', BRITTANY],
  ['fr', BAVARIA],
] as const)('sorts countries by their name in %s', (language, expectedFirst) => {
  expect(sortRegions(REGIONS, language, null)[0]).toBe(expectedFirst);
});

it.each([
  ['ile de france', ILE_DE_FRANCE],
  [' ÎLE-DE', ILE_DE_FRANCE],
  ['bayern', BAVARIA],
  ['germany', BAVARIA],
])('finds a region by the query "%s"', (query, expected) => {
  const matches = searchItems(REGIONS, query, (region) => listRegionSearchTerms(region, 'en'));

  expect(matches).toEqual([expected]);
});
