import { weakMapMemoize } from '@reduxjs/toolkit';

import { useFormat } from './useFormat';
import { applyUsNames, createCropCatalog, type CropCatalog } from '../domain/cropCatalog';
import { selectCatalogCrops } from '../store/catalogSlice';
import { useAppSelector } from '../store/hooks';

// Shared by all callers, since every list row needs the catalog.
const getCropCatalog = weakMapMemoize(createCropCatalog);
const getUsCrops = weakMapMemoize(applyUsNames);

export function useCropCatalog(): CropCatalog {
  const crops = useAppSelector(selectCatalogCrops);
  const { language, locale } = useFormat();
  return getCropCatalog(locale === 'en-US' ? getUsCrops(crops) : crops, language);
}
