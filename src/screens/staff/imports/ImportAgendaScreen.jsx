import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import CalendarDaysIcon from 'react-native-heroicons/outline/CalendarDaysIcon';
import TableCellsIcon from 'react-native-heroicons/outline/TableCellsIcon';

import ImportScreen from './ImportScreen';

const INTRODUCTION = {
  icon: CalendarDaysIcon,
  title: 'Add the whole program at once',
  message: 'Use the schedule.json from pretalx or frab, or your own spreadsheet.',
  formats: 'JSON, CSV, XLSX or XLS',
  facts: [
    {
      icon: TableCellsIcon,
      title: 'One row for each session',
      subtitle: 'Title, date, start and end in the event’s time zone, plus room and speakers.',
    },
    {
      icon: ArrowPathIcon,
      title: 'Safe to repeat',
      subtitle: 'A revised file updates sessions in place and keeps their presentations.',
    },
  ],
};

export default function ImportAgendaScreen({route}) {
  return (
    <ImportScreen
      title="Import agenda"
      noun="session"
      url={`/staff/events/${route.params.eventId}/agenda-imports`}
      cacheTag="events"
      documentKind="agenda"
      introduction={INTRODUCTION}
      resultMessage="If the program changes, import the revised file to update these sessions."
    />
  );
}
