import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Downloads } from '../types';

/** expo-file-system reports an HTTP status only in its error message, with a colon on Android. */
const STATUS_PATTERN = /response has status:? (\d{3})/;

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

export const nativeDownloads: Downloads = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    try {
      await File.downloadFileAsync(url, file, {
        headers,
        signal,
        idempotent: true,
        onProgress({ bytesWritten, totalBytes }) {
          if (totalBytes > 0) onProgress(bytesWritten / totalBytes);
        },
      });
      return { uri: file.uri };
    } catch (error) {
      // Android leaves the partial file.
      if (file.exists) file.delete();
      const [, status] = STATUS_PATTERN.exec(String(error)) ?? [];
      return { errorStatus: status ? Number(status) : null };
    }
  },

  // The file is kept: on Android, the receiving app can read it after this has resolved.
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),

  async deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },
};
