import { screen } from '@testing-library/react-native';

import { buildErrorResponse, buildPage } from '../../../tests/FakeApi';
import { openImportScreen } from '../../../tests/openImport';
import type { ImportSummary } from '../../api/generated';

const pastImport: ImportSummary = {
  id: 'import-1',
  createdAt: '2026-07-01T08:00:00Z',
  fileName: 'Récoltes 2024.csv',
  importedCount: 2,
  harvestKg: 5.7,
  firstDate: '2024-08-03',
  lastDate: '2024-08-04',
};

it('lists a past import', async () => {
  await openImportScreen({ history: [pastImport] });

  expect(await screen.findByText('Récoltes 2024.csv')).toBeOnTheScreen();
});

it('reports a file that the picker cannot open', async () => {
  const { documents, pressControl } = await openImportScreen();
  documents.pickDocument.mockRejectedValue(new Error('copy failed'));

  await pressControl('Choose a file');

  expect(await screen.findByText(/^This file could not be opened/)).toBeOnTheScreen();
});

it('treats an import that another device removed as undone', async () => {
  const { api, pressControl } = await openImportScreen({ history: [pastImport] });
  await pressControl('Undo');
  api.setHandler('DELETE /imports/import-1', () => buildErrorResponse(404, 'import_not_found'));
  api.setResponse('GET /imports', buildPage([]));

  await pressControl('Undo import');

  expect(await screen.findByText('Import undone')).toBeOnTheScreen();
});
