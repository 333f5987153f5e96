import {useFormikContext} from 'formik';
import {StyleSheet, View} from 'react-native';

import Button from '../../../components/buttons/Button';
import Banner from '../../../components/feedback/Banner';
import FormError from '../../../components/form/FormError';
import Text from '../../../components/text/Text';
import {useAcceptsCards} from '../../../hooks/useAcceptsCards';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {spacing} from '../../../theme';
import {formatPrice} from '../../../utils/money';

export default function RegistrationFooter({ticketType, acceptsInvoice}) {
  const {values, isSubmitting, submitForm} = useFormikContext();
  const acceptsCards = useAcceptsCards();
  const isOnline = useIsOnline();
  const totalCents = ticketType.priceCents * values.attendees.length;

  if (totalCents > 0 && !acceptsCards && !acceptsInvoice) {
    return <Banner message="This ticket can’t be paid for in the app yet. Please contact us." />;
  }
  return (
    <>
      <FormError />
      <View style={styles.row}>
        <View>
          <Text variant="caption" color="textSecondary">
            Total
          </Text>
          <Text variant="title">{formatPrice(totalCents, ticketType.currency)}</Text>
        </View>
        <Button
          label={totalCents > 0 ? 'Continue to payment' : 'Confirm registration'}
          isBusy={isSubmitting}
          disabled={!isOnline}
          onPress={submitForm}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xxl,
    rowGap: spacing.sm,
  },
  button: {flexGrow: 1, maxWidth: '100%'},
});
