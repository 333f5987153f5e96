import {StyleSheet, View} from 'react-native';
import ClipboardDocumentIcon from 'react-native-heroicons/outline/ClipboardDocumentIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';

import {useServices} from '../../services/ServicesContext';
import {spacing} from '../../theme';
import {formatCalendarDate} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import Button from '../buttons/Button';
import Chip from '../chips/Chip';
import {showToast} from '../feedback/toast';
import Card from '../layout/Card';
import Text from '../text/Text';
import DetailTable from './DetailTable';

/** An unpaid invoice for tickets or dues. Only a ticket invoice has `dueDate`. */
export default function InvoiceCard({invoice, children}) {
  const {clipboard} = useServices();
  const {reference, dueDate, instructions, amountCents, currency} = invoice;

  function copyReference() {
    clipboard.copyText(reference);
    showToast({message: 'Reference copied'});
  }

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          Invoice
        </Text>
        <Chip label="Awaiting payment" icon={ClockIcon} tone="warning" />
      </View>
      <DetailTable
        rows={[
          {label: 'Reference', value: reference},
          ...(dueDate ? [{label: 'Due date', value: formatCalendarDate(dueDate)}] : []),
          {label: 'Amount due', value: formatMoney(amountCents, currency), isEmphasized: true},
        ]}
      />
      <View style={styles.instructions}>
        <Text variant="overline" color="textSecondary">
          How to pay
        </Text>
        <Text selectable>{instructions ?? 'Please contact us for payment instructions.'}</Text>
      </View>
      <Button
        label="Copy reference"
        icon={ClipboardDocumentIcon}
        variant="secondary"
        size="compact"
        onPress={copyReference}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  instructions: {gap: spacing.xs},
});
