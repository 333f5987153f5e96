import {useNavigation} from '@react-navigation/native';
import PlusCircleIcon from 'react-native-heroicons/outline/PlusCircleIcon';

import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {formatMonthDay} from '../../../utils/dates';
import {formatPrice} from '../../../utils/money';
import {joinWithDot} from '../../../utils/text';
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
          <ListRow
            key={ticketType.id}
            title={ticketType.name}
            subtitle={joinWithDot(
              describeSales({soldCount: ticketType.sold, capacity: ticketType.capacity}).label,
              ticketType.memberOnly && 'Members only',
              describeSalePeriod(ticketType, event.timezone),
            )}
            value={formatPrice(ticketType.priceCents, ticketType.currency)}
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
