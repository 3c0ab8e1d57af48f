import { readFile } from 'node:fs/promises';

import { Account } from './Account';
import type { Phone } from './Phone';

/** Signs up an account without a plot, and opens the import screen from Home's empty state. */
export async function openImportScreen(phone: Phone) {
  const account = await Account.signUp();
  await phone.launch(account);
  await phone.getText(phone.t('home.import.title')).click();
  return account;
}

export async function pickFile(
  phone: Phone,
  content: string | Buffer,
  { name = 'Récoltes 2024.csv', buttonName = String(phone.t('imports.start.chooseFile')) } = {},
) {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.press(buttonName);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

/** Presses the button of the open export sheet, and resolves to the text of the file. */
export async function downloadCsv(phone: Phone) {
  const download = phone.page.waitForEvent('download');
  await phone.press(phone.t('imports.export.action'));
  return readFile(await (await download).path(), 'utf8');
}
