import {useNavigation} from '@react-navigation/native';

import PersonRow from '../../../components/lists/PersonRow';
import SpeakerAvatar from '../files/SpeakerAvatar';

/** @param {{speaker: import('../../../services/api/generated/schema').SpeakerDetail}} props */
export default function SpeakerRow({eventId, speaker}) {
  const navigation = useNavigation();

  return (
    <PersonRow
      person={speaker}
      leading={<SpeakerAvatar eventId={eventId} speaker={speaker} size={46} />}
      chevron
      onPress={() => navigation.push('SpeakerDetail', {eventId, speakerId: speaker.id})}
    />
  );
}
