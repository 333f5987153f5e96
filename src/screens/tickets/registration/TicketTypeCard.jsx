import Chip from '../../../components/chips/Chip';
import RadioCard from '../../../components/inputs/RadioCard';
import {formatPrice} from '../../../utils/money';
import {formatNumber, joinWithDot} from '../../../utils/text';

const CHIPS_BY_RESTRICTION = {
  sales_not_started: {label: 'On sale soon'},
  sales_ended: {label: 'Sales ended'},
  members_only: {label: 'Members only'},
  already_registered: {label: 'Limit reached'},
};

function getStatusChip({restriction, remainingCount, waitlistEntry}) {
  if (restriction || remainingCount > 0) {
    return CHIPS_BY_RESTRICTION[restriction];
  }
  return waitlistEntry
    ? {label: 'On waitlist', tone: 'warning'}
    : {label: 'Sold out', tone: 'danger'};
}

/** @param {{ticketType: import('../../../services/api/generated/schema').TicketOption}} props */
export default function TicketTypeCard({ticketType, ...cardProps}) {
  const {name, memberOnly, remainingCount} = ticketType;
  const price = formatPrice(ticketType.priceCents, ticketType.currency);
  const statusChip = getStatusChip(ticketType);

  if (statusChip) {
    return (
      <RadioCard title={name} subtitle={price} trailing={<Chip {...statusChip} />} {...cardProps} />
    );
  }
  return (
    <RadioCard
      title={name}
      subtitle={joinWithDot(memberOnly && 'Members only', `${formatNumber(remainingCount)} left`)}
      value={price}
      {...cardProps}
    />
  );
}
