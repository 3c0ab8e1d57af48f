import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { scrollToTop } from '../support/scrollToTop';
import { openImportScreen, pickFile } from '../support/spreadsheets';

const CSV = `Date;Crop;Quantity;Unit;Plot;Cost;Weather
03/08/2024;TOMATO, SLICING;4,2;kg;Tunnel;;Sunny
04/08/2024;Carrot;3;bunches;Lower field;2,50;Cloudy
05/08/2024;Courgette;2,4;kg;Lower field;;Sunny
06/08/2024;Cucumber;850;g;Tunnel;;Rain
07/09/2024;Potato;18;kg;Lower field;6;Sunny
08/09/2024;Pumpkin;7,5;kg;Lower field;;Sunny
late summer;Onion;3;kg;Lower field;;
09/09/2024;Leek;a few;kg;Lower field;;
10/09/2024;Leek;2;barrows;Lower field;;
11/09/2024;Leek;lots;kg;Lower field;;`;

function scrollToHeading(phone: Phone, name: string) {
  return scrollToTop(phone.getControl('heading', name));
}

test('import steps', async ({ phone, capture }) => {
  const { t, page } = phone;
  await openImportScreen(phone);
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await capture('imports-start');

  await pickFile(phone, CSV);
  await phone.press(t('imports.answers.day_first'), 'radio');
  await phone.getControl('button', t('imports.review.questionsLeft', { count: 4 })).waitFor();
  await capture('imports-questions');
  await phone.press(t('common.activityTypes.harvest'), 'radio');
  await phone.press(t('imports.plots.enterArea'));
  await phone.fill(t('plots.editor.area'), '48');
  await phone.press(t('imports.plots.applyToOthers', { count: 1 }), 'switch');
  await capture('imports-plot-area');
  await phone.press(t('common.apply'));
  await phone.press(t('imports.weights.enter'));
  await phone.fill(t('activityForm.quantity.itemWeight'), '500');
  await capture('imports-item-weight');
  await phone.press(t('common.apply'));

  const confirmLabel = t('imports.review.confirm', {
    activities: t('imports.harvestCount', { count: 6, number: 6 }),
  });
  await phone.getControl('button', confirmLabel).waitFor();
  await scrollToHeading(phone, t('imports.questions.sections.crop'));
  await capture('imports-crops-and-errors');
  await scrollToHeading(phone, t('imports.columns.title'));
  await capture('imports-columns');
  await scrollToHeading(phone, t('imports.totals.title'));
  await capture('imports-totals');
  await phone.press(/a few/);
  await capture('imports-row-errors');
  await phone.press(t('common.close'));

  let resumeSync = () => {};
  const syncResumption = new Promise<void>((resolve) => (resumeSync = resolve));
  await page.route('**/sync?*', (route) => syncResumption.then(() => route.continue()));
  const syncRequest = page.waitForRequest('**/sync?*');
  await phone.press(confirmLabel);
  await syncRequest;
  await capture('imports-progress');
  resumeSync();
  await phone.getText(t('imports.done.title')).waitFor();
  await capture('imports-done');

  await phone.press(t('common.close'));
  await scrollToHeading(phone, t('imports.history.title'));
  await capture('imports-history');
  await phone.press(t('common.undo'));
  await capture('imports-undo');
});

test('import guesses', async ({ phone, capture }) => {
  const { t } = phone;
  // Only a note has accents: in a header or a crop name, they would confirm the encoding.
  const content = 'Date,Culture,Poids (kg),Note\n03/08/2024,Radis,1,5\n25/08/2024,Tomate,2,Abîmée';
  await openImportScreen(phone);
  await pickFile(phone, Buffer.from(content, 'latin1'));
  await phone.getText(t('imports.questions.titles.encoding')).waitFor();
  await capture('imports-guesses');

  await phone.press(/^Poids/);
  await capture('imports-column-picker');
});

test('import failures', async ({ phone, capture }) => {
  const { t } = phone;
  const buttonName = t('imports.chooseAnotherFile');
  await openImportScreen(phone);
  await pickFile(phone, 'PK\x03\x04 truncated workbook', { name: 'Harvests.xlsx' });
  await phone.getText(t('imports.fileErrors.unsupported_file.title')).waitFor();
  await capture('imports-unreadable');

  await pickFile(phone, Buffer.alloc(11 * 2 ** 20), { buttonName });
  await phone.getText(t('imports.fileErrors.file_too_large.title')).waitFor();
  await capture('imports-too-large');

  await phone.setAirplaneMode(true);
  await pickFile(phone, CSV, { buttonName });
  await phone.getText(t('imports.review.sendFailed')).waitFor();
  await capture('imports-offline');
  await phone.press(t('common.close'));
  await capture('imports-start-offline');
});
