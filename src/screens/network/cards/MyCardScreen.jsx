import ArrowUpOnSquareIcon from 'react-native-heroicons/outline/ArrowUpOnSquareIcon';
import LinkIcon from 'react-native-heroicons/outline/LinkIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';

import Button from '../../../components/buttons/Button';
import ButtonRow from '../../../components/buttons/ButtonRow';
import IconButton from '../../../components/buttons/IconButton';
import QueryBoundary from '../../../components/feedback/QueryBoundary';
import {showToast} from '../../../components/feedback/toast';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import ProfileSkeleton from '../../../components/skeletons/ProfileSkeleton';
import FontScaleLimit from '../../../components/text/FontScaleLimit';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrentUser} from '../../../hooks/useCurrentUser';
import {useGetCardQuery} from '../../../services/api';
import {useServices} from '../../../services/ServicesContext';
import BusinessCard from './BusinessCard';
import ResetLinkButton from './ResetLinkButton';

const HEADER_OVERLAP = 156;

export default function MyCardScreen({navigation}) {
  const {clipboard, share} = useServices();
  const user = useCurrentUser();
  const cardQuery = useGetCardQuery();
  const [shareLink] = useAsyncAction(url =>
    share.shareLink({title: user.name, message: `${user.name}’s business card`, url}),
  );

  function copyLink(url) {
    clipboard.copyText(url);
    showToast({message: 'Link copied'});
  }

  return (
    <Screen
      title="My card"
      overlap={cardQuery.currentData ? HEADER_OVERLAP : 0}
      offlineMessage="Your card still works"
      headerRight={
        <IconButton
          icon={PencilSquareIcon}
          label="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
      }
      footer={
        <Button
          label="Scan a card"
          icon={ViewfinderCircleIcon}
          onPress={() => navigation.navigate('ScanCard')}
        />
      }>
      <QueryBoundary query={cardQuery} skeleton={<ProfileSkeleton />}>
        {({url}) => (
          <ScrollContent>
            <FontScaleLimit>
              <BusinessCard user={user} url={url} />
            </FontScaleLimit>
            <ButtonRow>
              <Button
                label="Share"
                icon={ArrowUpOnSquareIcon}
                variant="surface"
                onPress={() => shareLink(url)}
              />
              <Button
                label="Copy link"
                icon={LinkIcon}
                variant="surface"
                onPress={() => copyLink(url)}
              />
            </ButtonRow>
            <ResetLinkButton />
          </ScrollContent>
        )}
      </QueryBoundary>
    </Screen>
  );
}
