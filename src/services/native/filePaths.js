import {CachesDirectoryPath, DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';

export const ROOT_DIRECTORY = `${DocumentDirectoryPath}/lapel`;

export const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

export function convertPathToUri(absolutePath) {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

// react-native-fs strips `file://` without decoding the rest. It reads `content://` URIs as they are.
export function convertUriToPath(uri) {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export function sanitizeFileName(fileName) {
  return fileName.replace(/[/\\:*?"<>|%#]/g, '-');
}
