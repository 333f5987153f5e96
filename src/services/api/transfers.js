import {selectCacheDirectory, selectToken} from '../../store/sessionSlice';
import {MINUTE_MS, SECOND_MS} from '../../utils/dates';
import {createResponseError, OFFLINE_ERROR} from '../../utils/errors';
import {getAuthorizationHeaders, sendRequest} from './request';

// The server can work for minutes on an import or a PDF.
const PROCESSING_TIMEOUT_MS = 10 * MINUTE_MS;
const MIN_UPLOAD_BYTES_PER_SECOND = 25_000;

/** On Android, a timeout covers the upload as well as the wait for the response. */
function computeUploadTimeoutMs({size = 0}) {
  return PROCESSING_TIMEOUT_MS + Math.round(size / MIN_UPLOAD_BYTES_PER_SECOND) * SECOND_MS;
}

/** Posts `file` and `fields` as multipart form data. `onProgress` receives a value from 0 to 1. */
export function uploadFile({url, method = 'POST', file, fields = {}, signal, onProgress}) {
  return async (dispatch, getState, {fileSystem}) => {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) {
      body.append(name, String(value));
    }
    body.append('file', await fileSystem.createUploadPart(file));

    return dispatch(
      sendRequest({
        url,
        method,
        body,
        signal,
        // Android rejects a multipart body that has axios's default content type.
        headers: {'Content-Type': 'multipart/form-data'},
        timeout: computeUploadTimeoutMs(file),
        onUploadProgress: onProgress && (event => onProgress(Math.min(event.progress ?? 0, 1))),
      }),
    );
  };
}

/** Downloads `url` to `path` in the user's cache directory, and resolves with the file's URI. */
export function downloadFile({url, path, onProgress}) {
  return async (dispatch, getState, {fileSystem, serverUrl}) => {
    try {
      return await fileSystem.downloadFile({
        url: serverUrl + url,
        headers: getAuthorizationHeaders(selectToken(getState())),
        path: `${selectCacheDirectory(getState())}/${path}`,
        onProgress,
      });
    } catch (error) {
      throw error.status ? createResponseError(error.status) : OFFLINE_ERROR;
    }
  };
}

/** Like `downloadFile`, but reuses an earlier download of the same `path`. */
export function loadCachedFile(download) {
  return async (dispatch, getState, {fileSystem}) => {
    const uri = await fileSystem.getFileUri(`${selectCacheDirectory(getState())}/${download.path}`);
    return uri ?? dispatch(downloadFile(download));
  };
}

/** Downloads `url` and opens the share sheet with it. `fileName` must not contain user text. */
export function shareServerFile({url, fileName, mimeType}) {
  return async (dispatch, getState, {share}) => {
    const uri = await dispatch(downloadFile({url, path: `exports/${fileName}`}));
    await share.shareFile({uri, mimeType, fileName});
  };
}
