import {FormikProvider, useFormik} from 'formik';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import DocumentTextIcon from 'react-native-heroicons/outline/DocumentTextIcon';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import {useIsOnline} from '../../hooks/useIsOnline';
import {useServices} from '../../services/ServicesContext';
import {formatMoney} from '../../utils/money';
import {cardSchema, EMPTY_CARD_VALUES, parseCardValues} from '../../utils/paymentCards';
import Button from '../buttons/Button';
import Banner from '../feedback/Banner';
import OfflineBanner from '../feedback/OfflineBanner';
import BottomSheet from '../sheets/BottomSheet';
import Text from '../text/Text';
import CardFields from './CardFields';
import DetailTable from './DetailTable';
import PaymentError from './PaymentError';

/**
 * Takes payment for tickets or dues. `onPay(paymentToken)` and `onRequestInvoice()` return
 * promises, and a rejection shows in the sheet. Omit `onRequestInvoice` where invoices are off.
 */
export default function PaymentSheet({
  description,
  amountCents,
  currency,
  note,
  acceptsCards,
  onPay,
  onRequestInvoice,
  onClose,
  onDismiss,
  ...sheetProps
}) {
  const {tokenizeCard} = useServices();
  const isOnline = useIsOnline();
  const [busyMethod, setBusyMethod] = useState(null);
  const [error, setError] = useState(null);
  const amount = formatMoney(amountCents, currency);

  async function submitPayment(method, sendRequest) {
    // The keyboard would keep the sheet scrolled past its error banner.
    Keyboard.dismiss();
    setBusyMethod(method);
    setError(null);
    await sendRequest().catch(setError);
    setBusyMethod(null);
  }

  const formik = useFormik({
    initialValues: EMPTY_CARD_VALUES,
    validationSchema: cardSchema,
    onSubmit: values =>
      submitPayment('card', async () => onPay(await tokenizeCard(parseCardValues(values)))),
  });

  function handleClose() {
    if (!busyMethod) {
      onClose();
    }
  }

  function handleDismiss() {
    formik.resetForm();
    setError(null);
    onDismiss?.();
  }

  return (
    <BottomSheet title="Payment" onClose={handleClose} onDismiss={handleDismiss} {...sheetProps}>
      <DetailTable
        rows={[
          {label: description, value: amount},
          {label: 'Total', value: amount, isEmphasized: true},
        ]}
      />
      {Boolean(note) && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
      {!isOnline && <OfflineBanner message="Reconnect to pay" />}
      {error && isOnline && <PaymentError error={error} />}
      {acceptsCards ? (
        <FormikProvider value={formik}>
          <CardFields />
          <Button
            label={`Pay ${amount}`}
            icon={LockClosedIcon}
            isBusy={busyMethod === 'card'}
            disabled={!isOnline || busyMethod === 'invoice'}
            onPress={formik.submitForm}
          />
        </FormikProvider>
      ) : (
        <Banner
          message={
            onRequestInvoice
              ? 'You’ll get payment instructions and a reference, here and by email.'
              : 'Payment in the app isn’t available yet. Please contact us to pay.'
          }
        />
      )}
      {onRequestInvoice && (
        <Button
          label="Pay by invoice"
          icon={DocumentTextIcon}
          variant={acceptsCards ? 'secondary' : 'primary'}
          isBusy={busyMethod === 'invoice'}
          disabled={!isOnline || busyMethod === 'card'}
          onPress={() => submitPayment('invoice', onRequestInvoice)}
        />
      )}
    </BottomSheet>
  );
}
