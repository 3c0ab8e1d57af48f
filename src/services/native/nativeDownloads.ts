import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Downloads } from '../types';
import { deleteIfExists } from './files';

/** expo-file-system reports an HTTP status only in its error message. */
const STATUS_PATTERN = /HTTP (\d{3})/;

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('download was aborted')));
  });
}

export const nativeDownloads: Downloads = {
  async downloadFile({ url, headers, fileName, signal, onProgress }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    const file = new File(directory, fileName);
    try {
      // Unlike a task, File.downloadFileAsync has a read timeout of only 10 seconds on Android.
      const task = File.createDownloadTask(url, file, {
        headers,
        signal,
        // A background session on iOS waits for a connection instead of failing.
        sessionType: 'foreground',
        onProgress({ bytesWritten, totalBytes }) {
          if (totalBytes > 0) onProgress(bytesWritten / totalBytes);
        },
      });
      // On Android, a task that is aborted between two reads never settles.
      await Promise.race([task.downloadAsync(), rejectOnAbort(signal)]);
      return { uri: file.uri };
    } catch (error) {
      // Android leaves the partial file.
      deleteIfExists(file);
      const [, status] = STATUS_PATTERN.exec(String(error)) ?? [];
      return { errorStatus: status ? Number(status) : null };
    }
  },

  // The file is kept: on Android, the receiving app can read it after this has resolved.
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),

  deleteDownloads: async () => deleteIfExists(getDownloadDirectory()),
};
