import ClockIcon from 'react-native-heroicons/outline/ClockIcon';

import {useCurrentTime} from '../../hooks/useCurrentTime';
import {formatCalendarDate, formatCountdown, SECOND_MS} from '../../utils/dates';
import Chip from '../chips/Chip';

function describeHold({invoice, isPaymentPending, holdExpiresAt, quantity}, currentTime) {
  if (isPaymentPending) {
    return 'Confirming payment';
  }
  if (invoice) {
    return `Due ${formatCalendarDate(invoice.dueDate)}`;
  }
  const remainingMs = Date.parse(holdExpiresAt) - currentTime;
  return remainingMs > 0
    ? `${quantity === 1 ? 'Seat' : 'Seats'} held for ${formatCountdown(remainingMs)}`
    : 'Hold ended';
}

/** @param {{registration: import('../../services/api/generated/schema').RegistrationDetail}} props */
export default function HoldCountdown({registration}) {
  const currentTime = useCurrentTime(SECOND_MS);

  return <Chip label={describeHold(registration, currentTime)} icon={ClockIcon} tone="warning" />;
}
