import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import {useDispatch} from 'react-redux';

import Button from '../../components/buttons/Button';
import Chip from '../../components/chips/Chip';
import {showToast} from '../../components/feedback/toast';
import Text from '../../components/text/Text';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {undoCheckin} from '../../services/checkin/scanning';
import {spacing} from '../../theme';
import {describeOutcome, describeSeat, formatScanTime} from './scanText';
import {useCheckIn} from './useCheckIn';

const CHIPS_BY_STATUS = {
  held: {label: 'Unpaid', tone: 'warning'},
  cancelled: {label: 'Cancelled', tone: 'danger'},
};

function getStatusChip({status, checkedInAt}, timeZone) {
  if (status !== 'checked_in') {
    return CHIPS_BY_STATUS[status];
  }
  const label = `Checked in at ${formatScanTime(checkedInAt, timeZone)}`;
  return {label, icon: CheckIcon, tone: 'success'};
}

/** @param {{ticket: import('../../services/api/generated/schema').CheckinTicket}} props */
export default function TicketHolderRow({event, ticket}) {
  const {status, holderName, holderEmail} = ticket;
  const dispatch = useDispatch();
  const checkInCode = useCheckIn(event.id);

  const [checkInTicket, isCheckingIn] = useAsyncAction(async () => {
    const outcome = await checkInCode(ticket.ticketCode);
    const {tone, title, message} = describeOutcome(outcome, event.timezone);
    showToast({tone, message: outcome.result === 'invalid' ? message : title});
  });
  const [undoTicketCheckin, isUndoing] = useAsyncAction(async () => {
    await dispatch(undoCheckin(event.id, ticket));
    showToast({tone: 'neutral', message: `Check-in undone: ${holderName}`});
  });

  const actionsByStatus = {
    confirmed: {label: 'Check in', onPress: checkInTicket},
    checked_in: {label: 'Undo', variant: 'secondary', onPress: undoTicketCheckin},
  };
  const action = actionsByStatus[status];
  const statusChip = getStatusChip(ticket, event.timezone);

  return (
    <View style={styles.row}>
      <View style={styles.details}>
        <Text variant="label">{holderName}</Text>
        <Text variant="caption" color="textSecondary">
          {describeSeat(ticket)}
        </Text>
        {Boolean(holderEmail) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {holderEmail}
          </Text>
        )}
        {statusChip && <Chip {...statusChip} style={styles.status} />}
      </View>
      {action && (
        <Button
          size="compact"
          aria-label={`${action.label}, ${holderName}`}
          isBusy={isCheckingIn || isUndoing}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, the button wraps below the details.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  details: {flexGrow: 1, maxWidth: '100%', flexBasis: 152},
  status: {marginTop: 6},
});
