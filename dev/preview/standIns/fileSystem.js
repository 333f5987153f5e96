import {createBlobFileSystem} from '../../createBlobFileSystem';
import {openObjectStore} from '../openObjectStore';

export const fileSystem = createBlobFileSystem({
  blobsByPath: openObjectStore('lapel.files'),
  createUri: blob => URL.createObjectURL(blob),
  readBlob: async uri => (await fetch(uri)).blob(),
});
