import {StyleSheet, View} from 'react-native';

import Text from '../../../components/text/Text';
import {useIsTextLarge} from '../../../hooks/useIsTextLarge';
import {spacing} from '../../../theme';
import {formatMoney} from '../../../utils/money';

/** The payer, amount and purchase of an invoice or a ledger entry. */
export default function RecordSummary({record, isNegative = false}) {
  const isTextLarge = useIsTextLarge();
  const amount = formatMoney(record.amountCents, record.currency);

  return (
    <View>
      <View style={!isTextLarge && styles.header}>
        <Text variant="label" style={!isTextLarge && styles.name}>
          {record.payerName}
        </Text>
        <Text variant="label">{isNegative ? `−${amount}` : amount}</Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {record.description}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', gap: spacing.md},
  name: {flex: 1},
});
