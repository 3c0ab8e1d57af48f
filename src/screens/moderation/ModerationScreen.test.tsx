import { screen } from '@testing-library/react-native';

import { renderFormApp } from '../../../tests/activityForm';
import { AUTHOR, buildComment, buildPost } from '../../../tests/communityFactories';
import { buildPage } from '../../../tests/FakeApi';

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

async function openQueue(listPath: string, items: object[]) {
  const app = await renderFormApp({ profile: { isModerator: true } });
  app.api.setResponse(`GET ${listPath}`, buildPage(items));
  await app.pressControl('Profile and settings');
  await app.pressControl(/^Moderation/);
  return app;
}

it('translates and counts the reports that give the same reason', async () => {
  await openQueue('/moderation', [{ ...post, ...moderationFields }]);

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
  await openQueue('/moderation', [{ ...post, ...moderationFields, status }]);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('lifts a suspension', async () => {
  const { api, pressControl } = await openQueue('/moderation/suspensions', [AUTHOR]);
  api.setHandler(`DELETE /moderation/suspensions/${AUTHOR.id}`, () => ({ status: 204 }));
  await pressControl('Suspended', 'radio');

  await pressControl('Reinstate Allotment 12');

  expect(await screen.findByText('Allotment 12 can post again')).toBeOnTheScreen();
});
