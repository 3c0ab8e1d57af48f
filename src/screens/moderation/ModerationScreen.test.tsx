import { screen, waitFor } from '@testing-library/react-native';

import { renderFormApp } from '../../../tests/activityForm';
import { AUTHOR, buildComment, buildPost } from '../../../tests/communityFactories';
import { buildErrorResponse, buildPage } from '../../../tests/FakeApi';
import { emitLiveEvent } from '../../../tests/renderCommunity';

const post = buildPost();
const place = {
  author: AUTHOR,
  createdAt: post.createdAt,
  kind: 'farm',
  name: 'Top Farm',
  openingNote: null,
  lat: 48.1,
  lng: -1.7,
};
const reports = ['spam', 'Rude', 'spam'].map((reason, index) => ({ id: String(index), reason }));
const moderationFields = {
  id: 'content-id',
  status: 'reported',
  reports,
  isAuthorSuspended: false,
};
const reportedPost = { ...post, ...moderationFields };
const reportedComment = { ...buildComment(post), ...moderationFields, postText: post.text };
const NO_COUNTS = { reportedPostCount: 0, reportedCommentCount: 0, reportedPlaceCount: 0 };
const DECISION_ROUTE = 'POST /moderation/content-id';

function renderAsModerator(counts = {}) {
  return renderFormApp({
    profile: { isModerator: true },
    configureApi: (api) => api.setResponse('GET /moderation/counts', { ...NO_COUNTS, ...counts }),
  });
}

async function openQueue(listPath: string, items: object[], counts = {}) {
  const app = await renderAsModerator(counts);
  app.api.setResponse(`GET ${listPath}`, buildPage(items));
  await app.pressControl('Profile and settings');
  await app.pressControl(/^Moderation/);
  return app;
}

it('translates and counts the reports that give the same reason', async () => {
  await openQueue('/moderation', [reportedPost]);

  expect(await screen.findByText('Spam or advertising × 2')).toBeOnTheScreen();
});

it.each([
  ['Posts', '/moderation', post],
  ['Comments', '/moderation/comments', buildComment(post)],
  ['Places', '/moderation/places', place],
])('hides an item of %s through %s', async (label, listPath, content) => {
  const { api, pressControl } = await openQueue(listPath, [{ ...content, ...moderationFields }]);
  const route = `POST ${listPath}/content-id`;
  api.setHandler(route, () => ({ status: 204 }));
  await pressControl(label, 'radio');

  await pressControl('Hide');

  await screen.findByText('Hidden from the community');
  expect(api.getRequests(route)).toMatchObject([{ body: { action: 'hide' } }]);
});

it('shows a reported place on a map', async () => {
  const { pressControl } = await openQueue('/moderation/places', [
    { ...place, ...moderationFields },
  ]);

  await pressControl('Places', 'radio');

  expect(await screen.findByLabelText('Map of Top Farm')).toBeOnTheScreen();
});

it.each([
  ['reported', 'Keep'],
  ['hidden', 'Restore'],
])('labels the restore action of a %s post "%s"', async (status, name) => {
  await openQueue('/moderation', [{ ...reportedPost, status }]);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('lifts a suspension', async () => {
  const { api, pressControl } = await openQueue('/moderation/suspensions', [AUTHOR]);
  api.setHandler(`DELETE /moderation/suspensions/${AUTHOR.id}`, () => ({ status: 204 }));
  await pressControl('Suspended', 'radio');

  await pressControl('Reinstate Allotment 12');

  expect(await screen.findByText('Allotment 12 can post again')).toBeOnTheScreen();
});

it('counts the reported content on the profile button', async () => {
  await renderAsModerator({ reportedPostCount: 2, reportedPlaceCount: 1 });

  expect(
    await screen.findByRole('button', {
      name: 'Profile and settings',
      value: { text: '3 to review' },
    }),
  ).toBeOnTheScreen();
});

it('opens on the first kind that has reports', async () => {
  await openQueue('/moderation/comments', [reportedComment], { reportedCommentCount: 1 });

  expect(await screen.findByText(reportedComment.text)).toBeOnTheScreen();
});

it('opens on the kind that a notification names', async () => {
  const { api, pressControl } = await renderAsModerator({ reportedPostCount: 1 });
  const content = { kind: 'content_reported', contentKind: 'comment', contentId: 'content-id' };
  const { createdAt } = post;
  api.setResponse(
    'GET /notifications',
    buildPage([{ id: '1', content, createdAt, readAt: createdAt }]),
  );
  api.setResponse('GET /moderation/comments', buildPage([reportedComment]));
  await pressControl('Notifications');

  await pressControl(/^A comment was reported/);

  expect(await screen.findByText(reportedComment.text)).toBeOnTheScreen();
});

it('leads from an empty list to one that has reports', async () => {
  const { api, pressControl } = await openQueue('/moderation', [reportedPost], {
    reportedPostCount: 1,
  });
  api.setResponse('GET /moderation/places', buildPage([]));
  await pressControl('Places', 'radio');

  await pressControl('Review posts');

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

it('fills an empty list when a report arrives', async () => {
  const { api } = await openQueue('/moderation', []);
  await screen.findByText('Nothing to review');
  api.setResponse('GET /moderation', buildPage([reportedPost]));
  api.setResponse('GET /moderation/counts', { ...NO_COUNTS, reportedPostCount: 1 });

  await emitLiveEvent({ kind: 'notification', id: '1' });

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

it('quotes the post of a reported comment', async () => {
  await openQueue('/moderation/comments', [reportedComment], { reportedCommentCount: 1 });

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

it('opens a reported post with its comments', async () => {
  const { api, pressControl } = await openQueue('/moderation', [reportedPost]);
  api.setResponse('GET /posts/content-id', reportedPost);
  api.setResponse('GET /comments', buildPage([buildComment(post)]));

  await pressControl('Open post');

  expect(await screen.findByText('None here.')).toBeOnTheScreen();
});

it.each([
  ['Hide', 'reported', { action: 'reopen', expectedStatus: 'hidden' }],
  ['Keep', 'reported', { action: 'reopen', expectedStatus: 'visible' }],
  ['Restore', 'hidden', { action: 'hide', expectedStatus: 'visible' }],
])('undoes "%s"', async (label, status, expectedBody) => {
  const { api, pressControl } = await openQueue('/moderation', [{ ...reportedPost, status }]);
  api.setHandler(DECISION_ROUTE, () => ({ status: 204 }));
  await pressControl(label);

  await pressControl('Undo');

  await waitFor(() => expect(api.getRequests(DECISION_ROUTE)[1]?.body).toEqual(expectedBody));
});

it('says that another moderator has decided first', async () => {
  const { api, pressControl } = await openQueue('/moderation', [reportedPost]);
  api.setHandler(DECISION_ROUTE, ({ body }) =>
    body.expectedStatus === 'reported'
      ? buildErrorResponse(409, 'already_moderated')
      : { status: 204 },
  );

  await pressControl('Keep');

  expect(await screen.findByText('A moderator has already decided on this.')).toBeOnTheScreen();
});

it('disables Keep while a hide is pending', async () => {
  const { api, pressControl } = await openQueue('/moderation', [reportedPost]);
  api.setHandler(DECISION_ROUTE, () => new Promise(() => undefined));

  await pressControl('Hide');

  expect(screen.getByRole('button', { name: 'Keep' })).toBeDisabled();
});

it('gives the age of the list when the connection is lost', async () => {
  const { api, pressControl } = await openQueue('/moderation', [reportedPost]);
  await screen.findByText(post.text);
  api.isOffline = true;

  await pressControl('Hide');

  expect(await screen.findByText('Offline. Updated just now.')).toBeOnTheScreen();
});

it('undoes the lifting of a suspension', async () => {
  const { api, pressControl } = await openQueue('/moderation/suspensions', [AUTHOR]);
  for (const method of ['DELETE', 'PUT'])
    api.setHandler(`${method} /moderation/suspensions/${AUTHOR.id}`, () => ({ status: 204 }));
  await pressControl('Suspended', 'radio');
  await pressControl('Reinstate Allotment 12');

  await pressControl('Undo');

  expect(await screen.findByText('Allotment 12 can no longer post')).toBeOnTheScreen();
});
