import {StyleSheet, View} from 'react-native';
import CreditCardIcon from 'react-native-heroicons/outline/CreditCardIcon';

import {spacing} from '../../theme';
import {formatCardExpiry, formatCardNumber, keepDigits} from '../../utils/paymentCards';
import FormTextField from '../form/FormTextField';
import Icon from '../graphics/Icon';
import FontScaleLimit from '../text/FontScaleLimit';

/** Larger text would hide the end of a card number. */
export default function CardFields() {
  return (
    <FontScaleLimit>
      <FormTextField
        name="number"
        nextName="expiry"
        label="Card number"
        placeholder="1234 1234 1234 1234"
        inputMode="numeric"
        autoComplete="cc-number"
        formatText={formatCardNumber}
        trailing={<Icon icon={CreditCardIcon} />}
      />
      <View style={styles.row}>
        <View style={styles.column}>
          <FormTextField
            name="expiry"
            nextName="securityCode"
            label="Expiry"
            placeholder="MM / YY"
            inputMode="numeric"
            autoComplete="cc-exp"
            formatText={formatCardExpiry}
          />
        </View>
        <View style={styles.column}>
          <FormTextField
            name="securityCode"
            submitsForm
            label="Security code"
            placeholder="CVC"
            inputMode="numeric"
            autoComplete="cc-csc"
            maxLength={4}
            formatText={keepDigits}
          />
        </View>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  column: {flex: 1},
});
