import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import BellAlertIcon from 'react-native-heroicons/outline/BellAlertIcon';

import Banner from '../../../components/feedback/Banner';
import {showToast} from '../../../components/feedback/toast';
import FormCheckbox from '../../../components/form/FormCheckbox';
import FormScreen from '../../../components/form/FormScreen';
import {
  useCreateEventMutation,
  useGetOrganizationQuery,
  useGetStaffEventQuery,
  useUpdateEventMutation,
} from '../../../services/api';
import {formatCount} from '../../../utils/text';
import {createFormValues} from '../common/createFormValues';
import FormBoundary, {FORM_QUERY_OPTIONS} from '../common/FormBoundary';
import EventFields from './EventFields';
import {EMPTY_EVENT, eventSchema, isSameInstant, notifiesTicketHolders} from './eventForm';

export default function EventFormScreen({route}) {
  const eventId = route.params?.eventId;

  return eventId ? <EditEventForm eventId={eventId} /> : <NewEventForm />;
}

function NewEventForm() {
  const navigation = useNavigation();
  const organizationQuery = useGetOrganizationQuery(undefined, FORM_QUERY_OPTIONS);
  const [createEvent] = useCreateEventMutation();

  async function saveDraft(newEvent) {
    const event = await createEvent({newEvent}).unwrap();
    navigation.replace('StaffEvent', {eventId: event.id});
  }

  return (
    <FormBoundary title="New event" query={organizationQuery}>
      {({timezone}) => (
        <FormScreen
          title="New event"
          submitLabel="Save draft"
          initialValues={{...EMPTY_EVENT, timezone}}
          validationSchema={eventSchema}
          onSubmit={saveDraft}>
          <EventFields />
        </FormScreen>
      )}
    </FormBoundary>
  );
}

function EditEventForm({eventId}) {
  const navigation = useNavigation();
  const eventQuery = useGetStaffEventQuery({eventId}, FORM_QUERY_OPTIONS);
  const [updateEvent] = useUpdateEventMutation();

  async function saveEvent(eventUpdate) {
    await updateEvent({eventId, eventUpdate}).unwrap();
    showToast({message: 'Event saved'});
    navigation.goBack();
  }

  return (
    <FormBoundary title="Edit event" query={eventQuery}>
      {event => (
        <FormScreen
          title="Edit event"
          submitLabel="Save changes"
          initialValues={createFormValues(EMPTY_EVENT, event)}
          validationSchema={eventSchema}
          onSubmit={saveEvent}>
          <EventFields changeEffects={<ChangeEffects event={event} />} />
        </FormScreen>
      )}
    </FormBoundary>
  );
}

function ChangeEffects({event}) {
  const {values} = useFormikContext();

  return (
    <>
      {event.sessionCount > 0 && !isSameInstant(event.startsAt, values.startsAt) && (
        <FormCheckbox
          name="shiftsAgenda"
          title={`Move ${formatCount(event.sessionCount, 'session')} too`}
          subtitle="By as much as the start moved"
        />
      )}
      {notifiesTicketHolders(event, values) && (
        <Banner
          tone="warning"
          icon={BellAlertIcon}
          message="When you save, ticket holders get the new time or venue by notification and email."
        />
      )}
    </>
  );
}
