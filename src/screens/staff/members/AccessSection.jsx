import {useNavigation} from '@react-navigation/native';
import PaperAirplaneIcon from 'react-native-heroicons/outline/PaperAirplaneIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import ShieldExclamationIcon from 'react-native-heroicons/outline/ShieldExclamationIcon';

import Section from '../../../components/layout/Section';
import RowGroup from '../../../components/lists/RowGroup';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {
  useGrantStaffRoleMutation,
  useInviteMemberMutation,
  useRevokeStaffRoleMutation,
} from '../../../services/api';
import ConfirmedActionRow from './ConfirmedActionRow';
import SuspensionRow from './SuspensionRow';

const GRANT_CONFIRMATION = {
  title: 'Give this person the staff role?',
  message: 'Staff can see every member’s details and change events, payments and roles.',
  confirmLabel: 'Yes, grant it',
};

/** @param {{member: import('../../../services/api/generated/schema').MemberDetail}} props */
export default function AccessSection({member}) {
  const navigation = useNavigation();
  const [inviteMember] = useInviteMemberMutation();
  const [grantStaffRole] = useGrantStaffRoleMutation();
  const [revokeStaffRole] = useRevokeStaffRoleMutation();
  const userId = member.id;
  const isOwnAccount = useCurrentUser().id === userId;

  async function removeStaffRole() {
    await revokeStaffRole({userId}).unwrap();
    if (isOwnAccount) {
      navigation.popToTop();
    }
  }

  return (
    <Section title="Access">
      <RowGroup>
        {!member.isEmailVerified && (
          <ConfirmedActionRow
            icon={PaperAirplaneIcon}
            title="Send an invitation"
            subtitle="What you assign works once they verify their address"
            confirmation={{
              title: 'Send an invitation?',
              message: `${member.email} gets a sign-in link that works for 7 days.`,
              confirmLabel: 'Send',
            }}
            action={() => inviteMember({userId}).unwrap()}
            successMessage="Invitation sent"
          />
        )}
        {member.hasStaffRole ? (
          <ConfirmedActionRow
            icon={ShieldExclamationIcon}
            tone="danger"
            title="Remove staff role"
            subtitle={isOwnAccount ? 'You’re on staff' : 'This person is on staff'}
            confirmation={{
              title: isOwnAccount ? 'Give up your staff role?' : 'Remove the staff role?',
              message: 'Staff tools and check-in close at once. Only staff can grant it again.',
              confirmLabel: 'Yes, remove it',
            }}
            action={removeStaffRole}
            successMessage="Staff role removed"
          />
        ) : (
          <ConfirmedActionRow
            icon={ShieldCheckIcon}
            title="Grant staff role"
            subtitle="Opens staff tools and check-in"
            confirmation={GRANT_CONFIRMATION}
            action={() => grantStaffRole({userId}).unwrap()}
            successMessage="Staff role granted"
          />
        )}
        {!isOwnAccount && <SuspensionRow member={member} />}
      </RowGroup>
    </Section>
  );
}
