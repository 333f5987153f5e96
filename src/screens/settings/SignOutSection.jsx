import {useState} from 'react';
import ArrowRightStartOnRectangleIcon from 'react-native-heroicons/outline/ArrowRightStartOnRectangleIcon';
import DevicePhoneMobileIcon from 'react-native-heroicons/outline/DevicePhoneMobileIcon';

import Section from '../../components/layout/Section';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import SignOutSheet from '../../components/sheets/SignOutSheet';
import {useSignOut} from '../../hooks/useSignOut';
import {useSignOutEverywhereMutation} from '../../services/api';

export default function SignOutSection() {
  const [requestedScope, setRequestedScope] = useState(null);
  const [signOutEverywhere, {isLoading}] = useSignOutEverywhereMutation();
  const {unsentCount, signOut} = useSignOut();
  const sheetProps = {unsentCount, onClose: () => setRequestedScope(null)};

  async function signOutAllDevices() {
    await signOutEverywhere().unwrap();
    await signOut();
  }

  return (
    <Section title="Devices">
      <RowGroup>
        <ListRow
          icon={ArrowRightStartOnRectangleIcon}
          title="Sign out"
          tone="danger"
          onPress={() => setRequestedScope('device')}
        />
        <ListRow
          icon={DevicePhoneMobileIcon}
          title={isLoading ? 'Signing out…' : 'Sign out everywhere'}
          tone="danger"
          disabled={isLoading}
          onPress={() => setRequestedScope('everywhere')}
        />
      </RowGroup>
      <SignOutSheet
        isVisible={requestedScope === 'device'}
        message="Your tickets, cards and messages leave this phone until you sign in again."
        onSignOut={signOut}
        {...sheetProps}
      />
      <SignOutSheet
        isVisible={requestedScope === 'everywhere'}
        label="Sign out everywhere"
        message="You’ll need to sign in again on every device, including this one."
        onSignOut={signOutAllDevices}
        {...sheetProps}
      />
    </Section>
  );
}
