import { openModerationQueue } from '../support/community';
import { test } from '../support/fixtures';

test('moderation queue', async ({ phone, capture }) => {
  const { t } = phone;

  async function captureList(filterName: string, state: string) {
    await phone.press(new RegExp(`^${filterName}`), 'radio');
    await capture(`moderation-${state}`);
  }

  await openModerationQueue(phone);
  for (const kind of ['place', 'comment', 'post'] as const)
    await captureList(t(`moderation.kinds.${kind}`), kind);
  for (const section of ['hidden', 'suspended'] as const)
    await captureList(t(`moderation.sections.${section}`), section);
});
