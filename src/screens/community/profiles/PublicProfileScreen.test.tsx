import { screen } from '@testing-library/react-native';

import { AUTHOR, buildPost, buildProfile } from '../../../../tests/communityFactories';
import { buildErrorResponse, buildPage, type FakeResponse } from '../../../../tests/FakeApi';
import { renderCommunity } from '../../../../tests/renderCommunity';

async function openProfile(response: FakeResponse, { isModerator = false } = {}) {
  const app = await renderCommunity([buildPost()], { profile: { isModerator } });
  app.api.setHandler(`GET /users/${AUTHOR.id}`, () => response);
  await app.pressControl(/Allotment 12/);
  return app;
}

it('shows the badges of a profile', async () => {
  const badges = [{ code: 'first_harvest', title: 'First harvest', rule: 'Log a harvest' }];

  await openProfile({ data: buildProfile({ badges }) });

  expect(await screen.findByText('First harvest')).toBeOnTheScreen();
});

it('follows a user from their profile', async () => {
  const { api, pressControl } = await openProfile({ data: buildProfile() });
  api.setHandler(`PUT /users/${AUTHOR.id}/follow`, () => {
    api.setResponse(`GET /users/${AUTHOR.id}`, buildProfile({ isFollowed: true }));
    return { status: 204 };
  });

  await pressControl('Follow');

  expect(await screen.findByRole('button', { name: 'Unfollow' })).toBeOnTheScreen();
});

it('lets a moderator suspend a user from their profile', async () => {
  const { api, pressControl } = await openProfile({ data: buildProfile() }, { isModerator: true });
  api.setHandler(`PUT /moderation/suspensions/${AUTHOR.id}`, () => ({ status: 204 }));

  await pressControl('Suspend from posting');
  await pressControl('Suspend');

  expect(await screen.findByText('Allotment 12 can no longer post')).toBeOnTheScreen();
});

it('says that a missing profile is not available', async () => {
  await openProfile(buildErrorResponse(404, 'user_not_found'));

  expect(await screen.findByText('This profile is not available')).toBeOnTheScreen();
});

it("lists the followers from the user's own profile", async () => {
  const { api, pressControl } = await openProfile({ data: buildProfile({ isOwn: true }) });
  api.setResponse('GET /me/followers', buildPage([{ ...AUTHOR, displayName: 'Walled Garden' }]));

  await pressControl(/Followers/);

  expect(await screen.findByText('Walled Garden')).toBeOnTheScreen();
});

it('unblocks a user from the list of blocked users', async () => {
  const { api, pressControl } = await renderCommunity([]);
  api.setResponse('GET /me/blocks', buildPage([AUTHOR]));
  api.setHandler(`DELETE /users/${AUTHOR.id}/block`, () => {
    api.setResponse('GET /me/blocks', buildPage([]));
    return { status: 204 };
  });
  await pressControl('Profile and settings');
  await pressControl(/^Blocked/);

  await pressControl('Unblock Allotment 12');

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
