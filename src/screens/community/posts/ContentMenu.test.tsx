import { screen, waitFor } from '@testing-library/react-native';

import { AUTHOR, buildPost } from '../../../../tests/communityFactories';
import { buildErrorResponse } from '../../../../tests/FakeApi';
import { renderCommunity } from '../../../../tests/renderCommunity';

const post = buildPost({ createdAt: '2026-07-14T05:00:00Z' });

it('reports a post with the chosen reason', async () => {
  const { api, pressControl } = await renderCommunity([post]);
  const route = `POST /posts/${post.id}/report`;
  api.setHandler(route, () => ({ status: 204 }));

  await pressControl('Post options');
  await pressControl('Report post');
  await pressControl('Spam or advertising', 'radio');
  await pressControl('Send report');

  await screen.findByText('Report sent. Thank you.');
  expect(api.getRequests(route)).toMatchObject([{ body: { reason: 'spam' } }]);
});

it('lets a moderator hide a post without reports', async () => {
  const { api, pressControl } = await renderCommunity([post], { profile: { isModerator: true } });
  const route = `POST /moderation/${post.id}`;
  api.setHandler(route, () => ({ status: 204 }));

  await pressControl('Post options');
  await pressControl('Hide post');

  await screen.findByText('Hidden from the community');
  expect(api.getRequests(route)).toMatchObject([{ body: { action: 'hide' } }]);
});

it('removes the posts of a blocked author', async () => {
  const { api, pressControl } = await renderCommunity([post]);
  api.setHandler(`PUT /users/${AUTHOR.id}/block`, () => ({ status: 204 }));
  api.setHandler('GET /posts', () => buildErrorResponse(500));

  await pressControl('Post options');
  await pressControl('Block Allotment 12');
  await pressControl('Block');

  await waitFor(() => expect(screen.queryByText(post.text)).toBeNull());
});

it('removes a post that its author deletes', async () => {
  const { api, pressControl } = await renderCommunity([{ ...post, isOwn: true }]);
  api.setHandler(`DELETE /posts/${post.id}`, () => ({ status: 204 }));
  api.setHandler('GET /posts', () => buildErrorResponse(500));

  await pressControl('Post options');
  await pressControl('Delete post');
  await pressControl('Delete');

  await waitFor(() => expect(screen.queryByText(post.text)).toBeNull());
});

it('lets a moderator keep a reported post', async () => {
  const { api, pressControl } = await renderCommunity([{ ...post, status: 'reported' }], {
    profile: { isModerator: true },
  });
  const route = `POST /moderation/${post.id}`;
  api.setHandler(route, () => ({ status: 204 }));

  await pressControl('Post options');
  await pressControl('Keep post');

  await screen.findByText(/^Visible to all/);
  expect(api.getRequests(route)).toMatchObject([{ body: { action: 'restore' } }]);
});
