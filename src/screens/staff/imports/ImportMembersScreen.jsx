import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import ImportScreen from './ImportScreen';

const INTRODUCTION = {
  icon: UserGroupIcon,
  title: 'Bring your members with you',
  message: 'Use an export from Wild Apricot, CiviCRM or Tendenci, or your own spreadsheet.',
  formats: 'CSV, XLSX or XLS',
  facts: [
    {
      icon: ArrowPathIcon,
      title: 'Safe to repeat',
      subtitle: 'People are matched by email. Nothing is erased, and no membership is shortened.',
    },
    {
      icon: EyeSlashIcon,
      title: 'Nobody is emailed',
      subtitle: 'Members stay out of the directory until they sign in and choose to appear.',
    },
  ],
};

export default function ImportMembersScreen() {
  return (
    <ImportScreen
      title="Import members"
      noun="member"
      url="/staff/member-imports"
      cacheTag="memberships"
      documentKind="spreadsheet"
      introduction={INTRODUCTION}
      resultMessage="Nobody was emailed. To invite them, send a newsletter by email: they sign in with their address."
    />
  );
}
