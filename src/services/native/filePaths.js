import {CachesDirectoryPath, DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';

export const ROOT_DIRECTORY = `${DocumentDirectoryPath}/lapel`;

export const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/lapel`;

export function convertPathToUri(absolutePath) {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

// react-native-fs neither decodes a URI nor recognizes the `file:/path` form of Java.
export function convertUriToPath(uri) {
  return decodeURIComponent(uri.replace(/^file:\/+/, '/'));
}

export function sanitizeFileName(fileName) {
  return fileName.replace(/[/\\:*?"<>|%#]/g, '-');
}
