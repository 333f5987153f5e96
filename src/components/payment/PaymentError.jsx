import {getErrorMessage, TIMEOUT_ERROR} from '../../utils/errors';
import Banner from '../feedback/Banner';

const BANNERS_BY_ERROR_CODE = {
  payment_declined: {
    tone: 'danger',
    title: 'Your card was declined.',
    message: 'You weren’t charged. Try another card.',
  },
  payment_pending: {tone: 'warning'},
  payment_in_progress: {tone: 'warning'},
  [TIMEOUT_ERROR.code]: {
    tone: 'warning',
    message: 'This is taking too long. Try again: you won’t be charged twice.',
  },
};

export default function PaymentError({error}) {
  return (
    <Banner tone="danger" message={getErrorMessage(error)} {...BANNERS_BY_ERROR_CODE[error.code]} />
  );
}
