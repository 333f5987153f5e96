import {useNavigation} from '@react-navigation/native';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import Button from '../../components/buttons/Button';
import {formatCount} from '../../utils/text';
import FeaturedEventCard from './FeaturedEventCard';

/** @param {{event: import('../../services/api/generated/schema').RecentEvent}} props */
export default function RecentEventCard({event}) {
  const navigation = useNavigation();

  return (
    <FeaturedEventCard
      event={event}
      overline="Keep in touch"
      subtitle={`You met ${formatCount(event.contactCount, 'person', 'people')}`}>
      <Button
        size="compact"
        variant="secondary"
        icon={UserGroupIcon}
        label="Add notes and follow-ups"
        onPress={() => navigation.navigate('EventContacts', {eventId: event.id})}
      />
    </FeaturedEventCard>
  );
}
