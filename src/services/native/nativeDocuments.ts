import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { Documents } from '../types';

export const nativeDocuments: Documents = {
  async pickDocument(mimeTypes) {
    // The copy stays readable for repeated uploads, which a provider's URI does not guarantee.
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    return assets?.[0] ?? null;
  },

  appendDocument(formData, fieldName, { uri, name }) {
    // React Native streams this description of a file, and Android requires its type.
    formData.append(fieldName, { uri, name, type: 'application/octet-stream' } as unknown as Blob);
  },

  deleteDocument({ uri }) {
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
