// The offline cache already stores the event and its agenda, so a download adds only the files.
import {downloadEnded, downloadProgressed} from '../../../store/eventDownloadSlice';
import {
  getEventDirectory,
  getPhotoFile,
  listViewerFiles,
  loadFiles,
  resolveCachePath,
} from './eventFiles';

const TYPICAL_PHOTO_SIZE_BYTES = 50_000;

function listPhotoUrls(speakers) {
  return speakers.map(speaker => speaker.thumbnailUrl).filter(Boolean);
}

function listEventFiles({event, presentations, speakers}) {
  return [
    ...presentations.flatMap(presentation => listViewerFiles(event.id, presentation)),
    ...listPhotoUrls(speakers).map(url => getPhotoFile(event.id, url)),
  ];
}

/** The manifest lists the paths of the last complete download. */
function getManifestPath(state, eventId) {
  return resolveCachePath(state, `${getEventDirectory(eventId)}/manifest.json`);
}

function readManifest(eventId) {
  return async (dispatch, getState, {fileSystem}) =>
    JSON.parse(await fileSystem.readTextFile(getManifestPath(getState(), eventId)));
}

export function estimateDownloadSize({presentations, speakers}) {
  const photoBytes = listPhotoUrls(speakers).length * TYPICAL_PHOTO_SIZE_BYTES;
  return presentations.reduce(
    (total, {downloadSizeBytes}) => total + downloadSizeBytes,
    photoBytes,
  );
}

/** Resolves with `{isDownloaded, isOutdated, sizeBytes}`. */
export function readDownloadStatus(agenda) {
  return async (dispatch, getState, {fileSystem}) => {
    const directory = resolveCachePath(getState(), getEventDirectory(agenda.event.id));
    const manifest = await dispatch(readManifest(agenda.event.id));
    if (!manifest) {
      return {isDownloaded: false};
    }
    const storedPaths = new Set(manifest);
    return {
      isDownloaded: true,
      isOutdated: listEventFiles(agenda).some(file => !storedPaths.has(file.path)),
      sizeBytes: await fileSystem.getSize(directory),
    };
  };
}

/** Downloads the missing files of `agenda`, and deletes those that it no longer has. */
export function downloadEvent(agenda) {
  return async (dispatch, getState, {fileSystem}) => {
    const eventId = agenda.event.id;
    const files = listEventFiles(agenda);
    const paths = files.map(file => file.path);
    const onProgress = progress => dispatch(downloadProgressed({eventId, progress}));

    onProgress(0);
    try {
      await dispatch(loadFiles(files, {onProgress}));
      const previousPaths = (await dispatch(readManifest(eventId))) ?? [];
      for (const obsoletePath of previousPaths.filter(path => !paths.includes(path))) {
        await fileSystem.deletePath(resolveCachePath(getState(), obsoletePath));
      }
      await fileSystem.writeTextFile(getManifestPath(getState(), eventId), JSON.stringify(paths));
    } finally {
      dispatch(downloadEnded(eventId));
    }
  };
}

export function deleteEventFiles(eventId) {
  return (dispatch, getState, {fileSystem}) =>
    fileSystem.deletePath(resolveCachePath(getState(), getEventDirectory(eventId)));
}
