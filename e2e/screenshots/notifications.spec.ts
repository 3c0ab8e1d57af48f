import type { NotificationResponse } from '../../src/api/generated';
import { Account } from '../support/Account';
import { test } from '../support/fixtures';

const date = new Date().toISOString().slice(0, 10);
const CONTENTS: NotificationResponse['content'][] = [
  { kind: 'frost_warning', date, minTempC: -1, plotIds: [], crops: ['tomato', 'courgette'] },
  {
    kind: 'new_comment',
    actorId: '',
    actorName: 'Allotment 12',
    postId: '',
    commentId: '',
    text: 'Which straw do you use for the mulch? Mine blew away in the first gale.',
  },
  { kind: 'task_digest', date, dueCount: 3, overdueCount: 1 },
  { kind: 'challenge_completed', challengeId: '', title: 'Log 12 activities' },
  { kind: 'new_follower', actorId: '', actorName: 'Hillside Garden' },
  { kind: 'post_hidden', postId: '' },
];

test('inbox and notification settings', async ({ phone, capture }) => {
  const { t, page } = phone;
  await phone.launch(await Account.signUp());
  await phone.press(t('notifications.title'));
  await phone.getText(t('notifications.emptyTitle')).waitFor();
  await capture('notifications-empty');
  await phone.press(t('notifications.settings.open'));
  await phone.press(new RegExp(`^${t('notifications.kinds.new_follower.setting')}`), 'switch');
  await capture('notifications-settings');

  const items = CONTENTS.map((content, index) => {
    const createdAt = new Date(Date.now() - (index ** 3 + 0.2) * 3_600_000).toISOString();
    return { id: String(index), content, createdAt, readAt: index < 2 ? null : createdAt };
  });
  const responses = {
    '**/notifications': { items, nextCursor: null },
    '**/notifications/unread-count': { unreadCount: 2 },
  };
  for (const [pattern, json] of Object.entries(responses)) {
    await page.route(pattern, async (route) =>
      route.fulfill({ response: await route.fetch(), json }),
    );
  }
  await phone.restart();
  const inboxButton = phone.getControl('button', t('notifications.unreadButton', { count: 2 }));
  await inboxButton.waitFor();
  await capture('notifications-bell');
  await inboxButton.click();
  await phone.getText(t('notifications.kinds.post_hidden.title')).waitFor();
  await capture('notifications-inbox');
});
