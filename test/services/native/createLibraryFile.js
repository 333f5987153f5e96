import {CachesDirectoryPath, mkdir, writeFile} from '@dr.pogodin/react-native-fs';

import {convertPathToUri} from '../../../src/services/native/filePaths';

/** Writes a file outside the app's own directories, as a picker does, and resolves with its URI. */
export async function createLibraryFile(fileName, text = '') {
  const path = `${CachesDirectoryPath}/${fileName}`;
  await mkdir(CachesDirectoryPath);
  await writeFile(path, text);
  return convertPathToUri(path);
}
