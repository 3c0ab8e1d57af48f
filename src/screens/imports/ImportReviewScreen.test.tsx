import { screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';

import { buildErrorResponse } from '../../../tests/FakeApi';
import { buildImportResult, buildQuestion, buildRowError } from '../../../tests/importFactories';
import { openImportReview, openImportScreen } from '../../../tests/openImport';
import { limits } from '../../domain/limits.generated';

function buildDateErrors(errorCount: number) {
  const firstError = buildRowError();
  return {
    errorCount,
    errors: [firstError],
    errorGroups: [{ firstError, rows: range(2, errorCount + 2) }],
  };
}

it('refuses a file above the size limit without an upload', async () => {
  const { api } = await openImportReview({ size: limits.MAX_IMPORT_BYTES + 1 });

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

it('reports the rows as imported when only the response was lost', async () => {
  const { api, pressControl } = await openImportReview();
  await screen.findByRole('button', { name: 'Import 2 harvests' });
  const data = buildImportResult({ importedCount: 0, skippedCount: 2 });
  api.setHandler('POST /imports', ({ body }) =>
    body.get('dryRun') === 'true' ? { data } : 'timeout',
  );

  await pressControl('Import 2 harvests');

  expect(await screen.findByText(/^2 rows are already in your logbook/)).toBeOnTheScreen();
});

it('deletes the copy of the file when the review closes', async () => {
  const { documents, pressControl } = await openImportReview();

  await pressControl('Close');

  await waitFor(() => expect(documents.deleteDocument).toHaveBeenCalledTimes(1));
});

it('summarizes the rows that share a cause', async () => {
  await openImportReview({ result: buildDateErrors(50_000) });

  expect(await screen.findByRole('button', { name: /^50,000 rows/ })).toHaveTextContent(
    /When · such as “someday”This is not a valid date/,
  );
});

it('lists the rows without details as a range', async () => {
  const { pressControl } = await openImportReview({ result: buildDateErrors(50_000) });

  await pressControl(/^50,000 rows · When/);

  expect(await screen.findByText('Rows 3 to 50001')).toBeOnTheScreen();
});

it('sends an ignored column without a field', async () => {
  const { pressControl, waitForOptions } = await openImportReview();
  await pressControl(/^kg/);

  await pressControl('Not imported', 'radio');

  await waitForOptions({ columns: [{ index: 0, field: null }] });
});

it('asks before discarding answers', async () => {
  const { pressControl, documents } = await openImportReview({
    result: { questions: [buildQuestion('default_unit')] },
  });
  await pressControl('Grams', 'radio');

  await pressControl('Close');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(documents.deleteDocument).not.toHaveBeenCalled();
});

it('keeps the answers for a retry after a failed import', async () => {
  const questions = [buildQuestion('default_unit', { status: 'optional' })];
  const { api, pressControl, waitForOptions } = await openImportReview({ result: { questions } });
  await pressControl('Grams', 'radio');
  const data = buildImportResult();
  api.setHandler('POST /imports', ({ body }) =>
    body.get('dryRun') === 'true' ? { data } : buildErrorResponse(503),
  );
  await pressControl('Import 2 harvests');
  await screen.findByRole('button', { name: 'Import 2 harvests' });
  api.setResponse('POST /imports', data);

  await pressControl('Import 2 harvests');

  await screen.findByText('Import complete');
  await waitForOptions({ defaultUnit: 'g' });
});

it('says that the rows are saved when the pull after the import fails', async () => {
  const { api, pressControl } = await openImportReview();
  api.setHandler('GET /sync', () => buildErrorResponse(503));

  await pressControl('Import 2 harvests');

  expect(await screen.findByText(/^Everything is saved/)).toBeOnTheScreen();
});
