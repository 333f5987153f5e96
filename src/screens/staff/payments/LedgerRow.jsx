import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import ArrowUturnLeftIcon from 'react-native-heroicons/outline/ArrowUturnLeftIcon';
import BanknotesIcon from 'react-native-heroicons/outline/BanknotesIcon';
import CreditCardIcon from 'react-native-heroicons/outline/CreditCardIcon';

import Touchable from '../../../components/buttons/Touchable';
import Chip from '../../../components/chips/Chip';
import IconCircle from '../../../components/graphics/IconCircle';
import Text from '../../../components/text/Text';
import {useIsTextLarge} from '../../../hooks/useIsTextLarge';
import {spacing} from '../../../theme';
import {formatDate} from '../../../utils/dates';
import {joinWithDot} from '../../../utils/text';
import RecordSummary from './RecordSummary';

function getIconProps({isRefund, method}) {
  if (isRefund) {
    return {icon: ArrowUturnLeftIcon, tone: 'warning'};
  }
  return {icon: method === 'card' ? CreditCardIcon : BanknotesIcon};
}

function describeMethod({method, invoiceReference}) {
  return method === 'card' ? 'Card' : (invoiceReference ?? 'Recorded by staff');
}

function getStatusChip({isRefund, method, status}) {
  if (status === 'failed') {
    return {label: 'Failed', tone: 'danger'};
  }
  if (status === 'pending') {
    return {label: method === 'manual' ? 'To refund' : 'Processing', tone: 'warning'};
  }
  return isRefund ? {label: 'Refunded'} : null;
}

/** @param {{entry: import('../../../services/api/generated/schema').LedgerEntry}} props */
export default function LedgerRow({entry}) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const statusChip = getStatusChip(entry);
  const hasReceipt = entry.isRefund || entry.status === 'succeeded';
  const openReceipt = () => navigation.navigate('Receipt', {paymentId: entry.paymentId});

  return (
    <Touchable disabled={!hasReceipt} isDimmed={false} onPress={openReceipt} style={styles.row}>
      {!isTextLarge && <IconCircle {...getIconProps(entry)} />}
      <View style={styles.texts}>
        <RecordSummary record={entry} isNegative={entry.isRefund} />
        <View style={styles.footer}>
          <Text variant="caption" color="textSecondary">
            {joinWithDot(formatDate(entry.createdAt), describeMethod(entry))}
          </Text>
          {statusChip && <Chip {...statusChip} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: {flex: 1, gap: spacing.xs},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
