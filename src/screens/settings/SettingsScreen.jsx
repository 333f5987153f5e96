import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import AccountSection from './AccountSection';
import DataSection from './DataSection';
import HelpSection from './HelpSection';
import NotificationSection from './NotificationSection';
import SignOutSection from './SignOutSection';

export default function SettingsScreen() {
  return (
    <Screen title="Settings">
      <ScrollContent>
        <NotificationSection />
        <AccountSection />
        <HelpSection />
        <SignOutSection />
        <DataSection />
      </ScrollContent>
    </Screen>
  );
}
