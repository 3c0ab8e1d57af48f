import once from 'lodash/once';
import uniq from 'lodash/uniq';

import { compareStrings, normalizeName } from './text';
import type { Crop, Language } from '../api/generated';

/** A crop id is a catalog id such as `tomato`, or the grower's own spelling of a custom crop. */
export type CropCatalog = {
  /** In alphabetical order of name. */
  listCropIds(): string[];
  findCrop(cropId: string): Crop | undefined;
  getCropName(cropId: string): string;
  /** The normalized names, plurals and synonyms that mean this crop. */
  getSearchTerms(cropId: string): string[];
};

function listTerms(crop: Crop, language: Language): string[] {
  const names =
    language === 'fr'
      ? [crop.nameFr, crop.pluralFr, ...crop.synonymsFr]
      : [crop.nameEn, crop.pluralEn, ...crop.synonymsEn];
  return names.map(normalizeName);
}

/** Replaces the British names that US usage does not share, and keeps them as synonyms. */
export function applyUsNames(crops: Crop[]): Crop[] {
  return crops.map((crop) => ({
    ...crop,
    nameEn: crop.nameEnUs ?? crop.nameEn,
    pluralEn: crop.pluralEnUs ?? crop.pluralEn,
    synonymsEn: [crop.nameEn, crop.pluralEn, ...crop.synonymsEn],
  }));
}

function indexSearchTerms(crops: Crop[], language: Language): Map<string, string[]> {
  const ownLanguageTerms = new Set(crops.flatMap((crop) => listTerms(crop, language)));
  return new Map(
    crops.map((crop) => {
      // "Endive" is a different crop in English and in French, so the user's language has priority.
      const otherLanguageTerms = listTerms(crop, language === 'fr' ? 'en' : 'fr').filter(
        (term) => !ownLanguageTerms.has(term),
      );
      return [crop.id, uniq([...listTerms(crop, language), ...otherLanguageTerms])];
    }),
  );
}

/** The search terms and the order are computed on first use, since a launch needs only names. */
export function createCropCatalog(crops: Crop[], language: Language): CropCatalog {
  const cropsById = new Map(crops.map((crop) => [crop.id, crop]));
  const getTermsById = once(() => indexSearchTerms(crops, language));
  const getSearchTerms = (cropId: string): string[] =>
    getTermsById().get(cropId) ?? [normalizeName(cropId)];

  return {
    listCropIds: once(() =>
      [...cropsById.keys()].sort((first, second) =>
        compareStrings(getSearchTerms(first)[0] ?? '', getSearchTerms(second)[0] ?? ''),
      ),
    ),
    findCrop: (cropId) => cropsById.get(cropId),
    getCropName: (cropId) =>
      cropsById.get(cropId)?.[language === 'fr' ? 'nameFr' : 'nameEn'] ?? cropId,
    getSearchTerms,
  };
}
