import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';

import Button from '../../../components/buttons/Button';
import ButtonRow from '../../../components/buttons/ButtonRow';
import Chip from '../../../components/chips/Chip';
import ChipRow from '../../../components/chips/ChipRow';
import Card from '../../../components/layout/Card';
import PersonRow from '../../../components/lists/PersonRow';
import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';
import {formatRelativeTime} from '../../../utils/dates';
import {REPORT_REASON_LABELS} from '../../../utils/reports';
import {joinWithDot} from '../../../utils/text';
import ReportedContent from './ReportedContent';

const RESOLUTION_CHIPS = {
  dismissed: {label: 'Dismissed'},
  message_removed: {label: 'Message removed', tone: 'danger'},
  user_suspended: {label: 'Account suspended', tone: 'danger'},
};

/** @param {{report: import('../../../services/api/generated/schema').ReportDetail}} props */
export default function ReportCard({report, onResolve}) {
  const navigation = useNavigation();
  const {createdAt, details, messageId, reason, reportedUser, reporter, resolution} = report;
  const openMember = () => navigation.navigate('StaffMember', {userId: reportedUser.id});
  const sourceText = `${messageId ? 'Message' : 'Profile'} reported by ${reporter.name}`;

  return (
    <Card>
      <ChipRow>
        <Chip icon={FlagIcon} label={REPORT_REASON_LABELS[reason]} tone="warning" />
        {resolution && <Chip {...RESOLUTION_CHIPS[resolution]} />}
        {!resolution && reportedUser.suspendedAt && (
          <Chip label="Already suspended" tone="danger" />
        )}
      </ChipRow>
      <View style={styles.person}>
        <PersonRow
          person={reportedUser}
          chevron={!reportedUser.deletedAt}
          onPress={reportedUser.deletedAt ? undefined : openMember}
        />
      </View>
      {!resolution && <ReportedContent report={report} />}
      <View style={styles.source}>
        <Text variant="caption" color="textSecondary">
          {joinWithDot(sourceText, formatRelativeTime(createdAt))}
        </Text>
        {Boolean(details) && <Text>{`“${details}”`}</Text>}
      </View>
      {!resolution && <ResolutionButtons report={report} onResolve={onResolve} />}
    </Card>
  );
}

function ResolutionButtons({report: {message, reportedUser}, onResolve}) {
  const canSuspend = !reportedUser.suspendedAt && !reportedUser.deletedAt;
  const choices = [
    {resolution: 'dismissed', label: 'Dismiss', variant: 'secondary'},
    canSuspend && {resolution: 'user_suspended', label: 'Suspend', variant: 'danger'},
    message && !message.deleted && {resolution: 'message_removed', label: 'Remove message'},
  ];

  return (
    <ButtonRow>
      {choices.filter(Boolean).map(({resolution, ...buttonProps}) => (
        <Button
          key={resolution}
          size="compact"
          onPress={() => onResolve(resolution)}
          {...buttonProps}
        />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  person: {marginHorizontal: -spacing.lg, marginVertical: -spacing.sm},
  source: {gap: spacing.xs},
});
