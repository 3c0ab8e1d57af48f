import { weakMapMemoize } from '@reduxjs/toolkit';

import { useLanguage } from './useLanguage';
import { createCropCatalog, type CropCatalog } from '../domain/cropCatalog';
import { selectCatalogCrops } from '../store/catalogSlice';
import { useAppSelector } from '../store/hooks';

// Shared by all callers, since every list row needs the catalog.
const getCropCatalog = weakMapMemoize(createCropCatalog);

export function useCropCatalog(): CropCatalog {
  return getCropCatalog(useAppSelector(selectCatalogCrops), useLanguage());
}
