import {useState} from 'react';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';

import Button from '../../../components/buttons/Button';
import IconButton from '../../../components/buttons/IconButton';
import QueryBoundary from '../../../components/feedback/QueryBoundary';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import CardSkeleton from '../../../components/skeletons/CardSkeleton';
import {useGetStaffEventQuery} from '../../../services/api';
import AttendanceSection from './AttendanceSection';
import EventFigureTiles from './EventFigureTiles';
import EventSheets from './EventSheets';
import EventSummaryCard from './EventSummaryCard';
import ProgramSection from './ProgramSection';
import TicketTypeSection from './TicketTypeSection';

export default function StaffEventScreen({route}) {
  const {eventId} = route.params;
  const eventQuery = useGetStaffEventQuery({eventId});
  const [sheetName, setSheetName] = useState(null);
  const event = eventQuery.currentData;
  const isDraft = event && !event.published && !event.cancelledAt;

  return (
    <Screen
      title="Manage event"
      headerRight={
        event && (
          <IconButton
            icon={EllipsisHorizontalIcon}
            label="More actions"
            onPress={() => setSheetName('menu')}
          />
        )
      }
      footer={isDraft && <Button label="Publish event" onPress={() => setSheetName('publish')} />}>
      <QueryBoundary query={eventQuery} skeleton={<CardSkeleton cardCount={2} />}>
        {() => (
          <ScrollContent onRefresh={eventQuery.refetch}>
            <EventSummaryCard event={event} />
            {!isDraft && <EventFigureTiles event={event} />}
            {!isDraft && <AttendanceSection event={event} />}
            <TicketTypeSection event={event} />
            <ProgramSection event={event} />
            {isDraft && event.hasRegistrations && <AttendanceSection event={event} />}
          </ScrollContent>
        )}
      </QueryBoundary>
      {event && <EventSheets event={event} sheetName={sheetName} onSheetChange={setSheetName} />}
    </Screen>
  );
}
