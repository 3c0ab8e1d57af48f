import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { normalizeName } from './text';
import type { Language, Region, UnitSystem } from '../api/generated';

export function getRegionName(region: Region, language: Language): string {
  return language === 'fr' ? region.nameFr : region.nameEn;
}

export function getCountryName(region: Region, language: Language): string {
  return language === 'fr' ? region.countryFr : region.countryEn;
}

export function getDefaultUnitSystem(region: Region | null): UnitSystem {
  return region?.code.startsWith('US-') ? 'imperial' : 'metric';
}

/** Returns the normalized names of the region and its country, with and without hyphens. */
export function listRegionSearchTerms(region: Region, language: Language): string[] {
  const names = uniq([region.name, region.nameEn, region.nameFr, getCountryName(region, language)]);
  return uniq(names.map(normalizeName).flatMap((term) => [term, term.replaceAll('-', ' ')]));
}

/** Sorts by country and name, with the regions of `countryCode` (ISO 3166-1 alpha-2) first. */
export function sortRegions(
  regions: Region[],
  language: Language,
  countryCode: string | null,
): Region[] {
  return sortBy(
    regions,
    (region) => region.code.split('-')[0] !== countryCode,
    (region) => normalizeName(getCountryName(region, language)),
    (region) => normalizeName(getRegionName(region, language)),
  );
}
