import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import QueueListIcon from 'react-native-heroicons/outline/QueueListIcon';

import Banner from '../../../components/feedback/Banner';
import DiscardEditsGuard from '../../../components/form/DiscardEditsGuard';
import FormSwitch from '../../../components/form/FormSwitch';
import Stepper from '../../../components/inputs/Stepper';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import Section from '../../../components/layout/Section';
import EventRow from '../../../components/lists/EventRow';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {isFuture} from '../../../utils/dates';
import {formatEventInstant} from '../../../utils/events';
import AttendeeFields from './AttendeeFields';
import LeaveWaitlistButton from './LeaveWaitlistButton';
import RegistrationFooter from './RegistrationFooter';
import TicketTypeCard from './TicketTypeCard';
import {getMaxQuantity, hasOpenWaitlist, isAvailable} from './ticketTypes';
import UnavailableFooter from './UnavailableFooter';
import WaitlistFooter from './WaitlistFooter';

function describeRefundPolicy({refundDeadline, event}) {
  return isFuture(refundDeadline)
    ? `Cancel for a full refund until ${formatEventInstant(refundDeadline, event)}.`
    : 'These tickets can’t be cancelled for a refund in the app.';
}

export default function RegistrationForm({
  options,
  ticketType,
  hasTicket,
  hasHoldEnded,
  onTicketTypeChange,
  onQuantityChange,
  onRefresh,
}) {
  const navigation = useNavigation();
  const quantity = useFormikContext().values.attendees.length;
  const isPaid = ticketType.priceCents > 0;
  const offerExpiresAt = ticketType.waitlistEntry?.offerExpiresAt;
  const hasWaitlist = hasOpenWaitlist(ticketType, options.event);

  function renderFooter() {
    if (isAvailable(ticketType)) {
      return <RegistrationFooter ticketType={ticketType} acceptsInvoice={options.acceptsInvoice} />;
    }
    if (hasWaitlist) {
      return <WaitlistFooter ticketType={ticketType} />;
    }
    return (
      <UnavailableFooter ticketType={ticketType} event={options.event} hasTicket={hasTicket} />
    );
  }

  return (
    <Screen title="Register" offlineMessage="Reconnect to register" footer={renderFooter()}>
      <ScrollContent onRefresh={onRefresh}>
        <RowGroup>
          <EventRow event={options.event} />
        </RowGroup>
        {hasTicket && ticketType.restriction !== 'already_registered' && (
          <Banner
            tone="success"
            title="You already have a ticket."
            action={{
              label: 'Show ticket',
              onPress: () => navigation.popTo('Ticket', {eventId: options.event.id}),
            }}
          />
        )}
        {hasHoldEnded && (
          <Banner
            tone="warning"
            title="Your hold ended."
            message="The seats were released, and you weren’t charged."
          />
        )}
        {offerExpiresAt && (
          <Banner
            tone="success"
            title="A seat opened up."
            message={`It’s held for you until ${formatEventInstant(offerExpiresAt, options.event)}.`}
          />
        )}
        <Section title="Ticket">
          {options.ticketTypes.map(option => (
            <TicketTypeCard
              key={option.id}
              ticketType={option}
              isSelected={option.id === ticketType.id}
              onPress={() => onTicketTypeChange(option)}
            />
          ))}
        </Section>
        {hasWaitlist && (
          <RowGroup>
            <ListRow
              icon={QueueListIcon}
              title="How the waitlist works"
              subtitle="When a seat opens up, we tell the first in line and hold it for up to 24 hours."
            />
          </RowGroup>
        )}
        {isAvailable(ticketType) && (
          <>
            {isPaid && (
              <RowGroup>
                <ListRow
                  title="Quantity"
                  subtitle={
                    quantity >= ticketType.remainingCount &&
                    `Only ${ticketType.remainingCount} left`
                  }
                  accessory={
                    <Stepper
                      value={quantity}
                      max={getMaxQuantity(ticketType)}
                      onChange={onQuantityChange}
                    />
                  }
                />
              </RowGroup>
            )}
            <AttendeeFields hasEmailFields={isPaid} hasTicket={hasTicket} />
            {!hasTicket && (
              <RowGroup>
                <FormSwitch
                  name="isListed"
                  title="Show me in the attendee list"
                  subtitle="Others who are going can find you and connect."
                />
              </RowGroup>
            )}
            {isPaid && <Banner message={describeRefundPolicy(options)} />}
          </>
        )}
        {offerExpiresAt && (
          <LeaveWaitlistButton
            label="Pass the seat on"
            variant="surface"
            ticketTypeId={ticketType.id}
          />
        )}
      </ScrollContent>
      <DiscardEditsGuard />
    </Screen>
  );
}
