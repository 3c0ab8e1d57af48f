import { openModerationQueue } from '../support/community';
import { expect, test } from '../support/fixtures';

test('moderation queue', async ({ phone, capture }) => {
  const { t, page } = phone;

  async function captureList(filterName: string, state: string) {
    await phone.press(new RegExp(`^${filterName}`), 'radio');
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(`moderation-${state}`);
  }

  await openModerationQueue(phone);
  for (const kind of ['places', 'comments', 'posts'] as const)
    await captureList(t(`moderation.kinds.${kind}`), kind);
  for (const section of ['hidden', 'suspended'] as const)
    await captureList(t(`moderation.sections.${section}`), section);
});
