import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from '../../src/services/types';

const filesByUri = new Map<string, File>();

/** A browser uploads the File object, where a phone streams from the URI. */
export const fakeDocuments: Documents = {
  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    const asset = assets?.[0];
    if (!asset?.file) return null;
    filesByUri.set(asset.uri, asset.file);
    return { uri: asset.uri, name: asset.name, size: asset.size };
  },

  appendDocument(formData, fieldName, { uri, name }) {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`uri ${uri} is not a picked document`);
    // React Native's FormData percent-encodes the name.
    formData.append(fieldName, file, encodeURIComponent(name));
  },

  deleteDocument({ uri }) {
    filesByUri.delete(uri);
    URL.revokeObjectURL(uri);
  },
};
