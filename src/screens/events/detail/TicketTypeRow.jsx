import {useNavigation} from '@react-navigation/native';

import Chip from '../../../components/chips/Chip';
import ListRow from '../../../components/lists/ListRow';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {formatMonthDay, MINUTE_MS} from '../../../utils/dates';
import {formatPrice} from '../../../utils/money';
import {formatNumber, joinWithDot} from '../../../utils/text';
import {getSaleStatus} from './saleStatus';

function getUnavailableChip(ticketType, saleStatus, timeZone) {
  if (saleStatus === 'closed') {
    return {label: 'Sales ended'};
  }
  if (saleStatus === 'scheduled') {
    return {label: `Opens ${formatMonthDay(ticketType.salesStartAt, timeZone)}`};
  }
  return ticketType.remainingCount === 0 ? {label: 'Sold out', tone: 'danger'} : null;
}

/** Opens Registration with this ticket type, or its waitlist when it is sold out. */
export default function TicketTypeRow({event, ticketType}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const saleStatus = getSaleStatus(event, ticketType, useCurrentTime(MINUTE_MS));

  const price = formatPrice(ticketType.priceCents, ticketType.currency);
  const restriction = ticketType.memberOnly && 'Members only';
  const availability = `${formatNumber(ticketType.remainingCount)} left`;
  const unavailableChip = getUnavailableChip(ticketType, saleStatus, event.timezone);
  const rowProps = unavailableChip
    ? {subtitle: joinWithDot(price, restriction), trailing: <Chip {...unavailableChip} />}
    : {subtitle: joinWithDot(restriction, availability), value: price};

  function openRegistration() {
    navigation.navigate('Registration', {eventId: event.id, ticketTypeId: ticketType.id});
  }

  return (
    <ListRow
      title={ticketType.name}
      chevron={false}
      onPress={event.published && saleStatus === 'open' && isOnline ? openRegistration : undefined}
      {...rowProps}
    />
  );
}
