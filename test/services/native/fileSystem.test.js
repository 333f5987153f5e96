import './mockNativeLibraries';

import * as FS from '@dr.pogodin/react-native-fs';

import {fileSystem, moveToTemporaryDirectory} from '../../../src/services/native/fileSystem';
import {createLibraryFile} from './createLibraryFile';

const DOWNLOAD = {url: 'https://lapel.example.org/pages/1', path: 'slides/1.jpg'};

function mockDownload(runDownload) {
  FS.downloadFile.mockImplementation(options => ({promise: runDownload(options)}));
}

function mockResponse(statusCode, body) {
  mockDownload(async ({toFile}) => {
    await FS.writeFile(toFile, body);
    return {statusCode};
  });
}

afterEach(() => fileSystem.deletePath(''));

test('downloadFile stores the response body at the path', async () => {
  mockResponse(200, 'page');

  await fileSystem.downloadFile(DOWNLOAD);

  expect(await fileSystem.readTextFile(DOWNLOAD.path)).toBe('page');
});

test('downloadFile rejects with the status of a non-2xx response', async () => {
  mockResponse(404, 'Not found');

  await expect(fileSystem.downloadFile(DOWNLOAD)).rejects.toMatchObject({status: 404});
});

test('a failed download keeps the existing file', async () => {
  await fileSystem.writeTextFile(DOWNLOAD.path, 'cached');
  mockResponse(500, 'Server error');

  await expect(fileSystem.downloadFile(DOWNLOAD)).rejects.toThrow();

  expect(await fileSystem.readTextFile(DOWNLOAD.path)).toBe('cached');
});

test('a failed download leaves no temporary file', async () => {
  mockResponse(500, 'Server error');

  await expect(fileSystem.downloadFile(DOWNLOAD)).rejects.toThrow();

  expect(await fileSystem.getSize('slides')).toBe(0);
});

test('downloadFile rejects when the library only reports a resumable interruption', async () => {
  mockDownload(({resumable}) => new Promise(() => resumable()));

  await expect(fileSystem.downloadFile(DOWNLOAD)).rejects.toThrow('interrupted');
});

test('downloadFile reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  mockResponse(200, 'page');
  await fileSystem.downloadFile({...DOWNLOAD, onProgress});

  FS.downloadFile.mock.lastCall[0].progress({bytesWritten: 50, contentLength: 200});

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('concurrent writes to one path keep the last value', async () => {
  await Promise.all(
    ['first', 'second', 'third'].map(text => fileSystem.writeTextFile('roster.json', text)),
  );

  expect(await fileSystem.readTextFile('roster.json')).toBe('third');
});

test('copyFile reads a percent-encoded URI', async () => {
  const sourceUri = await fileSystem.writeTextFile('Café menu.txt', 'menu');

  await fileSystem.copyFile(sourceUri, 'outbox/copy.txt');

  expect(await fileSystem.readTextFile('outbox/copy.txt')).toBe('menu');
});

test('directories are excluded from backups', async () => {
  await fileSystem.writeTextFile('roster.json', '[]');

  expect(FS.mkdir).toHaveBeenCalledWith(expect.any(String), {NSURLIsExcludedFromBackupKey: true});
});

test('getSize sums nested files', async () => {
  await fileSystem.writeTextFile('slides/a/1.jpg', '123');
  await fileSystem.writeTextFile('slides/b/1.jpg', '45');

  expect(await fileSystem.getSize('slides')).toBe(5);
});

test('deletePath deletes a directory with its files', async () => {
  await fileSystem.writeTextFile('slides/1.jpg', 'page');

  await fileSystem.deletePath('slides');

  expect(await fileSystem.getFileUri('slides/1.jpg')).toBeNull();
});

test('deletePath accepts a missing path', async () => {
  await expect(fileSystem.deletePath('missing')).resolves.toBeUndefined();
});

test('deleteTemporaryFiles leaves no copy of a picked file', async () => {
  await moveToTemporaryDirectory(await createLibraryFile('members.csv'));

  await fileSystem.deleteTemporaryFiles();

  expect(await FS.readDir(FS.CachesDirectoryPath)).toEqual([]);
});
