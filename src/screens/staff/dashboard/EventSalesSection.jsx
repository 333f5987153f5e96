import {useNavigation} from '@react-navigation/native';

import Section from '../../../components/layout/Section';
import EventRow from '../../../components/lists/EventRow';
import RowGroup from '../../../components/lists/RowGroup';
import SalesProgress from './SalesProgress';

/** @param {{events: import('../../../services/api/generated/schema').EventSales[]}} props */
export default function EventSalesSection({events}) {
  const navigation = useNavigation();

  return (
    <Section
      title="Sales and check-ins"
      action={{label: 'See all', onPress: () => navigation.navigate('StaffEvents')}}>
      <RowGroup>
        {events.map(event => (
          <EventRow
            key={event.id}
            event={event}
            onPress={() => navigation.navigate('StaffEvent', {eventId: event.id})}>
            <SalesProgress event={event} />
          </EventRow>
        ))}
      </RowGroup>
    </Section>
  );
}
