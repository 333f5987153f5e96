import {object} from 'yup';

import Banner from '../../../components/feedback/Banner';
import {showToast} from '../../../components/feedback/toast';
import FormScreen from '../../../components/form/FormScreen';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/layout/Card';
import {useGetStaffEventQuery, useSendEventAnnouncementMutation} from '../../../services/api';
import {createTextSchema} from '../../../utils/forms';

const MAX_BODY_LENGTH = 2000;

const announcementSchema = object({
  title: createTextSchema(200).required('Enter a subject.'),
  body: createTextSchema(MAX_BODY_LENGTH).required('Write your message.'),
});

export default function AnnouncementScreen({navigation, route}) {
  const {eventId} = route.params;
  const event = useGetStaffEventQuery({eventId}).currentData;
  const [sendAnnouncement] = useSendEventAnnouncementMutation();

  async function submitAnnouncement(eventAnnouncement) {
    await sendAnnouncement({eventId, eventAnnouncement}).unwrap();
    showToast({message: 'Announcement sent'});
    navigation.goBack();
  }

  return (
    <FormScreen
      overline={event?.title}
      title="Announcement"
      submitLabel="Send to all attendees"
      initialValues={{title: '', body: ''}}
      validationSchema={announcementSchema}
      onSubmit={submitAnnouncement}>
      <Card>
        <FormTextField name="title" label="Subject" nextName="body" />
        <FormTextField name="body" label="Message" multiline characterLimit={MAX_BODY_LENGTH} />
      </Card>
      <Banner message="Everyone who holds or has reserved a seat gets this by email and in the app. It can’t be taken back." />
    </FormScreen>
  );
}
