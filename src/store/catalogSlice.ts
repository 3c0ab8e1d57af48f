import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Crop } from '../api/generated';

export const catalogSlice = createSlice({
  name: 'catalog',
  initialState: { crops: [] as Crop[] },
  reducers: {
    cropsReceived(catalog, action: PayloadAction<Crop[]>) {
      catalog.crops = action.payload;
    },
  },
  selectors: { selectCatalogCrops: (catalog) => catalog.crops },
});

export const { cropsReceived } = catalogSlice.actions;
export const { selectCatalogCrops } = catalogSlice.selectors;
