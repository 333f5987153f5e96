import * as FS from '@dr.pogodin/react-native-fs';

import {convertPathToUri, convertUriToPath, ROOT_DIRECTORY, TEMPORARY_DIRECTORY} from './filePaths';

const CONNECTION_TIMEOUT_MS = 15000;
const PROGRESS_INTERVAL_MS = 200;

const pendingWritesByPath = new Map();

function resolvePath(path) {
  return `${ROOT_DIRECTORY}/${path}`;
}

async function deleteIfExists(absolutePath) {
  if (await FS.exists(absolutePath)) {
    await FS.unlink(absolutePath);
  }
}

async function replaceFile(absolutePath, write) {
  const directory = absolutePath.slice(0, absolutePath.lastIndexOf('/'));
  const temporaryPath = `${absolutePath}.partial`;
  await FS.mkdir(directory, {NSURLIsExcludedFromBackupKey: true});
  // A process that was killed during a write leaves its temporary file behind.
  await deleteIfExists(temporaryPath);
  try {
    await write(temporaryPath);
    // On iOS, moveFile rejects if the destination exists.
    await deleteIfExists(absolutePath);
    await FS.moveFile(temporaryPath, absolutePath);
  } finally {
    await deleteIfExists(temporaryPath);
  }
  return convertPathToUri(absolutePath);
}

/**
 * Calls `write` with a temporary path, moves that file to `absolutePath` and resolves with its URI.
 * Writes to the same path run in call order.
 */
export async function writeAtomically(absolutePath, write) {
  const startWrite = () => replaceFile(absolutePath, write);
  const previousWrite = pendingWritesByPath.get(absolutePath) ?? Promise.resolve();
  const currentWrite = previousWrite.then(startWrite, startWrite);
  pendingWritesByPath.set(absolutePath, currentWrite);
  try {
    return await currentWrite;
  } finally {
    if (pendingWritesByPath.get(absolutePath) === currentWrite) {
      pendingWritesByPath.delete(absolutePath);
    }
  }
}

/** Moves a library's output file to where `deleteTemporaryFiles` finds it. Resolves with its URI. */
export function moveToTemporaryDirectory(uri) {
  const path = convertUriToPath(uri);
  const fileName = path.split('/').pop();
  return writeAtomically(`${TEMPORARY_DIRECTORY}/${fileName}`, toFile => FS.moveFile(path, toFile));
}

function runDownload({url, headers, toFile, onProgress}) {
  return new Promise((resolve, reject) => {
    FS.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress({bytesWritten, contentLength}) {
        if (contentLength > 0) {
          onProgress?.(Math.min(bytesWritten / contentLength, 1));
        }
      },
      // On iOS, an interrupted download that could be resumed never settles the library's promise.
      resumable: () => reject(new Error('Download was interrupted')),
    }).promise.then(resolve, reject);
  });
}

async function getEntrySize(entry) {
  if (entry.isFile()) {
    return entry.size;
  }
  const childSizes = await Promise.all((await FS.readDir(entry.path)).map(getEntrySize));
  return childSizes.reduce((totalSize, size) => totalSize + size, 0);
}

export const fileSystem = {
  downloadFile({path, ...request}) {
    return writeAtomically(resolvePath(path), async toFile => {
      const {statusCode: status} = await runDownload({...request, toFile});
      if (status < 200 || status >= 300) {
        throw Object.assign(new Error(`Download to ${path} returned HTTP ${status}`), {status});
      }
    });
  },

  copyFile(uri, path) {
    return writeAtomically(resolvePath(path), toFile => FS.copyFile(convertUriToPath(uri), toFile));
  },

  writeTextFile(path, text) {
    return writeAtomically(resolvePath(path), toFile => FS.writeFile(toFile, text, 'utf8'));
  },

  async getFileUri(path) {
    const absolutePath = resolvePath(path);
    return (await FS.exists(absolutePath)) ? convertPathToUri(absolutePath) : null;
  },

  async readTextFile(path) {
    const absolutePath = resolvePath(path);
    return (await FS.exists(absolutePath)) ? FS.readFile(absolutePath, 'utf8') : null;
  },

  async getSize(path) {
    const absolutePath = resolvePath(path);
    return (await FS.exists(absolutePath)) ? getEntrySize(await FS.stat(absolutePath)) : 0;
  },

  deletePath: path => deleteIfExists(resolvePath(path)),

  deleteTemporaryFiles: () => deleteIfExists(TEMPORARY_DIRECTORY),

  createUploadPart: async ({uri, name, type}) => ({uri, name, type}),
};
