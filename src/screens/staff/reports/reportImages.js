// A reported image needs the bearer token, so it is downloaded to a file.
import {loadCachedFile} from '../../../services/api/transfers';
import {selectCacheDirectory} from '../../../store/sessionSlice';

const IMAGE_DIRECTORY = 'reported-images';

export function loadReportImage(reportId) {
  return loadCachedFile({
    url: `/staff/reports/${reportId}/image`,
    path: `${IMAGE_DIRECTORY}/${reportId}.jpg`,
  });
}

export function deleteReportImages() {
  return (dispatch, getState, {fileSystem}) =>
    fileSystem.deletePath(`${selectCacheDirectory(getState())}/${IMAGE_DIRECTORY}`);
}
