import { applyUsNames, createCropCatalog } from './cropCatalog';
import { searchItems } from './text';
import { CROPS } from '../../tests/factories';

it.each([
  ['en', 'Zucchini', 'courgette'],
  ['en', 'tomatoes', 'tomato'],
  ['en', 'mache ', 'lambs_lettuce'],
  ['fr', 'Mâche', 'lambs_lettuce'],
  ['en', 'endive', 'escarole'],
  ['fr', 'endive', 'witloof_chicory'],
] as const)('in %s, the best match of "%s" is %s', (language, query, expectedId) => {
  const { listCropIds, getSearchTerms } = createCropCatalog(CROPS, language);

  expect(searchItems(listCropIds(), query, getSearchTerms)[0]).toBe(expectedId);
});

it("sorts crops by their name in the user's language", () => {
  const { listCropIds, getCropName } = createCropCatalog(CROPS, 'fr');

  expect(listCropIds().slice(0, 4).map(getCropName)).toEqual([
    'Carotte',
    'Courgette',
    'Endive',
    'Mâche',
  ]);
});

it('names a custom crop by its id', () => {
  expect(createCropCatalog(CROPS, 'en').getCropName('Oca du Pérou')).toBe('Oca du Pérou');
});

it.each(['zucchini', 'courgettes'])('finds "%s" among the US names', (query) => {
  const crops = applyUsNames(CROPS.map((crop) => ({ ...crop, nameFr: '', pluralFr: '' })));
  const { listCropIds, getCropName, getSearchTerms } = createCropCatalog(crops, 'en');

  expect(searchItems(listCropIds(), query, getSearchTerms).map(getCropName)).toEqual(['Zucchini']);
});
