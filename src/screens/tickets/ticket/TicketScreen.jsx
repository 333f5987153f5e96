import {useState} from 'react';
import ChatBubbleLeftRightIcon from 'react-native-heroicons/outline/ChatBubbleLeftRightIcon';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';

import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import EmptyState from '../../../components/feedback/EmptyState';
import QueryBoundary from '../../../components/feedback/QueryBoundary';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import CardSkeleton from '../../../components/skeletons/CardSkeleton';
import {isInaccessible} from '../../../utils/errors';
import TicketMenu from './TicketMenu';
import TicketPager from './TicketPager';
import {useEventTickets} from './useEventTickets';

export default function TicketScreen({navigation, route}) {
  const {eventId} = route.params;
  const ticketsQuery = useEventTickets(eventId);
  const [pageIndex, setPageIndex] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (isInaccessible(ticketsQuery.error)) {
    return (
      <Screen title="Ticket">
        {ticketsQuery.isFetching ? (
          <CardSkeleton cardCount={1} />
        ) : (
          <EmptyState
            icon={TicketIcon}
            title="No ticket for this event"
            message="A ticket that was cancelled or transferred no longer shows here."
            action={{
              label: 'View event',
              onPress: () => navigation.popTo('EventDetail', {eventId}),
            }}
          />
        )}
      </Screen>
    );
  }

  const eventTickets = ticketsQuery.currentData;
  const ticketCount = eventTickets?.tickets.length ?? 1;
  const ticketIndex = Math.min(pageIndex, ticketCount - 1);
  return (
    <Screen
      title={ticketCount > 1 ? `Ticket ${ticketIndex + 1} of ${ticketCount}` : 'Ticket'}
      background={eventTickets && 'header'}
      offlineMessage={eventTickets && 'This ticket still works at the door'}
      headerRight={
        eventTickets && (
          <IconButton
            icon={EllipsisHorizontalIcon}
            label="Ticket options"
            onPress={() => setIsMenuOpen(true)}
          />
        )
      }>
      <QueryBoundary query={ticketsQuery} skeleton={<CardSkeleton cardCount={1} />}>
        {({event, tickets, paymentIds}) => (
          <>
            <ScrollContent onRefresh={ticketsQuery.refetch}>
              <TicketPager
                event={event}
                tickets={tickets}
                index={ticketIndex}
                onIndexChange={setPageIndex}
              />
              {/* A footer would cover part of the QR code in a short window. */}
              {tickets.some(ticket => ticket.isHolder) && (
                <Button
                  label="Join event room"
                  icon={ChatBubbleLeftRightIcon}
                  variant="accent"
                  onPress={() => navigation.navigate('Conversation', {eventId})}
                />
              )}
            </ScrollContent>
            <TicketMenu
              isVisible={isMenuOpen}
              event={event}
              ticket={tickets[ticketIndex]}
              paymentId={paymentIds[tickets[ticketIndex].registrationId]}
              onClose={() => setIsMenuOpen(false)}
            />
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
