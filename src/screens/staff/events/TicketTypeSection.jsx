import {useNavigation} from '@react-navigation/native';
import PlusCircleIcon from 'react-native-heroicons/outline/PlusCircleIcon';

import Chip from '../../../components/chips/Chip';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {formatMonthDay} from '../../../utils/dates';
import {formatPrice} from '../../../utils/money';
import {formatNumber, joinWithDot} from '../../../utils/text';
import {describeSales} from '../common/eventFigures';

function describeSalePeriod({salesStartAt, salesEndAt}, timeZone) {
  if (Date.parse(salesStartAt) > Date.now()) {
    return `From ${formatMonthDay(salesStartAt, timeZone)}`;
  }
  if (Date.parse(salesEndAt) <= Date.now()) {
    return 'Sales ended';
  }
  return salesEndAt && `Until ${formatMonthDay(salesEndAt, timeZone)}`;
}

/** @param {{event: import('../../../services/api/generated/schema').StaffEventDetail}} props */
export default function TicketTypeSection({event}) {
  const navigation = useNavigation();
  const isEditable = !event.cancelledAt;

  function openForm(ticketTypeId) {
    navigation.navigate('TicketTypeForm', {eventId: event.id, ticketTypeId});
  }

  return (
    <Section title="Tickets">
      <RowGroup>
        {event.ticketTypes.map(ticketType => (
          <TicketTypeRow
            key={ticketType.id}
            ticketType={ticketType}
            timeZone={event.timezone}
            onPress={isEditable ? () => openForm(ticketType.id) : undefined}
          />
        ))}
        {isEditable && (
          <ListRow
            icon={PlusCircleIcon}
            title="Add a ticket type"
            chevron={false}
            onPress={() => openForm()}
          />
        )}
      </RowGroup>
    </Section>
  );
}

/** @param {{ticketType: import('../../../services/api/generated/schema').TicketTypeSales}} props */
function TicketTypeRow({ticketType, timeZone, onPress}) {
  const {name, priceCents, currency, sold, capacity, memberOnly, waitlistCount} = ticketType;

  return (
    <ListRow
      title={name}
      subtitle={joinWithDot(
        describeSales({soldCount: sold, capacity}).label,
        memberOnly && 'Members only',
        describeSalePeriod(ticketType, timeZone),
      )}
      value={formatPrice(priceCents, currency)}
      onPress={onPress}>
      {waitlistCount > 0 && (
        <Chip tone="warning" label={`${formatNumber(waitlistCount)} on the waitlist`} />
      )}
    </ListRow>
  );
}
