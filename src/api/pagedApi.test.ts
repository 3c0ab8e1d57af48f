import { pagedApi } from './pagedApi';
import { createSyncFixture } from '../../tests/createSyncFixture';
import { buildPage } from '../../tests/FakeApi';

it('completes a slow refetch during which the cached page expires', async () => {
  const { api, store } = await createSyncFixture();
  const expectedPage = buildPage([{ id: 'new' }]);
  api.setResponse('GET /posts', buildPage([]));
  const query = store.dispatch(
    pagedApi.endpoints.listPages.initiate({ endpointName: 'listPosts', params: {} }),
  );
  await query;
  await jest.advanceTimersByTimeAsync(55_000);
  api.setHandler(
    'GET /posts',
    () => new Promise((resolve) => setTimeout(() => resolve({ data: expectedPage }), 10_000)),
  );

  const refetch = query.refetch();
  await jest.advanceTimersByTimeAsync(10_000);

  expect((await refetch).data?.pages).toEqual([expectedPage]);
});
