import {StyleSheet} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';

import Banner from '../../../components/feedback/Banner';
import EmptyState from '../../../components/feedback/EmptyState';
import Card from '../../../components/layout/Card';
import {spacing} from '../../../theme';
import CountChips from './CountChips';
import {describeResult} from './importReport';
import RowErrorSection from './RowErrorSection';

/** @param {{report: import('../../../services/api/generated/schema').ImportReport}} props */
export default function ImportResult({report, noun, message}) {
  return (
    <>
      <Card style={styles.card}>
        <EmptyState
          icon={CheckIcon}
          tone="success"
          title={describeResult(report, noun)}
          message={message}
          style={styles.summary}
        />
        <CountChips report={report} isCentered />
      </Card>
      {report.notes.length > 0 && <Banner message={report.notes.join('\n')} />}
      <RowErrorSection report={report} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: spacing.xxl},
  summary: {paddingHorizontal: 0, paddingVertical: 0},
});
