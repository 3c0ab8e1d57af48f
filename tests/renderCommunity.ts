import { act } from '@testing-library/react-native';

import { renderFormApp } from './activityForm';
import { REGION_GROUP } from './communityFactories';
import { buildErrorResponse, buildPage, type FakeApi } from './FakeApi';
import { FakeWebSocket } from './FakeWebSocket';
import type { AppOptions } from './renderApp';
import type { LiveEvent, PostResponse } from '../src/api/generated';

function servePosts(api: FakeApi, posts: PostResponse[]) {
  api.setHandler('GET /posts', () => ({ data: buildPage(posts) }));
  for (const { id } of posts) {
    api.setHandler(`GET /posts/${id}`, () => {
      const data = posts.find((post) => post.id === id);
      return data ? { data } : buildErrorResponse(404, 'post_not_found');
    });
  }
}

/** Opens the Community tab. The server reads `posts` on each request, so a test can change it. */
export async function renderCommunity(posts: PostResponse[], options: AppOptions = {}) {
  const app = await renderFormApp({
    ...options,
    configureApi(api) {
      servePosts(api, posts);
      api.setResponse('GET /groups', buildPage([REGION_GROUP]));
      api.setResponse('GET /comments', buildPage([]));
      options.configureApi?.(api);
    },
  });
  await app.pressControl('Community', 'tab');
  return app;
}

export function emitLiveEvent(event: LiveEvent) {
  return act(async () => FakeWebSocket.latest.emitEvent(event));
}
