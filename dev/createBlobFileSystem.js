/**
 * Returns a FileSystem that keeps each file as a Blob, for the browser preview and Jest.
 *
 * @param {object} options
 * @param {Map<string, Blob>} options.blobsByPath A Map, or a store with asynchronous Map methods.
 * @param {(blob: Blob, path: string) => string} options.createUri
 * @param {(uri: string) => Promise<Blob>} options.readBlob
 * @returns {import('../src/services/types').FileSystem}
 */
export function createBlobFileSystem({blobsByPath, createUri, readBlob}) {
  const urisByPath = new Map();

  async function getFileUri(path) {
    const blob = await blobsByPath.get(path);
    if (!blob) {
      return null;
    }
    if (!urisByPath.has(path)) {
      urisByPath.set(path, createUri(blob, path));
    }
    return urisByPath.get(path);
  }

  async function writeBlob(path, blob) {
    await blobsByPath.set(path, blob);
    urisByPath.delete(path);
    return getFileUri(path);
  }

  async function listFilePaths(path) {
    const allPaths = [...(await blobsByPath.keys())];
    return allPaths.filter(filePath => `${filePath}/`.startsWith(`${path}/`));
  }

  async function deletePath(path) {
    const filePaths = await listFilePaths(path);
    await Promise.all(filePaths.map(filePath => blobsByPath.delete(filePath)));
  }

  return {
    getFileUri,
    deletePath,
    deleteTemporaryFiles: async () => {},
    copyFile: async (uri, path) => writeBlob(path, await readBlob(uri)),
    writeTextFile: (path, text) => writeBlob(path, new Blob([text])),
    readTextFile: async path => (await blobsByPath.get(path))?.text() ?? null,
    createUploadPart: async ({uri, name, type}) => new File([await readBlob(uri)], name, {type}),

    async downloadFile({url, headers, path, onProgress}) {
      const response = await fetch(url, {headers});
      if (!response.ok) {
        const {status} = response;
        throw Object.assign(new Error(`Download to ${path} returned HTTP ${status}`), {status});
      }
      const blob = await response.blob();
      onProgress?.(1);
      return writeBlob(path, blob);
    },

    async getSize(path) {
      const filePaths = await listFilePaths(path);
      const blobs = await Promise.all(filePaths.map(filePath => blobsByPath.get(filePath)));
      return blobs.reduce((totalSize, blob) => totalSize + blob.size, 0);
    },
  };
}
