import { screen, waitFor } from '@testing-library/react-native';

import { renderFormApp } from '../../../tests/activityForm';
import { buildErrorResponse, buildPage } from '../../../tests/FakeApi';
import { buildImportResult, buildQuestion } from '../../../tests/importFactories';
import { pickDateTime } from '../../../tests/pickDateTime';
import type { ImportResult, ImportSummary } from '../../api/generated';
import { limits } from '../../domain/limits.generated';

type Options = { result?: Partial<ImportResult>; size?: number; history?: ImportSummary[] };

async function openImportScreen({ result, size = 100, history = [] }: Options = {}) {
  const documents = {
    pickDocument: jest.fn(async () => ({
      uri: 'file:///harvests.csv',
      name: 'harvests.csv',
      size,
    })),
    appendDocument: jest.fn(),
    deleteDocument: jest.fn(),
  };
  const app = await renderFormApp({
    plots: [],
    services: { documents },
    configureApi(api) {
      api.setResponse('GET /imports', buildPage(history));
      api.setResponse('POST /imports', buildImportResult(result));
    },
  });
  await app.pressControl(/^Already keep a spreadsheet/);
  const getSentField = (name: string) =>
    app.api.getRequests('POST /imports').at(-1)?.body.get(name);
  return {
    ...app,
    documents,
    getSentField,
    waitForOptions: (expected: object) =>
      waitFor(() => expect(JSON.parse(getSentField('options'))).toMatchObject(expected)),
  };
}

async function openReview(options?: Options) {
  const app = await openImportScreen(options);
  await app.pressControl('Choose a file');
  return app;
}

it('refuses a file above the size limit without an upload', async () => {
  const { api } = await openReview({ size: limits.MAX_IMPORT_BYTES + 1 });

  expect(await screen.findByText('This file is too large')).toBeOnTheScreen();
  expect(api.getRequests('POST /imports')).toEqual([]);
});

it('loads the preview on retry after a network error', async () => {
  const { api, pressControl } = await openImportScreen();
  api.isOffline = true;
  await pressControl('Choose a file');
  await screen.findByText('Your file could not be sent');
  api.isOffline = false;

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: 'Import 2 harvests' })).toBeEnabled();
});

it('names the row of a misplaced quotation mark', async () => {
  const { api, pressControl } = await openImportScreen();
  const data = { code: 'malformed_csv', fields: [{ field: 'file.7', code: 'malformed_csv' }] };
  api.setHandler('POST /imports', () => ({ status: 422, data }));

  await pressControl('Choose a file');

  expect(await screen.findByText(/quotation marks from row 7/)).toBeOnTheScreen();
});

it('clears a default on a second press', async () => {
  const { pressControl, waitForOptions } = await openReview({
    result: { questions: [buildQuestion('default_unit', { status: 'optional' })] },
  });
  await pressControl('Grams', 'radio');

  await pressControl('Grams', 'radio');

  await waitForOptions({ defaultUnit: null });
});

it('withholds the confirmation while a required question is open', async () => {
  await openReview({ result: { questions: [buildQuestion('default_type')] } });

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
  ['2024', buildQuestion('default_year', { sample: '3 Aug' }), { defaultYear: 2024 }],
])('sends the answer "%s"', async (label, question, expected) => {
  const { pressControl, waitForOptions } = await openReview({ result: { questions: [question] } });

  await pressControl(label, 'radio');

  await waitForOptions(expected);
});

it('sends the default date as a local calendar date', async () => {
  const { pressControl, waitForOptions } = await openReview({
    result: { questions: [buildQuestion('default_date')] },
  });
  await pressControl('Choose a date');

  pickDateTime(new Date('2024-08-01T00:30:00+02:00'));

  await waitForOptions({ defaultDate: '2024-08-01' });
});

it('withholds the confirmation when the preview of an answer fails', async () => {
  const { api, pressControl } = await openReview({
    result: { sheetNames: ['2024', '2025'], sheetName: '2024' },
  });
  await screen.findByRole('button', { name: 'Import 2 harvests' });
  api.setHandler('POST /imports', () => buildErrorResponse(422, 'empty_file'));

  await pressControl('2025', 'radio');

  expect(await screen.findByText(/^There is no row to import/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import 2 harvests' })).toBeNull();
});

it('sends the id of a queued plot only once the server has the plot', async () => {
  const { api, fillField, pressControl, getSentField } = await openReview({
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

it('reports the rows as imported when only the response was lost', async () => {
  const { api, pressControl } = await openReview();
  await screen.findByRole('button', { name: 'Import 2 harvests' });
  const data = buildImportResult({ importedCount: 0, skippedCount: 2 });
  api.setHandler('POST /imports', ({ body }) =>
    body.get('dryRun') === 'true' ? { data } : 'timeout',
  );

  await pressControl('Import 2 harvests');

  expect(await screen.findByText(/^2 rows are already in your logbook/)).toBeOnTheScreen();
});

it('deletes the copy of the file when the review closes', async () => {
  const { documents, pressControl } = await openReview();

  await pressControl('Close');

  await waitFor(() => expect(documents.deleteDocument).toHaveBeenCalledTimes(1));
});

it.each([
  ['R%C3%A9coltes%202024.csv', 'Récoltes 2024.csv'],
  ['100% organic.csv', '100% organic.csv'],
])('lists the past import of %s as %s', async (fileName, expected) => {
  const summary = {
    id: 'import-1',
    createdAt: '2026-07-01T08:00:00Z',
    fileName,
    importedCount: 2,
    harvestKg: 5.7,
    firstDate: '2024-08-03',
    lastDate: '2024-08-04',
  };

  await openImportScreen({ history: [summary] });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
