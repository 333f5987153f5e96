import {showToast} from '../../../components/feedback/toast';
import FormScreen from '../../../components/form/FormScreen';
import PersonRow from '../../../components/lists/PersonRow';
import RowGroup from '../../../components/lists/RowGroup';
import {useUpdateMembershipMutation} from '../../../services/api';
import {formatEmail} from '../../../utils/text';
import MembershipFields from './MembershipFields';
import {buildMembershipInput, createMembershipValues, membershipSchema} from './membershipForm';
import TierBoundary from './TierBoundary';

/** `route.params.member` is a snapshot, so that the server can detect a change made since. */
export default function EditMembershipScreen({navigation, route}) {
  const {member} = route.params;
  const [updateMembership] = useUpdateMembershipMutation();
  const title = member.membership ? 'Edit membership' : 'Grant a membership';

  async function submitMembership(values) {
    const membershipUpdate = {
      ...buildMembershipInput(values),
      expectedExpiryDate: member.membership?.expiryDate ?? null,
    };
    await updateMembership({userId: member.id, membershipUpdate}).unwrap();
    showToast({message: 'Membership saved'});
    navigation.goBack();
  }

  return (
    <TierBoundary title={title}>
      {tiers => (
        <FormScreen
          title={title}
          submitLabel="Save membership"
          initialValues={createMembershipValues(member.membership, tiers)}
          validationSchema={membershipSchema}
          onSubmit={submitMembership}>
          <RowGroup>
            <PersonRow person={member} subtitle={formatEmail(member.email)} />
          </RowGroup>
          <MembershipFields tiers={tiers} />
        </FormScreen>
      )}
    </TierBoundary>
  );
}
