import { waitFor } from '@testing-library/react-native';

import { renderFormApp } from './activityForm';
import { buildPage } from './FakeApi';
import { buildImportResult } from './importFactories';
import type { ImportResult, ImportSummary } from '../src/api/generated';

type Options = { result?: Partial<ImportResult>; size?: number; history?: ImportSummary[] };

export async function openImportScreen({ result, size = 100, history = [] }: Options = {}) {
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

export async function openImportReview(options?: Options) {
  const app = await openImportScreen(options);
  await app.pressControl('Choose a file');
  return app;
}
