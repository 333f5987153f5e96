import {StyleSheet, View} from 'react-native';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import TableCellsIcon from 'react-native-heroicons/outline/TableCellsIcon';

import IconButton from '../../../components/buttons/IconButton';
import Card from '../../../components/layout/Card';
import ListRow from '../../../components/lists/ListRow';
import {spacing} from '../../../theme';
import {formatFileSize, joinWithDot} from '../../../utils/text';
import CountChips from './CountChips';
import {formatRowCount} from './importReport';

function describeFile({file, report, error}) {
  if (!report) {
    return joinWithDot(formatFileSize(file.size), 'Nothing is saved yet');
  }
  return joinWithDot(
    formatRowCount(report),
    error ? 'It’s safe to try again' : 'Nothing is saved yet',
  );
}

export default function FileCard({fileImport, onPickFile}) {
  const {file, report, isBusy} = fileImport;

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        icon={TableCellsIcon}
        title={file.name}
        subtitle={describeFile(fileImport)}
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
      {report && (
        <View style={styles.counts}>
          <CountChips report={report} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xs},
  counts: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
