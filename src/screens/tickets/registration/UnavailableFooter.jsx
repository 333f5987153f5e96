import {useNavigation} from '@react-navigation/native';

import Button from '../../../components/buttons/Button';
import Banner from '../../../components/feedback/Banner';
import {formatEventInstant} from '../eventTimes';
import {hasOpenWaitlist} from './ticketTypes';
import WaitlistFooter from './WaitlistFooter';

/** Says why `ticketType` cannot be bought, and offers the next step. */
export default function UnavailableFooter({ticketType, event}) {
  const navigation = useNavigation();

  switch (ticketType.restriction) {
    case 'members_only':
      return (
        <>
          <Banner message="This ticket needs a current membership." />
          <Button label="Join or renew" onPress={() => navigation.navigate('Membership')} />
        </>
      );
    case 'already_registered':
      return (
        <>
          <Banner message="Free tickets are limited to one per person." />
          <Button
            label="Show ticket"
            onPress={() => navigation.popTo('Ticket', {eventId: event.id})}
          />
        </>
      );
    case 'sales_not_started':
      return (
        <Banner message={`On sale from ${formatEventInstant(ticketType.salesStartAt, event)}.`} />
      );
    case 'sales_ended':
      return <Banner message="This ticket is no longer on sale." />;
    default:
      return hasOpenWaitlist(ticketType, event) ? (
        <WaitlistFooter ticketType={ticketType} />
      ) : (
        <Banner title="Sold out." message="The waitlist closed when the event started." />
      );
  }
}
