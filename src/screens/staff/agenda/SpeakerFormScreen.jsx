import {useNavigation} from '@react-navigation/native';
import {object} from 'yup';

import {showToast} from '../../../components/feedback/toast';
import FormScreen from '../../../components/form/FormScreen';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/layout/Card';
import {
  useCreateSpeakerMutation,
  useDeleteSpeakerMutation,
  useGetStaffSpeakerQuery,
  useUpdateSpeakerMutation,
} from '../../../services/api';
import {createTextSchema} from '../../../utils/forms';
import {createFormValues} from '../common/createFormValues';
import DeleteButton from '../common/DeleteButton';
import FormBoundary, {FORM_QUERY_OPTIONS} from '../common/FormBoundary';
import FormImageField from '../common/FormImageField';

const EMPTY_SPEAKER = {name: '', title: '', company: '', bio: '', photoImageId: null};

const speakerSchema = object({
  name: createTextSchema(100).required('Enter the speaker’s name.'),
  title: createTextSchema(200),
  company: createTextSchema(200),
  bio: createTextSchema(10000),
});

export default function SpeakerFormScreen({route}) {
  const {eventId, speakerId, isForSession} = route.params;
  const speakerQuery = useGetStaffSpeakerQuery(
    {speakerId},
    {...FORM_QUERY_OPTIONS, skip: !speakerId},
  );

  if (!speakerId) {
    return <SpeakerForm title="New speaker" eventId={eventId} isForSession={isForSession} />;
  }
  return (
    <FormBoundary title="Edit speaker" query={speakerQuery}>
      {speaker => <SpeakerForm title="Edit speaker" eventId={eventId} speaker={speaker} />}
    </FormBoundary>
  );
}

function SpeakerForm({title, eventId, speaker, isForSession}) {
  const navigation = useNavigation();
  const [createSpeaker] = useCreateSpeakerMutation();
  const [updateSpeaker] = useUpdateSpeakerMutation();
  const [deleteSpeaker] = useDeleteSpeakerMutation();
  const speakerId = speaker?.id;

  async function saveSpeaker(speakerInput) {
    const sendRequest = speaker ? updateSpeaker : createSpeaker;
    const {id} = await sendRequest({eventId, speakerId, speakerInput}).unwrap();
    showToast({message: 'Speaker saved'});
    if (isForSession) {
      navigation.popTo('SessionForm', {createdSpeakerId: id}, {merge: true});
    } else {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={title}
      headerRight={
        speaker && (
          <DeleteButton
            noun="speaker"
            name={`${speaker.name}’s profile`}
            message="They’re removed from this event and from their sessions."
            onDelete={() => deleteSpeaker({speakerId}).unwrap()}
          />
        )
      }
      submitLabel="Save speaker"
      initialValues={createFormValues(EMPTY_SPEAKER, speaker)}
      validationSchema={speakerSchema}
      onSubmit={saveSpeaker}>
      <Card>
        <FormImageField name="photoImageId" noun="photo" shape="circle" />
        <FormTextField
          name="name"
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          nextName="title"
        />
        <FormTextField name="title" label="Job title" autoCapitalize="words" nextName="company" />
        <FormTextField name="company" label="Company" autoCapitalize="words" nextName="bio" />
        <FormTextField name="bio" label="Biography" multiline />
      </Card>
    </FormScreen>
  );
}
