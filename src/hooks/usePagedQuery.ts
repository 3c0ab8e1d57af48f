import type { SerializedError } from '@reduxjs/toolkit';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';

import type { ApiError } from '../api/apiClient';
import {
  pagedApi,
  type ApiTag,
  type ItemOf,
  type PagedEndpointName,
  type ParamsOf,
} from '../api/pagedApi';

export type PagedQuery<Item> = {
  /** The items of every loaded page. Undefined until the first page has arrived. */
  items?: Item[];
  fulfilledTimeStamp?: number;
  /** The error of the first page or of a refetch. */
  error?: ApiError | SerializedError;
  nextPageStatus: 'none' | 'idle' | 'loading' | 'failed';
  fetchNextPage(): unknown;
  refetch(): unknown;
};

/**
 * Pages a generated `{items, nextCursor}` endpoint. With `tag`, the loaded pages are fetched again
 * when that tag is invalidated, on focus and on reconnection. Without it, the list changes only by
 * `refetch`, which returns to the first page.
 */
export function usePagedQuery<Name extends PagedEndpointName>(
  endpointName: Name,
  params: ParamsOf<Name>,
  { tag, skip }: { tag?: ApiTag; skip?: boolean } = {},
): PagedQuery<ItemOf<Name>> {
  const hasTag = tag !== undefined;
  const query = pagedApi.useListPagesInfiniteQuery(
    { endpointName, params, tag },
    {
      skip,
      refetchOnMountOrArgChange: true,
      refetchOnFocus: hasTag,
      refetchOnReconnect: hasTag,
      refetchCachedPages: hasTag,
    },
  );
  const pages = query.currentData?.pages;
  // An item that moves in the sort order between two requests can be in two pages.
  const items = useMemo(
    () =>
      pages &&
      uniqBy(
        pages.flatMap((page) => page.items),
        'id',
      ),
    [pages],
  );

  function getNextPageStatus(): PagedQuery<unknown>['nextPageStatus'] {
    if (!pages || !query.hasNextPage) return 'none';
    if (query.isFetching) return 'loading';
    return query.isFetchNextPageError ? 'failed' : 'idle';
  }

  return {
    items: items as ItemOf<Name>[] | undefined,
    fulfilledTimeStamp: query.fulfilledTimeStamp,
    error: query.isError && !query.isFetchNextPageError ? query.error : undefined,
    nextPageStatus: getNextPageStatus(),
    fetchNextPage: query.fetchNextPage,
    refetch: query.refetch,
  };
}
