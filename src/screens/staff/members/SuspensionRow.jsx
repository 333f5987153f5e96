import LockOpenIcon from 'react-native-heroicons/outline/LockOpenIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';

import {useLiftSuspensionMutation, useSuspendUserMutation} from '../../../services/api';
import ConfirmedActionRow from './ConfirmedActionRow';

const SUSPEND_CONFIRMATION = {
  title: 'Suspend this account?',
  message:
    'They’re signed out everywhere and can’t sign in until staff lift the suspension. Their membership and tickets stay as they are.',
  confirmLabel: 'Yes, suspend',
};

const LIFT_CONFIRMATION = {
  title: 'Lift the suspension?',
  message: 'They can sign in and send messages again.',
  confirmLabel: 'Yes, lift it',
};

/** @param {{member: import('../../../services/api/generated/schema').MemberDetail}} props */
export default function SuspensionRow({member: {id: userId, suspendedAt}}) {
  const [suspendUser] = useSuspendUserMutation();
  const [liftSuspension] = useLiftSuspensionMutation();

  return suspendedAt ? (
    <ConfirmedActionRow
      icon={LockOpenIcon}
      title="Lift suspension"
      subtitle="Lets them sign in again"
      confirmation={LIFT_CONFIRMATION}
      action={() => liftSuspension({userId}).unwrap()}
      successMessage="Suspension lifted"
    />
  ) : (
    <ConfirmedActionRow
      icon={NoSymbolIcon}
      tone="danger"
      title="Suspend account"
      subtitle="Signs them out and keeps them out"
      confirmation={SUSPEND_CONFIRMATION}
      action={() => suspendUser({userId}).unwrap()}
      successMessage="Account suspended"
    />
  );
}
