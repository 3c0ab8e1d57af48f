import axios, { isAxiosError } from 'axios';

import type { Downloads } from '../../src/services/types';

const objectUrls: string[] = [];

/** Keeps the response in memory, and saves a browser download in place of the share sheet. */
export const fakeDownloads: Downloads = {
  async downloadFile({ url, headers, signal, onProgress }) {
    try {
      const response = await axios.get<Blob>(url, {
        headers,
        signal,
        responseType: 'blob',
        onDownloadProgress({ progress }) {
          if (progress !== undefined) onProgress(progress);
        },
      });
      const uri = URL.createObjectURL(response.data);
      objectUrls.push(uri);
      return { uri };
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      return { errorStatus: error.response?.status ?? null };
    }
  },

  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },

  async deleteDownloads() {
    for (const uri of objectUrls.splice(0)) URL.revokeObjectURL(uri);
  },
};
