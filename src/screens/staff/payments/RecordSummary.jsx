import {StyleSheet, View} from 'react-native';

import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';
import {formatMoney} from '../../../utils/money';

/** The payer, amount and purchase of an invoice or a ledger entry. */
export default function RecordSummary({record, isNegative = false}) {
  const amount = formatMoney(record.amountCents, record.currency);

  return (
    <View>
      <View style={styles.header}>
        <Text variant="label" style={styles.name}>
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
  header: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
  name: {flexGrow: 1, maxWidth: '100%'},
});
