import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { nativeDownloads } from './nativeDownloads';

const FILE_URI = 'file:///cache/downloads/export.zip';
const REQUEST = {
  url: 'https://api.test/me/export',
  headers: { Authorization: 'Bearer token' },
  fileName: 'export.zip',
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

const mockDelete = jest.fn();
const mockDownload = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function createEntry(parent: { uri: string }, name: string) {
    const uri = `${parent.uri}/${name}`;
    return { uri, exists: true, create: jest.fn(), delete: () => mockDelete(uri) };
  }
  return {
    Paths: { cache: { uri: 'file:///cache' } },
    Directory: createEntry,
    File: Object.assign(createEntry, {
      createDownloadTask: jest.fn(() => ({ downloadAsync: mockDownload })),
    }),
  };
});

const createDownloadTask = jest.mocked(File.createDownloadTask);

it('downloads to the cache directory with the headers and the abort signal', async () => {
  const result = await nativeDownloads.downloadFile(REQUEST);

  expect(result).toEqual({ uri: FILE_URI });
  expect(createDownloadTask).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({ uri: FILE_URI }),
    expect.objectContaining({ headers: REQUEST.headers, signal: REQUEST.signal }),
  );
});

it.each([
  [200, [[0.25]]],
  [-1, []],
])('converts progress with totalBytes %d to the calls %j', async (totalBytes, expectedCalls) => {
  await nativeDownloads.downloadFile(REQUEST);

  createDownloadTask.mock.lastCall?.[2]?.onProgress?.({ bytesWritten: 50, totalBytes });

  expect(REQUEST.onProgress.mock.calls).toEqual(expectedCalls);
});

it.each([
  ['Unable to download a file: server returned HTTP 429', 429],
  ['Unable to download a file: HTTP 401', 401],
  ['unexpected end of stream', null],
])('reports "%s" as the status %s', async (message, errorStatus) => {
  mockDownload.mockRejectedValueOnce(new Error(message));

  expect(await nativeDownloads.downloadFile(REQUEST)).toEqual({ errorStatus });
});

it('resolves after an abort that leaves the task pending', async () => {
  const controller = new AbortController();
  mockDownload.mockReturnValueOnce(new Promise(() => undefined));
  const download = nativeDownloads.downloadFile({ ...REQUEST, signal: controller.signal });

  controller.abort();

  expect(await download).toEqual({ errorStatus: null });
});

it('deletes the partial file of a failed download', async () => {
  mockDownload.mockRejectedValueOnce(new Error('unexpected end of stream'));

  await nativeDownloads.downloadFile(REQUEST);

  expect(mockDelete).toHaveBeenCalledWith(FILE_URI);
});

it('opens the share sheet with the MIME type', async () => {
  const mimeType = 'application/zip';

  await nativeDownloads.shareFile({ uri: FILE_URI, fileName: 'export.zip', mimeType });

  expect(shareAsync).toHaveBeenCalledWith(FILE_URI, expect.objectContaining({ mimeType }));
});

it('deletes the download directory', async () => {
  await nativeDownloads.deleteDownloads();

  expect(mockDelete).toHaveBeenCalledWith('file:///cache/downloads');
});
