import {useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import PlusCircleIcon from 'react-native-heroicons/outline/PlusCircleIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';

import IconButton from '../../../components/buttons/IconButton';
import {useFormField} from '../../../components/form/useFormField';
import Field from '../../../components/inputs/Field';
import OptionList from '../../../components/inputs/OptionList';
import Section from '../../../components/layout/Section';
import ListRow from '../../../components/lists/ListRow';
import PersonRow from '../../../components/lists/PersonRow';
import RowGroup from '../../../components/lists/RowGroup';
import BottomSheet from '../../../components/sheets/BottomSheet';
import {useGetAgendaQuery} from '../../../services/api';

/** Edits the ordered list `speakerIds`, and appends the speaker that SpeakerForm just created. */
export default function SessionSpeakersField({eventId}) {
  const navigation = useNavigation();
  const {value: speakerIds, error, onChange} = useFormField('speakerIds');
  const speakers = useGetAgendaQuery({eventId}).data?.speakers ?? [];
  const [isChoosing, setIsChoosing] = useState(false);
  const {createdSpeakerId} = useRoute().params;

  useEffect(() => {
    if (createdSpeakerId) {
      navigation.setParams({createdSpeakerId: undefined});
      onChange([...new Set([...speakerIds, createdSpeakerId])]);
    }
  }, [createdSpeakerId, navigation, onChange, speakerIds]);

  const selectedSpeakers = speakerIds.flatMap(id => speakers.filter(speaker => speaker.id === id));
  const options = speakers
    .filter(speaker => !speakerIds.includes(speaker.id))
    .map(speaker => ({value: speaker.id, label: speaker.name, description: speaker.company}));

  function addSpeaker(speakerId) {
    setIsChoosing(false);
    onChange([...speakerIds, speakerId]);
  }

  function removeSpeaker(speakerId) {
    onChange(speakerIds.filter(id => id !== speakerId));
  }

  return (
    <Section title="Speakers">
      <Field error={error}>
        <RowGroup>
          {selectedSpeakers.map(speaker => (
            <PersonRow
              key={speaker.id}
              person={speaker}
              accessory={
                <IconButton
                  icon={XMarkIcon}
                  label={`Remove ${speaker.name}`}
                  variant="plain"
                  onPress={() => removeSpeaker(speaker.id)}
                />
              }
            />
          ))}
          {options.length > 0 && (
            <ListRow
              icon={PlusCircleIcon}
              title="Choose a speaker"
              onPress={() => setIsChoosing(true)}
            />
          )}
          <ListRow
            icon={UserPlusIcon}
            title="New speaker"
            onPress={() => navigation.navigate('SpeakerForm', {eventId, isForSession: true})}
          />
        </RowGroup>
      </Field>
      <BottomSheet
        isVisible={isChoosing}
        title="Choose a speaker"
        isScrollable={false}
        onClose={() => setIsChoosing(false)}>
        <OptionList options={options} onSelect={addSpeaker} />
      </BottomSheet>
    </Section>
  );
}
