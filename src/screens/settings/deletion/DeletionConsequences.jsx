import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import CreditCardIcon from 'react-native-heroicons/outline/CreditCardIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';
import UserIcon from 'react-native-heroicons/outline/UserIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {formatMoney} from '../../../utils/money';
import {formatCount} from '../../../utils/text';

/** @param {import('../../../services/api/generated/schema').CancelledSeat} seat */
function describeCancellation({paidCents, currency, isRefunded}) {
  if (paidCents === 0) {
    return 'Your seat is cancelled.';
  }
  const amount = formatMoney(paidCents, currency);
  return `Your seat is cancelled, and ${amount} ${isRefunded ? 'is' : 'is not'} refunded.`;
}

/** @param {{preview: import('../../../services/api/generated/schema').DeletionPreview}} props */
export default function DeletionConsequences({preview}) {
  const {membershipTier, cancelledSeats, waitlistEntryCount} = preview;

  return (
    <>
      <Section title="What you lose">
        <RowGroup>
          <ListRow
            icon={UserIcon}
            tone="warning"
            title="Profile and contacts"
            subtitle="Including your photo, card and notes."
          />
          {Boolean(membershipTier) && (
            <ListRow
              icon={IdentificationIcon}
              tone="warning"
              title={`${membershipTier} membership`}
              subtitle="It ends now. Dues aren’t refunded."
            />
          )}
          {cancelledSeats.map(seat => (
            <ListRow
              key={seat.ticketId}
              icon={TicketIcon}
              tone="warning"
              title={seat.eventTitle}
              subtitle={describeCancellation(seat)}
            />
          ))}
          {waitlistEntryCount > 0 && (
            <ListRow
              icon={ClockIcon}
              tone="warning"
              title={formatCount(waitlistEntryCount, 'waitlist place')}
              subtitle="The next person moves up."
            />
          )}
        </RowGroup>
      </Section>
      <Section title="What stays">
        <RowGroup>
          <ListRow
            icon={UsersIcon}
            title="What belongs to others"
            subtitle="Guests keep their tickets, and people keep their own notes about you."
          />
          <ListRow
            icon={CreditCardIcon}
            title="Payment records"
            subtitle="Kept for accounting, without your name."
          />
          <ListRow
            icon={ChatBubbleLeftRightIcon}
            title="Messages you sent"
            subtitle="Shown as from “Deleted user”, unless you delete them too."
          />
        </RowGroup>
      </Section>
    </>
  );
}
