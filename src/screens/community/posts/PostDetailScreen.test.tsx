import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildComment, buildPost } from '../../../../tests/communityFactories';
import { buildErrorResponse, buildPage } from '../../../../tests/FakeApi';
import { emitLiveEvent, renderCommunity } from '../../../../tests/renderCommunity';
import type { CommentResponse, PostResponse } from '../../../api/generated';

const post = buildPost({ createdAt: '2026-07-14T05:00:00Z' });

type ThreadOptions = {
  fields?: Partial<PostResponse>;
  comments?: CommentResponse[];
  isModerator?: boolean;
};

/** `fields` apply to the opened post, and not to its card in the feed. */
async function openPost({ fields, comments = [], isModerator = false }: ThreadOptions = {}) {
  const app = await renderCommunity([post], { profile: { isModerator } });
  app.api.setResponse(`GET /posts/${post.id}`, { ...post, ...fields });
  app.api.setResponse('GET /comments', buildPage(comments));
  app.api.setResponse('GET /config', { contactEmail: 'operator@example.com' });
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

it('focuses the field after a press on the comment button of a post without comments', async () => {
  await openPost();

  expect(screen.getByLabelText('Add a comment')).toHaveProp('autoFocus', true);
});

it('lists the comments from oldest to newest', async () => {
  await openPost({ comments: ['Reply 2', 'Reply 1'].map((text) => buildComment(post, { text })) });

  expect((await screen.findAllByText(/^Reply/))[0]).toHaveTextContent('Reply 1');
});

it('loads earlier comments on request', async () => {
  const { api, pressControl } = await renderCommunity([post]);
  api.setHandler('GET /comments', ({ params }) => ({
    data: params.cursor
      ? buildPage([buildComment(post, { text: 'First reply' })])
      : buildPage([buildComment(post)], 'next'),
  }));
  await pressControl(post.text);

  await pressControl('Show earlier comments');

  expect(await screen.findByText('First reply')).toBeOnTheScreen();
});

it.each([
  ['its reporter', { isReportedByViewer: true }, false, 1],
  ['a moderator', { status: 'reported' }, true, 1],
  ['no other user', { status: 'reported' }, false, 0],
] as const)(
  'marks a reported comment for %s',
  async (_viewer, fields, isModerator, expectedCount) => {
    await openPost({ comments: [buildComment(post, fields)], isModerator });

    await screen.findByText('None here.');
    expect(screen.queryAllByText('Reported')).toHaveLength(expectedCount);
  },
);

it('returns to the feed after the post is deleted', async () => {
  const { api, pressControl } = await openPost({ fields: { isOwn: true } });
  api.setHandler(`DELETE /posts/${post.id}`, () => ({ status: 204 }));
  await screen.findByText(/^No comments yet/);

  await pressControl('Post options');
  await pressControl('Delete post');
  await pressControl('Delete');

  expect(await screen.findByRole('heading', { name: 'Community' })).toBeOnTheScreen();
});

it('returns to the feed after the author is blocked', async () => {
  const { api, pressControl } = await openPost();
  api.setHandler(`PUT /users/${post.author.id}/block`, () => ({ status: 204 }));

  await pressControl('Post options');
  await pressControl('Block Allotment 12');
  await pressControl('Block');

  expect(await screen.findByRole('heading', { name: 'Community' })).toBeOnTheScreen();
});

it('lets the author of a hidden post write to the operator', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { pressControl } = await openPost({ fields: { isOwn: true, status: 'hidden' } });

  await pressControl('Appeal');

  expect(openUrl).toHaveBeenCalledWith('mailto:operator@example.com');
});

it('lets a moderator restore a hidden post from its banner', async () => {
  const { api, pressControl } = await openPost({ fields: { status: 'hidden' }, isModerator: true });
  api.setHandler(`POST /moderation/${post.id}`, () => ({ status: 204 }));

  await pressControl('Restore');

  expect(await screen.findByText(/^Visible to all/)).toBeOnTheScreen();
});
