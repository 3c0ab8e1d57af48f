import type { ApiError } from './apiClient';
import { api, type addTagTypes } from './generated';

type Endpoints = typeof api.endpoints;
type Page<Item> = { items: Item[]; nextCursor: string | null };

export type PagedEndpointName = {
  [Name in keyof Endpoints]: Endpoints[Name]['Types']['ResultType'] extends Page<{ id: string }>
    ? Name
    : never;
}[keyof Endpoints];

export type ItemOf<Name extends PagedEndpointName> =
  Endpoints[Name]['Types']['ResultType']['items'][number];

export type ParamsOf<Name extends PagedEndpointName> = Omit<
  Endpoints[Name]['Types']['QueryArg'],
  'cursor'
>;

export type ApiTag = (typeof addTagTypes)[number];

type PagedRequest = { endpointName: PagedEndpointName; params: object; tag?: ApiTag };

/** One infinite query over any generated endpoint that takes `cursor` and returns a Page. */
export const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page<{ id: string }>, PagedRequest, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      async queryFn({ queryArg: { endpointName, params }, pageParam }, { dispatch }) {
        // TypeScript cannot call the union of the endpoints, which differ only in item and params.
        const endpoint = api.endpoints[endpointName as 'listPlots'];
        const request = dispatch(
          endpoint.initiate({ ...params, cursor: pageParam || undefined }, { forceRefetch: true }),
        );
        // Without the subscription, the page's cache entry could expire during the request.
        const { data, error } = await request.finally(request.unsubscribe);
        return data && !error ? { data } : { error: error as ApiError };
      },
      providesTags: (_result, _error, { tag }) => (tag ? [tag] : []),
    }),
  }),
});
