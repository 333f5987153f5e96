import {useEffect, useState} from 'react';

import {useGetRegistrationQuery} from '../../../services/api';
import {SECOND_MS} from '../../../utils/dates';

const POLLING_INTERVAL_MS = 5 * SECOND_MS;

export function isUnpaid(order) {
  return ['pending_payment', 'invoiced'].includes(order?.status);
}

export function isConfirmed(order) {
  return ['confirmed', 'checked_in'].includes(order?.status);
}

/**
 * Returns `[order, setOrder]` for the registration that this screen created or resumed. An unpaid
 * order is polled, because expiry, staff and a payment whose response was lost all change it.
 */
export function useOrder(resumedOrder) {
  const [order, setOrder] = useState(resumedOrder);
  const {currentData: polledOrder} = useGetRegistrationQuery(
    {registrationId: order?.id},
    {skip: !isUnpaid(order), pollingInterval: POLLING_INTERVAL_MS, skipPollingIfUnfocused: true},
  );

  useEffect(() => {
    if (resumedOrder) {
      setOrder(currentOrder =>
        currentOrder?.id === resumedOrder.id ? currentOrder : resumedOrder,
      );
    }
  }, [resumedOrder]);

  useEffect(() => {
    if (polledOrder) {
      setOrder(polledOrder);
    }
  }, [polledOrder]);

  return [order, setOrder];
}
