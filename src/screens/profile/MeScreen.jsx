import Cog6ToothIcon from 'react-native-heroicons/outline/Cog6ToothIcon';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import NewspaperIcon from 'react-native-heroicons/outline/NewspaperIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import QrCodeIcon from 'react-native-heroicons/outline/QrCodeIcon';
import TicketIcon from 'react-native-heroicons/outline/TicketIcon';
import WrenchScrewdriverIcon from 'react-native-heroicons/outline/WrenchScrewdriverIcon';

import Button from '../../components/buttons/Button';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import MembershipCard from '../../components/membership/MembershipCard';
import MembershipPrompt from '../../components/membership/MembershipPrompt';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useMembership} from '../../hooks/useMembership';
import {useRefetchOnFocus} from '../../hooks/useRefetchOnFocus';
import {useGetAccountQuery} from '../../services/api';
import ProfileSummary from './ProfileSummary';
import VerificationPrompt from './VerificationPrompt';

export default function MeScreen({navigation}) {
  const user = useCurrentUser();
  const accountQuery = useGetAccountQuery();
  const {membership, query: membershipQuery} = useMembership();
  useRefetchOnFocus(accountQuery);
  useRefetchOnFocus(membershipQuery);

  const editButton = (
    <Button
      label="Edit"
      aria-label="Edit profile"
      icon={PencilSquareIcon}
      variant="header"
      size="compact"
      onPress={() => navigation.navigate('EditProfile')}
    />
  );

  function renderLinkRow(icon, title, routeName) {
    return <ListRow icon={icon} title={title} onPress={() => navigation.navigate(routeName)} />;
  }

  return (
    <Screen variant="large" title="Me" headerRight={editButton} overlap>
      <ScrollContent
        onRefresh={() => Promise.all([accountQuery.refetch(), membershipQuery.refetch()])}>
        <ProfileSummary user={user} />
        <VerificationPrompt user={user} />
        {membership ? (
          <MembershipCard
            membership={membership}
            variant="compact"
            onPress={() => navigation.navigate('Membership')}
          />
        ) : (
          <MembershipPrompt query={membershipQuery} />
        )}
        <RowGroup>
          {!membershipQuery.data && renderLinkRow(IdentificationIcon, 'Membership', 'Membership')}
          {renderLinkRow(QrCodeIcon, 'My card', 'MyCard')}
          {renderLinkRow(TicketIcon, 'My tickets', 'MyTickets')}
          {renderLinkRow(NewspaperIcon, 'News', 'NewsList')}
          {renderLinkRow(Cog6ToothIcon, 'Settings', 'Settings')}
          {user.role === 'staff' &&
            renderLinkRow(WrenchScrewdriverIcon, 'Staff tools', 'StaffTools')}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
