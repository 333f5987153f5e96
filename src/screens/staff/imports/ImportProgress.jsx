import {useState} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import Banner from '../../../components/feedback/Banner';
import ProgressBar from '../../../components/feedback/ProgressBar';
import SelectionMark from '../../../components/inputs/SelectionMark';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useTheme} from '../../../ThemeContext';
import {formatCountdown, SECOND_MS} from '../../../utils/dates';
import {formatCount} from '../../../utils/text';
import {countChanges, formatRowCount} from './importReport';

/** The steps of an import. Only an upload has a measurable progress. */
export default function ImportProgress({fileImport, noun}) {
  const {status, uploadProgress, report} = fileImport;
  const steps = [
    {title: 'Upload the file'},
    {title: report ? `Check ${formatRowCount(report)}` : 'Check every row', subtitle: 'Next'},
    {
      title: `Save ${report ? formatCount(countChanges(report), noun) : `the ${noun}s`}`,
      subtitle: 'After you confirm',
    },
  ];
  const previewStepIndex = uploadProgress < 1 ? 0 : 1;
  const runningStepIndex = status === 'importing' ? 2 : previewStepIndex;

  function renderStep({title, subtitle}, index) {
    const isDone = index < runningStepIndex;
    return index === runningStepIndex ? (
      <RunningStepRow key={title} title={title} uploadProgress={uploadProgress} />
    ) : (
      <ListRow
        key={title}
        leading={<SelectionMark isSelected={isDone} />}
        title={title}
        subtitle={isDone ? 'Done' : subtitle}
      />
    );
  }

  return (
    <>
      <RowGroup>{steps.map(renderStep)}</RowGroup>
      <Banner
        title="Keep the app open."
        message="A few thousand rows take seconds, and the largest files a few minutes."
      />
    </>
  );
}

function RunningStepRow({title, uploadProgress}) {
  const {colors} = useTheme();
  const [startTime] = useState(Date.now);
  const elapsedSeconds = Math.round((useCurrentTime(SECOND_MS) - startTime) / SECOND_MS);
  const isUploading = uploadProgress < 1;

  return (
    <ListRow
      leading={<ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />}
      title={title}
      subtitle={
        isUploading
          ? `Sending · ${Math.floor(uploadProgress * 100)}%`
          : `In progress · ${formatCountdown(elapsedSeconds * SECOND_MS)}`
      }>
      {isUploading && <ProgressBar progress={uploadProgress} label="Upload progress" />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  spinner: {width: 22},
});
