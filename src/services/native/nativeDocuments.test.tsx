import { getDocumentAsync } from 'expo-document-picker';

import { nativeDocuments } from './nativeDocuments';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

it('resolves to null when the picker is canceled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocuments.pickDocument(['text/*'])).toBeNull();
});

it("appends a file part to React Native's FormData", () => {
  const NativeFormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
  const formData = new NativeFormData();

  nativeDocuments.appendDocument(formData, 'file', {
    uri: 'file:///cache/1.csv',
    name: 'Récoltes.csv',
  });

  expect(formData.getParts()).toMatchObject([
    {
      uri: 'file:///cache/1.csv',
      headers: {
        'content-disposition': 'form-data; name="file"; filename="R%C3%A9coltes.csv"',
        'content-type': 'application/octet-stream',
      },
    },
  ]);
});
