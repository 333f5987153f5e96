import {useNavigation} from '@react-navigation/native';
import {object} from 'yup';

import {showToast} from '../../../components/feedback/toast';
import FormScreen from '../../../components/form/FormScreen';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/layout/Card';
import {
  useCreateAgendaSessionMutation,
  useDeleteAgendaSessionMutation,
  useGetAgendaQuery,
  useUpdateAgendaSessionMutation,
} from '../../../services/api';
import {MINUTE_MS} from '../../../utils/dates';
import {createTextSchema} from '../../../utils/forms';
import {createFormValues} from '../common/createFormValues';
import DeleteButton from '../common/DeleteButton';
import FormBoundary, {FORM_QUERY_OPTIONS} from '../common/FormBoundary';
import FormTimeRange from '../common/FormTimeRange';
import {addMilliseconds, endTimeSchema, startTimeSchema} from '../common/times';
import SessionSpeakersField from './SessionSpeakersField';

const DEFAULT_DURATION_MS = 45 * MINUTE_MS;

const sessionSchema = object({
  title: createTextSchema(200).required('Enter the session’s title.'),
  description: createTextSchema(10000),
  startsAt: startTimeSchema,
  endsAt: endTimeSchema,
  room: createTextSchema(200),
});

/** A new session follows the last one, in the same room. */
function createEmptySession({event, sessions}) {
  const {endsAt: startsAt = event.startsAt, room = ''} = sessions.at(-1) ?? {};
  const endsAt = addMilliseconds(startsAt, DEFAULT_DURATION_MS);
  return {title: '', description: '', startsAt, endsAt, room, speakerIds: []};
}

export default function SessionFormScreen({route}) {
  const {eventId, sessionId} = route.params;
  const agendaQuery = useGetAgendaQuery({eventId}, FORM_QUERY_OPTIONS);
  const title = sessionId ? 'Edit session' : 'New session';

  return (
    <FormBoundary title={title} query={agendaQuery}>
      {agenda => (
        <SessionForm
          title={title}
          agenda={agenda}
          session={agenda.sessions.find(({id}) => id === sessionId)}
        />
      )}
    </FormBoundary>
  );
}

function SessionForm({title, agenda, session}) {
  const navigation = useNavigation();
  const [createSession] = useCreateAgendaSessionMutation();
  const [updateSession] = useUpdateAgendaSessionMutation();
  const [deleteSession] = useDeleteAgendaSessionMutation();
  const ids = {eventId: agenda.event.id, sessionId: session?.id};

  async function saveSession(sessionInput) {
    const sendRequest = session ? updateSession : createSession;
    await sendRequest({...ids, sessionInput}).unwrap();
    showToast({message: 'Session saved'});
    navigation.goBack();
  }

  return (
    <FormScreen
      title={title}
      headerRight={
        session && (
          <DeleteButton
            noun="session"
            name="this session"
            message="It leaves everyone’s agenda, and its presentations are removed for good."
            onDelete={() => deleteSession(ids).unwrap()}
          />
        )
      }
      submitLabel="Save session"
      initialValues={createFormValues(createEmptySession(agenda), session)}
      validationSchema={sessionSchema}
      onSubmit={saveSession}>
      <Card>
        <FormTextField name="title" label="Title" nextName="room" />
        <FormTextField name="room" label="Room" autoCapitalize="words" />
        <FormTimeRange timeZone={agenda.event.timezone} />
        <FormTextField name="description" label="Description" multiline />
      </Card>
      <SessionSpeakersField eventId={ids.eventId} />
    </FormScreen>
  );
}
