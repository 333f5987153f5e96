import {useNavigation} from '@react-navigation/native';

import {showToast} from '../../../components/feedback/toast';
import FormDateTimeField from '../../../components/form/FormDateTimeField';
import FormSheet from '../../../components/form/FormSheet';
import FormTextField from '../../../components/form/FormTextField';
import {useDuplicateEventMutation} from '../../../services/api';
import {eventSchema} from './eventForm';

const duplicationSchema = eventSchema.pick(['title', 'startsAt']);

/** @param {{event: import('../../../services/api/generated/schema').StaffEventDetail}} props */
export default function DuplicateEventSheet({event, ...sheetProps}) {
  const navigation = useNavigation();
  const [duplicateEvent] = useDuplicateEventMutation();

  function openCopy(copy) {
    showToast({message: 'Copied to a new draft'});
    navigation.replace('StaffEvent', {eventId: copy.id});
  }

  return (
    <FormSheet
      title="Duplicate event"
      message="Ticket types, sessions and speakers are copied to a draft, and every date moves with the start. Attendees and presentations aren’t copied."
      confirmLabel="Create the copy"
      initialValues={{title: event.title, startsAt: event.startsAt}}
      validationSchema={duplicationSchema}
      onSubmit={eventDuplication => duplicateEvent({eventId: event.id, eventDuplication}).unwrap()}
      onSuccess={openCopy}
      {...sheetProps}>
      <FormTextField name="title" label="Title" />
      <FormDateTimeField name="startsAt" label="Starts" timeZone={event.timezone} />
    </FormSheet>
  );
}
