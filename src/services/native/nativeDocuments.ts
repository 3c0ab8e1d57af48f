import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { Documents } from '../types';
import { appendFilePart, deleteIfExists } from './files';

export const nativeDocuments: Documents = {
  async pickDocument(mimeTypes) {
    // The copy stays readable for repeated uploads, which a provider's URI does not guarantee.
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    return assets?.[0] ?? null;
  },

  appendDocument(formData, fieldName, { uri, name }) {
    appendFilePart(formData, fieldName, { uri, name, type: 'application/octet-stream' });
  },

  deleteDocument: ({ uri }) => deleteIfExists(new File(uri)),
};
