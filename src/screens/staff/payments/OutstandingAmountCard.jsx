import {StyleSheet, View} from 'react-native';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ChipRow from '../../../components/ChipRow';
import Text from '../../../components/Text';
import {spacing} from '../../../theme';
import {formatMoney} from '../../../utils/money';

/** An open invoice or a manual refund, with the action that settles it. `children` are chips. */
export default function OutstandingAmountCard({record, actionLabel, onAction, children}) {
  return (
    <Card>
      <View>
        <View style={styles.header}>
          <Text variant="heading" style={styles.name}>
            {record.payerName}
          </Text>
          <Text variant="heading">{formatMoney(record.amountCents, record.currency)}</Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {record.description}
        </Text>
      </View>
      <ChipRow>{children}</ChipRow>
      <Button
        label={actionLabel}
        aria-label={`${actionLabel}, ${record.payerName}`}
        variant="secondary"
        size="compact"
        onPress={onAction}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md},
  name: {flexGrow: 1, flexShrink: 1},
});
