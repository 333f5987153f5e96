import {useNavigation} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {useEffect, useEffectEvent, useState} from 'react';

import {useServices} from '../../../services/ServicesContext';
import OrderPaymentSheet from './OrderPaymentSheet';
import RegistrationClosed from './RegistrationClosed';
import RegistrationForm from './RegistrationForm';
import UnpaidOrder from './UnpaidOrder';
import {isConfirmed, isUnpaid, useOrder} from './useOrder';
import {useRegistrationForm} from './useRegistrationForm';

/**
 * Leads from the form through payment to the ticket. The form's values outlive an expired hold.
 *
 * @param {{options: import('../../../services/api/generated/schema').RegistrationOptions}} props
 */
export default function RegistrationFlow({
  options,
  unpaidOrder,
  hasTicket,
  initialTicketTypeId,
  opensPayment,
  onRefresh,
}) {
  const navigation = useNavigation();
  const {notifications} = useServices();
  const [order, setOrder] = useOrder(unpaidOrder);
  const [isPaymentOpen, setIsPaymentOpen] = useState(false);
  const {formik, ...formProps} = useRegistrationForm({
    ticketTypes: options.ticketTypes,
    initialTicketTypeId,
    hasTicket,
    onCreated(registration) {
      setOrder(registration);
      setIsPaymentOpen(isUnpaid(registration));
    },
  });

  // The order can arrive after a stale copy of My tickets.
  const resumesPayment = opensPayment && isUnpaid(order);
  const openPaymentSheet = useEffectEvent(() => setIsPaymentOpen(!order.isPaymentPending));
  useEffect(() => {
    if (resumesPayment) {
      openPaymentSheet();
    }
  }, [resumesPayment]);

  // iOS cannot remove a screen while it presents a modal, so this waits for the sheet's dismissal.
  const canShowTicket = isConfirmed(order) && !isPaymentOpen;
  useEffect(() => {
    if (canShowTicket) {
      notifications.requestPermission();
      navigation.popTo('Ticket', {eventId: options.event.id});
    }
  }, [canShowTicket, navigation, notifications, options.event.id]);

  function renderStep() {
    if (order && order.status !== 'cancelled' && order.totalCents > 0) {
      return (
        <UnpaidOrder
          order={order}
          onPay={() => setIsPaymentOpen(true)}
          onCancelled={() => setOrder(null)}
        />
      );
    }
    if (options.restriction || !formProps.ticketType) {
      return <RegistrationClosed restriction={options.restriction} />;
    }
    return (
      <FormikProvider value={formik}>
        <RegistrationForm
          options={options}
          hasTicket={hasTicket}
          hasHoldEnded={order?.status === 'cancelled'}
          onRefresh={onRefresh}
          {...formProps}
        />
      </FormikProvider>
    );
  }

  return (
    <>
      {renderStep()}
      {order && (
        <OrderPaymentSheet
          isVisible={isPaymentOpen && isUnpaid(order)}
          order={order}
          acceptsInvoice={options.acceptsInvoice}
          onOrderChange={setOrder}
          onClose={() => setIsPaymentOpen(false)}
          onDismiss={() => setIsPaymentOpen(false)}
        />
      )}
    </>
  );
}
