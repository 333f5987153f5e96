import {createBlobFileSystem} from '../../dev/createBlobFileSystem';

const ROOT_URI = 'file:///lapel/';

/** A URI outside the file system, such as a picker result, reads as its own text. */
export function createTestFileSystem() {
  const blobsByPath = new Map();

  return createBlobFileSystem({
    blobsByPath,
    createUri: (blob, path) => ROOT_URI + path,
    readBlob: async uri => blobsByPath.get(uri.replace(ROOT_URI, '')) ?? new Blob([uri]),
  });
}
