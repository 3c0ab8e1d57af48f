import { screen } from '@testing-library/react-native';

import { openNewActivity } from '../../../../tests/activityForm';
import { buildPost, buildProfile, REGION_GROUP } from '../../../../tests/communityFactories';
import { buildActivity, buildPlot } from '../../../../tests/factories';
import { buildErrorResponse, buildPage } from '../../../../tests/FakeApi';
import type { AppOptions } from '../../../../tests/renderApp';
import { emitLiveEvent, renderCommunity } from '../../../../tests/renderCommunity';

async function writePost(options?: AppOptions) {
  const app = await renderCommunity([], options);
  app.api.setHandler('POST /posts', ({ body }) => ({ data: buildPost(body) }));
  await app.pressControl('New post');
  await app.fillField('Your post', 'First crate');
  return app;
}

it('shows a published post at once', async () => {
  const { pressControl } = await writePost();

  await pressControl('Publish');

  expect(await screen.findByRole('button', { name: 'First crate' })).toBeOnTheScreen();
});

it('drops a published post that was removed while the socket was closed', async () => {
  const { api, pressControl } = await writePost();
  await pressControl('Publish');
  await screen.findByRole('button', { name: 'First crate' });
  const [request] = api.getRequests('POST /posts');
  api.setHandler(`GET /posts/${request!.body.id}`, () => buildErrorResponse(404, 'post_not_found'));

  await emitLiveEvent({ kind: 'ready' });

  expect(await screen.findByText('Your feed is quiet')).toBeOnTheScreen();
});

it('requires a group', async () => {
  const { pressControl } = await writePost();

  await pressControl('Brittany', 'checkbox');
  await pressControl('Publish');

  expect(await screen.findByText('Choose at least one group.')).toBeOnTheScreen();
});

it('selects a group that is joined from the composer', async () => {
  const { api, pressControl } = await writePost();
  const group = { ...REGION_GROUP, id: 'normandy', name: 'Normandy', isMember: false };
  api.setHandler('GET /groups', ({ params }) => ({
    data: buildPage([REGION_GROUP, group].filter(({ isMember }) => isMember || !params.isMember)),
  }));
  api.setHandler('PUT /groups/normandy/membership', () => {
    group.isMember = true;
    return { status: 204 };
  });
  await pressControl('Find groups');

  await pressControl('Join Normandy');
  await pressControl('Back');

  expect(await screen.findByRole('checkbox', { name: 'Normandy' })).toBeChecked();
});

it('sends the linked activity', async () => {
  const plot = buildPlot();
  const activity = buildActivity(plot);
  const { api, pressControl } = await writePost({ plots: [plot], activities: [activity] });

  await pressControl('Link an activity');
  await pressControl(/Harvest · Tomato/, 'radio');
  await pressControl('Publish');

  await screen.findByRole('button', { name: 'First crate' });
  expect(api.getRequests('POST /posts')).toMatchObject([{ body: { activityId: activity.id } }]);
});

it('discards a post that is pending offline', async () => {
  const { api, pressControl } = await writePost();
  api.isOffline = true;
  await pressControl('Publish');

  await pressControl('Discard post');
  await pressControl('Discard');

  expect(await screen.findByText('Your feed is quiet')).toBeOnTheScreen();
});

it('reopens the text of a refused post from Not saved', async () => {
  const { api, pressControl } = await writePost();
  api.setHandler('POST /posts', () => buildErrorResponse(403, 'not_group_member'));
  await pressControl('Publish');
  await screen.findByText('Not saved. Only members of a group can post in it.');

  await pressControl('Review');
  await pressControl('Fix');

  expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('First crate');
});

it('disables publishing for a suspended user', async () => {
  await writePost({
    configureApi: (api) =>
      api.setResponse(`GET /users/${api.user.id}`, buildProfile({ isSuspended: true })),
  });

  expect(await screen.findByText(/suspended you from posting/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

it('says that an activity stays private when its sharing is refused', async () => {
  const { api, fillField, pressControl, saveActivity } = await openNewActivity();
  api.setHandler('POST /activities', ({ body }) => ({
    data: {
      ...api.putRecord('activity', { ...body, shared: false }),
      earnedBadges: [],
      shareRefusal: 'posting_suspended',
    },
  }));
  await fillField('Quantity', '2');
  await pressControl(/Share to community/, 'switch');

  await saveActivity();

  expect(
    await screen.findByText('Saved privately. You are suspended from posting.'),
  ).toBeOnTheScreen();
});
