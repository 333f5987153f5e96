import {StyleSheet, View} from 'react-native';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import TableCellsIcon from 'react-native-heroicons/outline/TableCellsIcon';

import IconButton from '../../../components/buttons/IconButton';
import ProgressBar from '../../../components/feedback/ProgressBar';
import Card from '../../../components/layout/Card';
import ListRow from '../../../components/lists/ListRow';
import {spacing} from '../../../theme';
import {formatCount, formatFileSize, joinWithDot} from '../../../utils/text';
import CountChips from './CountChips';
import {countRows, getRowLabel} from './importReport';

function describeProgress({status, progress}) {
  if (progress < 1) {
    return `Uploading… ${Math.round(progress * 100)}%`;
  }
  return status === 'checking' ? 'Checking every row…' : 'Saving…';
}

function describeFile({file, report, error}) {
  if (!report) {
    return joinWithDot(formatFileSize(file.size), 'Nothing is saved yet');
  }
  const rowCountText = formatCount(countRows(report), getRowLabel(report).toLowerCase());
  return joinWithDot(rowCountText, error ? 'It’s safe to try again' : 'Nothing is saved yet');
}

export default function FileCard({fileImport, onPickFile}) {
  const {status, file, report, progress} = fileImport;
  const isBusy = status === 'checking' || status === 'importing';

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        icon={TableCellsIcon}
        title={file.name}
        subtitle={isBusy ? describeProgress(fileImport) : describeFile(fileImport)}
        accessory={
          <IconButton
            icon={ArrowUpTrayIcon}
            label="Replace file"
            variant="plain"
            disabled={isBusy}
            onPress={onPickFile}
          />
        }
      />
      {(isBusy || report) && (
        <View style={styles.details}>
          {isBusy && <ProgressBar progress={progress} label="Upload progress" />}
          {report && <CountChips report={report} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
  details: {gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
