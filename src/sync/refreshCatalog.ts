import isEqual from 'lodash/isEqual';

import { api } from '../api/generated';
import { cropsReceived, selectCatalogCrops } from '../store/catalogSlice';
import type { AppThunk } from '../store/types';

/** Resolves to false when the request must be retried. */
export function refreshCatalog(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const { data } = await dispatch(
      api.endpoints.listCrops.initiate(undefined, { subscribe: false }),
    );
    if (!data) return false;

    if (!isEqual(data.items, selectCatalogCrops(getState()))) {
      dispatch(cropsReceived(data.items));
    }
    return true;
  };
}
