import {useNavigation} from '@react-navigation/native';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import MicrophoneIcon from 'react-native-heroicons/outline/MicrophoneIcon';
import TableCellsIcon from 'react-native-heroicons/outline/TableCellsIcon';

import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import RowGroup from '../../../components/lists/RowGroup';
import {formatCount} from '../../../utils/text';

/** @param {{event: import('../../../services/api/generated/schema').StaffEventDetail}} props */
export default function ProgramSection({event}) {
  const navigation = useNavigation();
  const {id: eventId, sessionCount, speakerCount} = event;

  return (
    <Section title="Program">
      <RowGroup>
        <ListRow
          icon={ClockIcon}
          title="Sessions and presentations"
          subtitle={formatCount(sessionCount, 'session')}
          onPress={() => navigation.navigate('StaffSessions', {eventId})}
        />
        <ListRow
          icon={MicrophoneIcon}
          title="Speakers"
          subtitle={formatCount(speakerCount, 'speaker')}
          onPress={() => navigation.navigate('StaffSpeakers', {eventId})}
        />
        <ListRow
          icon={TableCellsIcon}
          title="Import agenda"
          subtitle="From a spreadsheet, pretalx or frab"
          onPress={() => navigation.navigate('ImportAgenda', {eventId})}
        />
      </RowGroup>
    </Section>
  );
}
