import MicrophoneIcon from 'react-native-heroicons/outline/MicrophoneIcon';

import PersonRow from '../../../components/lists/PersonRow';
import {matchesSearch} from '../../../utils/text';
import AgendaListScreen from './AgendaListScreen';

function selectSpeakers({speakers}, query) {
  return speakers.filter(speaker => matchesSearch(query, speaker.name, speaker.company));
}

export default function SpeakerListScreen({navigation, route}) {
  const {eventId} = route.params;

  function openForm(speakerId) {
    navigation.navigate('SpeakerForm', {eventId, speakerId});
  }

  return (
    <AgendaListScreen
      eventId={eventId}
      title="Speakers"
      createAction={{label: 'Add a speaker', onPress: () => openForm()}}
      emptyState={{
        icon: MicrophoneIcon,
        title: 'No speakers yet',
        message: 'Add each speaker once, then choose them in their sessions.',
      }}
      selectItems={selectSpeakers}
      renderItem={speaker => (
        <PersonRow person={speaker} chevron onPress={() => openForm(speaker.id)} />
      )}
    />
  );
}
