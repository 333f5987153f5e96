import {useState} from 'react';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import EllipsisHorizontalIcon from 'react-native-heroicons/outline/EllipsisHorizontalIcon';
import MicrophoneIcon from 'react-native-heroicons/outline/MicrophoneIcon';
import QrCodeIcon from 'react-native-heroicons/outline/QrCodeIcon';
import TableCellsIcon from 'react-native-heroicons/outline/TableCellsIcon';
import UsersIcon from 'react-native-heroicons/outline/UsersIcon';

import Button from '../../../components/Button';
import CardSkeleton from '../../../components/CardSkeleton';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import QueryBoundary from '../../../components/QueryBoundary';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import Section from '../../../components/Section';
import {useGetStaffEventQuery} from '../../../services/api';
import {formatCount} from '../../../utils/text';
import {describeCheckIns} from '../shared/eventFigures';
import EventFigureTiles from './EventFigureTiles';
import EventSheets from './EventSheets';
import EventSummaryCard from './EventSummaryCard';
import TicketTypeSection from './TicketTypeSection';

export default function StaffEventScreen({navigation, route}) {
  const {eventId} = route.params;
  const eventQuery = useGetStaffEventQuery({eventId});
  const [sheetName, setSheetName] = useState(null);
  const event = eventQuery.currentData;
  const isDraft = event && !event.published && !event.cancelledAt;

  function openScreen(routeName) {
    navigation.navigate(routeName, {eventId});
  }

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
        {({ticketCount, sessionCount, speakerCount}) => (
          <ScrollContent onRefresh={eventQuery.refetch}>
            <EventSummaryCard event={event} />
            {!isDraft && <EventFigureTiles event={event} />}
            <TicketTypeSection event={event} />
            <Section title="Attendance">
              <RowGroup>
                <ListRow
                  icon={UsersIcon}
                  title="Attendees"
                  subtitle={formatCount(ticketCount, 'ticket holder')}
                  onPress={() => openScreen('StaffAttendees')}
                />
                <ListRow
                  icon={QrCodeIcon}
                  title="Check-in scanner"
                  subtitle={describeCheckIns(event).label}
                  onPress={() => openScreen('CheckinScanner')}
                />
              </RowGroup>
            </Section>
            <Section title="Program">
              <RowGroup>
                <ListRow
                  icon={ClockIcon}
                  title="Sessions and presentations"
                  subtitle={formatCount(sessionCount, 'session')}
                  onPress={() => openScreen('StaffSessions')}
                />
                <ListRow
                  icon={MicrophoneIcon}
                  title="Speakers"
                  subtitle={formatCount(speakerCount, 'speaker')}
                  onPress={() => openScreen('StaffSpeakers')}
                />
                <ListRow
                  icon={TableCellsIcon}
                  title="Import agenda"
                  subtitle="From a spreadsheet, pretalx or frab"
                  onPress={() => openScreen('ImportAgenda')}
                />
              </RowGroup>
            </Section>
          </ScrollContent>
        )}
      </QueryBoundary>
      {event && <EventSheets event={event} sheetName={sheetName} onSheetChange={setSheetName} />}
    </Screen>
  );
}
