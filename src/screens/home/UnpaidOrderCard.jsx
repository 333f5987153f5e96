import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import HoldCountdown from '../../components/payment/HoldCountdown';
import {useIsOnline} from '../../hooks/useIsOnline';
import {formatMoney} from '../../utils/money';
import {joinWithDot} from '../../utils/text';
import FeaturedEventCard from './FeaturedEventCard';

/** @param {{order: import('../../services/api/generated/schema').RegistrationDetail}} props */
export default function UnpaidOrderCard({order}) {
  const {event, invoice, isPaymentPending, quantity, ticketTypeName} = order;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const opensPayment = !invoice && !isPaymentPending;
  const buttonProps = opensPayment
    ? {label: 'Resume payment', variant: 'accent', disabled: !isOnline}
    : {label: invoice ? 'View invoice' : 'View order', variant: 'secondary'};

  return (
    <FeaturedEventCard
      event={event}
      overline={invoice ? 'Open invoice' : 'Your order'}
      chip={<HoldCountdown registration={order} />}
      subtitle={joinWithDot(
        `${quantity} × ${ticketTypeName}`,
        formatMoney(order.totalCents, order.currency),
      )}>
      <Button
        size="compact"
        onPress={() => navigation.navigate('Registration', {eventId: event.id, opensPayment})}
        {...buttonProps}
      />
    </FeaturedEventCard>
  );
}
