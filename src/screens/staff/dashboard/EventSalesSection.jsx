import {useNavigation} from '@react-navigation/native';

import DateBadge from '../../../components/chips/DateBadge';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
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
          <ListRow
            key={event.id}
            leading={<DateBadge instant={event.startsAt} timeZone={event.timezone} />}
            title={event.title}
            onPress={() => navigation.navigate('StaffEvent', {eventId: event.id})}>
            <SalesProgress event={event} />
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}
