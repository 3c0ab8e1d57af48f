import { screen } from '@testing-library/react-native';

import { buildComment, buildPost } from '../../../../tests/communityFactories';
import { buildErrorResponse, buildPage } from '../../../../tests/FakeApi';
import { emitLiveEvent, renderCommunity } from '../../../../tests/renderCommunity';

const post = buildPost({ createdAt: '2026-07-14T05:00:00Z' });

async function openPost() {
  const app = await renderCommunity([post]);
  await app.pressControl('0 comments');
  return app;
}

async function sendFailingComment() {
  const app = await openPost();
  app.api.setHandler('POST /comments', () => buildErrorResponse(503));
  await app.fillField('Add a comment', 'None here.');
  await app.pressControl('Send comment');
  await screen.findByText(/^Something went wrong/);
  return app;
}

it('shows a comment that the socket announces', async () => {
  const { api } = await openPost();
  const comment = buildComment(post);
  api.setResponse('GET /comments', buildPage([comment]));

  await emitLiveEvent({ kind: 'comment_added', postId: post.id, commentId: comment.id });

  expect(await screen.findByText(comment.text)).toBeOnTheScreen();
});

it('keeps the text of a comment that fails', async () => {
  await sendFailingComment();

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('None here.');
});

it('retries a comment with the same id', async () => {
  const { api, pressControl } = await sendFailingComment();

  await pressControl('Send comment');

  const [first, second] = api.getRequests('POST /comments');
  expect(second!.body).toEqual(first!.body);
});

it('does not send a comment of more than 500 characters', async () => {
  const { fillField } = await openPost();

  await fillField('Add a comment', 'a'.repeat(501));

  expect(screen.getByText('501 / 500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send comment' })).toBeDisabled();
});

it('replaces an open post once a moderator hides it', async () => {
  const { api } = await openPost();
  api.setHandler(`GET /posts/${post.id}`, () => buildErrorResponse(404, 'post_not_found'));
  api.setResponse('GET /posts', buildPage([]));

  await emitLiveEvent({ kind: 'post_hidden', postId: post.id });

  expect(await screen.findByText('This post is no longer available')).toBeOnTheScreen();
});

it('keeps the draft of a comment when its post is removed', async () => {
  const { api, fillField } = await openPost();
  await fillField('Add a comment', 'None here.');
  api.setHandler(`GET /posts/${post.id}`, () => buildErrorResponse(404, 'post_not_found'));
  api.setResponse('GET /posts', buildPage([]));

  await emitLiveEvent({ kind: 'post_removed', postId: post.id });

  await screen.findByText('This post is no longer available');
  expect(screen.getByText('None here.')).toBeOnTheScreen();
});
