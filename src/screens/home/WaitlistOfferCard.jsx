import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import {useIsOnline} from '../../hooks/useIsOnline';
import {formatEventInstant} from '../../utils/events';
import FeaturedEventCard from './FeaturedEventCard';

/** @param {{entry: import('../../services/api/generated/schema').WaitlistEntryDetail}} props */
export default function WaitlistOfferCard({entry: {event, ticketTypeId, offerExpiresAt}}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  return (
    <FeaturedEventCard
      event={event}
      overline="A seat opened up"
      subtitle={`Held for you until ${formatEventInstant(offerExpiresAt, event)}`}>
      <Button
        size="compact"
        variant="accent"
        label="Claim your seat"
        disabled={!isOnline}
        onPress={() => navigation.navigate('Registration', {eventId: event.id, ticketTypeId})}
      />
    </FeaturedEventCard>
  );
}
