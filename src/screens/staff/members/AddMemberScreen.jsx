import {showToast} from '../../../components/feedback/toast';
import FormEmailField from '../../../components/form/FormEmailField';
import FormScreen from '../../../components/form/FormScreen';
import FormSwitch from '../../../components/form/FormSwitch';
import FormTextField from '../../../components/form/FormTextField';
import Card from '../../../components/layout/Card';
import RowGroup from '../../../components/lists/RowGroup';
import {useAddMemberMutation} from '../../../services/api';
import {emailSchema} from '../../../utils/accountSchemas';
import {createTextSchema} from '../../../utils/forms';
import MembershipFields from './MembershipFields';
import {buildMembershipInput, createMembershipValues, membershipSchema} from './membershipForm';
import TierBoundary from './TierBoundary';

const TITLE = 'Add a member';
const PERSON_VALUES = {name: '', email: '', company: '', sendsInvitation: true};

const newMemberSchema = membershipSchema.shape({
  name: createTextSchema(100).required('Enter their name.'),
  email: emailSchema.required('Enter their email address.'),
  company: createTextSchema(200),
});

export default function AddMemberScreen({navigation}) {
  const [addMember] = useAddMemberMutation();

  async function submitMember({name, email, company, sendsInvitation, ...values}) {
    const newMember = {name, email, company, sendsInvitation, ...buildMembershipInput(values)};
    const member = await addMember({newMember}).unwrap();
    showToast({message: sendsInvitation ? 'Member added and invited' : 'Member added'});
    navigation.replace('StaffMember', {userId: member.id});
  }

  return (
    <TierBoundary title={TITLE}>
      {tiers => (
        <FormScreen
          title={TITLE}
          submitLabel="Add member"
          initialValues={{...PERSON_VALUES, ...createMembershipValues(null, tiers)}}
          validationSchema={newMemberSchema}
          onSubmit={submitMember}>
          <Card>
            <FormTextField name="name" label="Full name" autoCapitalize="words" nextName="email" />
            <FormEmailField autoComplete="off" nextName="company" />
            <FormTextField name="company" label="Company (optional)" autoCapitalize="words" />
          </Card>
          <MembershipFields tiers={tiers} />
          <RowGroup>
            <FormSwitch
              name="sendsInvitation"
              title="Send an invitation"
              subtitle="Emails them a link that signs them in"
            />
          </RowGroup>
        </FormScreen>
      )}
    </TierBoundary>
  );
}
