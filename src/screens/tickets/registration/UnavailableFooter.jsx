import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';

import Button from '../../../components/buttons/Button';
import Banner from '../../../components/feedback/Banner';
import FormError from '../../../components/form/FormError';
import {formatEventInstant} from '../../../utils/events';

function describeRestriction({restriction, salesStartAt}, event, hasTicket) {
  switch (restriction) {
    case 'members_only':
      return 'This ticket needs a current membership.';
    case 'already_registered':
      return hasTicket
        ? 'Free tickets are limited to one per person.'
        : 'Free tickets are limited to one per person, and you transferred yours.';
    case 'sales_not_started':
      return `On sale from ${formatEventInstant(salesStartAt, event)}.`;
    case 'sales_ended':
      return 'This ticket is no longer on sale.';
    default:
      return 'Sold out. The waitlist closed when the event started.';
  }
}

/** Says why `ticketType` cannot be bought, and offers the next step. */
export default function UnavailableFooter({ticketType, event, hasTicket}) {
  const navigation = useNavigation();
  const wasRefused = Boolean(useFormikContext().status);
  const {restriction} = ticketType;

  return (
    <>
      {wasRefused ? (
        <FormError />
      ) : (
        <Banner message={describeRestriction(ticketType, event, hasTicket)} />
      )}
      {restriction === 'members_only' && (
        <Button label="Join or renew" onPress={() => navigation.navigate('Membership')} />
      )}
      {restriction === 'already_registered' && hasTicket && (
        <Button
          label="Show ticket"
          onPress={() => navigation.popTo('Ticket', {eventId: event.id})}
        />
      )}
    </>
  );
}
