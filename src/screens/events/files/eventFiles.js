// An event's files share one directory, which both the viewer and Download for offline fill.
import {loadCachedFile} from '../../../services/api/transfers';
import {selectCacheDirectory} from '../../../store/sessionSlice';

const DOWNLOAD_CONCURRENCY = 4;

export function getEventDirectory(eventId) {
  return `events/${eventId}`;
}

/** Converts a `path` in the user's cache directory to a path for `fileSystem`. */
export function resolveCachePath(state, path) {
  return `${selectCacheDirectory(state)}/${path}`;
}

export function getPhotoFile(eventId, thumbnailUrl) {
  // The URL holds the image's id, so a replaced photo gets another path.
  const name = thumbnailUrl.replace(/\W/g, '');
  return {url: thumbnailUrl, path: `${getEventDirectory(eventId)}/photos/${name}.jpg`};
}

function getOriginalFile(eventId, {id, fileUrl, fileExtension}) {
  return {url: fileUrl, path: `${getEventDirectory(eventId)}/${id}/original.${fileExtension}`};
}

/** Lists the `{url, path}` of each page image, or of the original file if there are none. */
export function listViewerFiles(eventId, presentation) {
  const {id, pageCount} = presentation;
  if (pageCount === 0) {
    return [getOriginalFile(eventId, presentation)];
  }
  return Array.from({length: pageCount}, (_, index) => ({
    url: `/presentations/${id}/pages/${index + 1}`,
    path: `${getEventDirectory(eventId)}/${id}/page-${index + 1}.jpg`,
  }));
}

/** Downloads the `files` that are not cached, and resolves with the URIs of all of them. */
export function loadFiles(files, {onProgress, signal}) {
  return async dispatch => {
    const fractions = files.map(() => 0);

    async function loadFile(file, index) {
      function reportProgress(fraction) {
        fractions[index] = fraction;
        onProgress(fractions.reduce((total, value) => total + value) / files.length);
      }
      const uri = await dispatch(loadCachedFile({...file, onProgress: reportProgress}));
      reportProgress(1);
      return uri;
    }

    const uris = [];
    while (uris.length < files.length && !signal?.aborted) {
      const batch = files.slice(uris.length, uris.length + DOWNLOAD_CONCURRENCY);
      const downloads = batch.map((file, offset) => loadFile(file, uris.length + offset));
      // After a failure, no download of the batch may still report progress.
      await Promise.allSettled(downloads);
      uris.push(...(await Promise.all(downloads)));
    }
    return uris;
  };
}

export function sharePresentation(eventId, presentation) {
  return async (dispatch, getState, {share}) => {
    const {title, fileExtension, mimeType} = presentation;
    const uri = await dispatch(loadCachedFile(getOriginalFile(eventId, presentation)));
    await share.shareFile({uri, mimeType, fileName: `${title}.${fileExtension}`});
  };
}
