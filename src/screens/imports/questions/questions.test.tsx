import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../../tests/FakeApi';
import { buildQuestion } from '../../../../tests/importFactories';
import { openImportReview } from '../../../../tests/openImport';
import { pickDateTime } from '../../../../tests/pickDateTime';
import type { EncodingSample } from '../../../api/generated';

const encodingSamples: EncodingSample[] = [
  { encoding: 'cp1252', text: 'LƒGUME', isUsed: true },
  { encoding: 'mac-roman', text: 'LÉGUME', isUsed: false },
];

it('clears a default on a second press', async () => {
  const { pressControl, waitForOptions } = await openImportReview({
    result: { questions: [buildQuestion('default_unit', { status: 'optional' })] },
  });
  await pressControl('Grams', 'radio');

  await pressControl('Grams', 'radio');

  await waitForOptions({ defaultUnit: null });
});

it('withholds the confirmation while a required question is open', async () => {
  await openImportReview({ result: { questions: [buildQuestion('default_type')] } });

  expect(await screen.findByRole('button', { name: '1 question to answer' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import 2 harvests' })).toBeNull();
});

it.each([
  ['The month', buildQuestion('date_order', { sample: '3/8/24' }), { dateOrder: 'month_first' }],
  [
    'Thousands',
    buildQuestion('decimal_separator', { sample: '1,500' }),
    { decimalSeparator: 'point' },
  ],
  [
    'Decimals',
    buildQuestion('decimal_separator', { sample: '1.500' }),
    { decimalSeparator: 'point' },
  ],
  ['One number', buildQuestion('split_number', { sample: '1,5' }), { splitNumber: 'one_number' }],
  ['Hours', buildQuestion('labor_unit', { sample: '2' }), { laborUnit: 'hours' }],
  ['2024', buildQuestion('default_year', { sample: '3 Aug' }), { defaultYear: 2024 }],
])('sends the answer "%s"', async (label, question, expected) => {
  const { pressControl, waitForOptions } = await openImportReview({
    result: { questions: [question] },
  });

  await pressControl(label, 'radio');

  await waitForOptions(expected);
});

it('sends the default date as a local calendar date', async () => {
  const { pressControl, waitForOptions } = await openImportReview({
    result: { questions: [buildQuestion('default_date')] },
  });
  await pressControl('Choose a date');

  pickDateTime(new Date('2024-08-01T00:30:00+02:00'));

  await waitForOptions({ defaultDate: '2024-08-01' });
});

it('withholds the confirmation when the preview of an answer fails', async () => {
  const { api, pressControl } = await openImportReview({
    result: { sheetNames: ['2024', '2025'], sheetName: '2024' },
  });
  await screen.findByRole('button', { name: 'Import 2 harvests' });
  api.setHandler('POST /imports', () => buildErrorResponse(422, 'empty_file'));

  await pressControl('2025', 'radio');

  expect(await screen.findByText(/^There is no row to import/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import 2 harvests' })).toBeNull();
});

it('sends the id of a queued plot only once the server has the plot', async () => {
  const { api, fillField, pressControl, getSentField } = await openImportReview({
    result: { questions: [buildQuestion('default_plot')] },
  });
  api.setHandler('POST /plots', () => buildErrorResponse(503));
  await pressControl('New plot');
  await fillField('Name', 'Tunnel');
  await fillField('Area', '24');
  await pressControl('Create the plot');
  await screen.findByText(/^One of your plots has not synced yet/);
  expect(getSentField('plotId')).toBeNull();
  api.clearHandler('POST /plots');

  await pressControl('Try again');

  await waitFor(() => expect(getSentField('plotId')).toBe(api.getRecords('plot')[0].id));
});

it('preselects the answer that the file implies', async () => {
  const question = buildQuestion('date_order', {
    status: 'optional',
    sample: '3/8/24',
    inferredAnswer: 'day_first',
  });

  await openImportReview({ result: { questions: [question] } });

  expect(await screen.findByRole('radio', { name: 'The day' })).toBeChecked();
});

it('disables the question button when only the columns need an answer', async () => {
  const questions = [buildQuestion('encoding', { status: 'answered' }), buildQuestion('columns')];

  await openImportReview({ result: { encodingSamples, questions } });

  expect(await screen.findByRole('button', { name: '1 question to answer' })).toBeDisabled();
});

it('does not preselect the guessed encoding', async () => {
  await openImportReview({ result: { encodingSamples, questions: [buildQuestion('encoding')] } });

  expect(await screen.findByRole('radio', { name: 'LƒGUME' })).not.toBeChecked();
});

it('sends the encoding of the chosen spelling', async () => {
  const { pressControl, waitForOptions } = await openImportReview({
    result: { encodingSamples, questions: [buildQuestion('encoding')] },
  });

  await pressControl('LÉGUME', 'radio');

  await waitForOptions({ encoding: 'mac-roman' });
});

it('sends a kept crop name as its own crop', async () => {
  const question = buildQuestion('crop', {
    status: 'optional',
    subject: 'Tomatillo',
    suggestedCrop: 'tomato',
  });
  const { pressControl, waitForOptions } = await openImportReview({
    result: { questions: [question] },
  });
  await pressControl('Accept suggestions');

  await pressControl('Keep this name', 'radio');

  await waitForOptions({ crops: [{ name: 'Tomatillo', crop: 'Tomatillo' }] });
});
