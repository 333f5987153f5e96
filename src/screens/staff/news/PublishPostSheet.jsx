import EnvelopeIcon from 'react-native-heroicons/outline/EnvelopeIcon';
import {object, string} from 'yup';

import Banner from '../../../components/feedback/Banner';
import FormCheckbox from '../../../components/form/FormCheckbox';
import FormDateTimeField from '../../../components/form/FormDateTimeField';
import FormSheet from '../../../components/form/FormSheet';
import {useFormField} from '../../../components/form/useFormField';
import SegmentedControl from '../../../components/inputs/SegmentedControl';
import {useGetOrganizationQuery} from '../../../services/api';
import {formatCount} from '../../../utils/text';

const AUDIENCE_MESSAGES = {
  everyone: 'Everyone can read it, also outside the app.',
  members: 'Only members can read it.',
};
const CONFIRM_LABELS = {published: 'Publish post', scheduled: 'Schedule post'};
const STATUS_OPTIONS = [
  {value: 'published', label: 'Now'},
  {value: 'scheduled', label: 'Schedule'},
];

const publicationSchema = object({
  scheduledAt: string()
    .nullable()
    .test(
      'future',
      'Choose a time in the future.',
      (scheduledAt, {parent}) =>
        parent.status !== 'scheduled' || Date.parse(scheduledAt) > Date.now(),
    ),
});

/** @param {{post?: import('../../../services/api/generated/schema').StaffPostDetail}} props */
export default function PublishPostSheet({post, audience, ...sheetProps}) {
  const {status, publishedAt, sendsMail = false, mailRecipientCount = null} = post ?? {};
  const schedule =
    status === 'scheduled'
      ? {status, scheduledAt: publishedAt}
      : {status: 'published', scheduledAt: null};
  const isPublished = status === 'published';
  const notificationMessage = isPublished
    ? 'Readers aren’t notified again.'
    : 'Readers are notified once.';

  return (
    <FormSheet
      title={isPublished ? 'Update this post?' : 'Publish this post?'}
      message={`${AUDIENCE_MESSAGES[audience]} ${notificationMessage}`}
      confirmLabel={isPublished ? 'Update post' : values => CONFIRM_LABELS[values.status]}
      initialValues={{...schedule, sendsMail}}
      validationSchema={publicationSchema}
      {...sheetProps}>
      {!isPublished && <ScheduleFields />}
      {mailRecipientCount === null ? (
        <FormCheckbox
          name="sendsMail"
          title="Also send by email"
          subtitle="Sent once, to readers who haven’t unsubscribed. An email can’t be recalled."
        />
      ) : (
        <Banner
          icon={EnvelopeIcon}
          message={`Emailed to ${formatCount(mailRecipientCount, 'person', 'people')}. It isn’t sent again.`}
        />
      )}
    </FormSheet>
  );
}

function ScheduleFields() {
  const {value: status, onChange} = useFormField('status');
  const {data: organization} = useGetOrganizationQuery();

  return (
    <>
      <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={onChange} />
      {status === 'scheduled' && (
        <FormDateTimeField
          name="scheduledAt"
          label="Publish on"
          timeZone={organization?.timezone}
        />
      )}
    </>
  );
}
