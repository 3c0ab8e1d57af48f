import { screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../tests/FakeApi';
import { renderApp } from '../../../tests/renderApp';
import type { NotificationResponse } from '../../api/generated';

type Content = NotificationResponse['content'];

const actor = { actorId: 'user-id', actorName: 'Allotment 12' };
const frost: Content = {
  kind: 'frost_warning',
  date: '2026-07-14',
  minTempC: 1,
  plotIds: ['deleted-plot-id'],
  crops: ['tomato'],
};

async function renderInbox(contents: Content[]) {
  const items = contents.map((content, index) => ({
    id: `id-${index}`,
    content,
    createdAt: '2026-07-14T05:00:00Z',
    readAt: null,
  }));
  const app = await renderApp({
    configureApi(api) {
      api.setResponse('GET /notifications', buildPage(items));
      api.setResponse('GET /notifications/unread-count', { unreadCount: items.length });
      api.setResponse('GET /notifications/preferences', { mutedKinds: ['new_follower'] });
    },
  });
  await app.user.press(await screen.findByRole('button', { name: /^Notifications/ }));
  return app;
}

it.each<[Content, RegExp]>([
  [frost, /Risk of frost tonight · Down to 1 °C. Protect your tomatoes./],
  [{ ...frost, date: '2026-07-10' }, /Risk of frost on the night of 10 July/],
  [
    { kind: 'task_digest', date: '2026-07-14', dueCount: 2, overdueCount: 1 },
    /2 tasks due · 1 overdue/,
  ],
  [
    { kind: 'new_comment', ...actor, postId: 'post-id', commentId: 'comment-id', text: 'Nice' },
    /Allotment 12 commented on your post · Nice/,
  ],
  [
    { kind: 'challenge_completed', challengeId: 'challenge-id', title: 'Harvest 50 kg' },
    /Challenge completed · Harvest 50 kg/,
  ],
  [{ kind: 'new_follower', ...actor }, /Allotment 12 now follows you/],
  [{ kind: 'post_hidden', postId: 'post-id' }, /A moderator has hidden your post/],
  [
    { kind: 'place_hidden', placeId: 'place-id', name: 'Top Farm' },
    /Top Farm is no longer on the map/,
  ],
])('translates notification %#', async (content, expected) => {
  await renderInbox([content]);

  expect(await screen.findByRole('button', { name: expected })).toBeOnTheScreen();
});

it('omits a notification of an unknown kind', async () => {
  await renderInbox([{ kind: 'unknown_kind' } as unknown as Content]);

  expect(await screen.findByText('Nothing new')).toBeOnTheScreen();
});

it('marks a notification as read when it is opened', async () => {
  const { api, user } = await renderInbox([frost]);

  await user.press(await screen.findByRole('button', { name: /^Unread/ }));

  await waitFor(() => expect(api.getRequests('PUT /notifications/id-0/read')).toHaveLength(1));
});

it('opens a frost warning whose plot is deleted', async () => {
  const { user } = await renderInbox([frost]);

  await user.press(await screen.findByRole('button', { name: /Risk of frost/ }));

  expect(await screen.findByText('Add a plot to see its forecast.')).toBeOnTheScreen();
});
