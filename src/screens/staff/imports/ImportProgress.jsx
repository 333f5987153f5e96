import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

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

/** The steps of a preview or an import. Only the upload has a measurable progress. */
export default function ImportProgress({fileImport, noun}) {
  const {uploadProgress, report} = fileImport;
  const isUploaded = uploadProgress === 1;
  const serverStepTitle = report
    ? `Save ${formatCount(countChanges(report), noun)}`
    : 'Check every row';

  return (
    <>
      <RowGroup>
        {report && <StepRow state="done" title={`Check ${formatRowCount(report)}`} />}
        {isUploaded ? (
          <StepRow state="done" title="Upload the file" />
        ) : (
          <StepRow
            state="running"
            title="Upload the file"
            subtitle={`${Math.floor(uploadProgress * 100)}%`}>
            <ProgressBar progress={uploadProgress} label="Upload progress" />
          </StepRow>
        )}
        {isUploaded ? (
          <TimedStepRow title={serverStepTitle} />
        ) : (
          <StepRow state="waiting" title={serverStepTitle} />
        )}
      </RowGroup>
      <Banner
        title="Keep the app open."
        message="A few thousand rows take seconds, and the largest files a few minutes."
      />
    </>
  );
}

function TimedStepRow({title}) {
  const [startTime] = useState(Date.now);
  const elapsedSeconds = Math.round((useCurrentTime(SECOND_MS) - startTime) / SECOND_MS);
  const elapsedText = formatCountdown(elapsedSeconds * SECOND_MS);

  return <StepRow state="running" title={title} subtitle={`In progress · ${elapsedText}`} />;
}

/** `state` is 'waiting', 'running' or 'done'. */
function StepRow({state, ...rowProps}) {
  const {colors} = useTheme();

  return (
    <ListRow
      leading={
        <View style={styles.indicator}>
          {state === 'running' ? (
            <ActivityIndicator aria-hidden color={colors.primary} />
          ) : (
            <SelectionMark isSelected={state === 'done'} />
          )}
        </View>
      }
      subtitle={state === 'done' ? 'Done' : 'Next'}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {width: 24, alignItems: 'center'},
});
