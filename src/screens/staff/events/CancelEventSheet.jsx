import {object} from 'yup';

import {showToast} from '../../../components/feedback/toast';
import FormSheet from '../../../components/form/FormSheet';
import FormTextField from '../../../components/form/FormTextField';
import {useCancelEventMutation} from '../../../services/api';
import {createTextSchema} from '../../../utils/forms';
import {formatCount} from '../../../utils/text';

const cancellationSchema = object({reason: createTextSchema(1000)});

/** @param {{event: import('../../../services/api/generated/schema').StaffEventDetail}} props */
export default function CancelEventSheet({event, ...sheetProps}) {
  const [cancelEvent] = useCancelEventMutation();

  return (
    <FormSheet
      title="Cancel this event?"
      message={`This cancels ${formatCount(event.ticketCount, 'ticket')} for good and tells the holders. Cards are refunded automatically, and other payments wait under Payments for you to return.`}
      confirmLabel="Cancel and refund"
      cancelLabel="Keep the event"
      isDestructive
      initialValues={{reason: ''}}
      validationSchema={cancellationSchema}
      onSubmit={eventCancellation => cancelEvent({eventId: event.id, eventCancellation}).unwrap()}
      onSuccess={() => showToast({message: 'Event cancelled'})}
      {...sheetProps}>
      <FormTextField name="reason" label="Message to ticket holders (optional)" multiline />
    </FormSheet>
  );
}
