import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import ErrorState from '../../../components/feedback/ErrorState';
import ProgressBar from '../../../components/feedback/ProgressBar';
import {useThunkResult} from '../../../hooks/useThunkResult';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme';
import {listViewerFiles, loadFiles} from './eventFiles';
import PageSkeleton from './PageSkeleton';

/** Loads the presentation into the file cache, and displays it from there. */
export default function PresentationContent({eventId, presentation}) {
  const {id, pageCount, fileUrl, fileExtension} = presentation;
  const {DocumentViewer} = useServices();
  const insets = useSafeAreaInsets();
  const [progress, setProgress] = useState(0);

  const createThunk = useCallback(
    signal => {
      const files = listViewerFiles(eventId, {id, pageCount, fileUrl, fileExtension});
      return loadFiles(files, {onProgress: setProgress, signal});
    },
    [eventId, fileExtension, fileUrl, id, pageCount],
  );
  const {data: uris, error, reload} = useThunkResult(createThunk);

  if (error) {
    return <ErrorState error={error} onRetry={reload} />;
  }
  if (!uris) {
    return (
      <>
        <ProgressBar label="Downloading" progress={progress} style={styles.progress} />
        <PageSkeleton />
      </>
    );
  }
  const source = pageCount > 0 ? {imageUris: uris} : {fileUri: uris[0]};
  return <DocumentViewer {...source} style={[styles.viewer, {marginBottom: insets.bottom}]} />;
}

const styles = StyleSheet.create({
  progress: {marginTop: spacing.lg, marginHorizontal: spacing.lg},
  viewer: {flex: 1, marginTop: spacing.md},
});
