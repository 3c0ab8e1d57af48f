import { format } from 'date-fns/format';

import type { Phone } from './Phone';

/** Sets the date of the open activity form. */
export async function pickActivityDate(phone: Phone, date: Date) {
  const title = phone.t('activityForm.dateTime');
  await phone.press(new RegExp(`^${title}`));
  await phone.page.getByLabel(title).fill(format(date, "yyyy-MM-dd'T'HH:mm"));
  await phone.press(phone.t('common.done'));
}
