import {useEffect, useState} from 'react';

import EmptyState from '../../../components/feedback/EmptyState';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import ProfileSkeleton from '../../../components/skeletons/ProfileSkeleton';
import {SCAN_NOTICES} from './scanNotices';
import {useOpenCard} from './useOpenCard';

export default function CardLinkScreen({navigation, route}) {
  // Android's intent filter cannot exclude the vCard link of the same card.
  const cardToken = route.params.cardToken.replace(/\.vcf$/, '');
  const [noticeKey, setNoticeKey] = useState(null);
  const openCard = useOpenCard(setNoticeKey);

  useEffect(() => {
    openCard(cardToken);
  }, [cardToken, openCard]);

  function openContacts() {
    navigation.popTo('Tabs', {screen: 'Network', params: {tab: 'contacts'}});
  }

  const action =
    noticeKey === 'ownCard'
      ? {label: 'Show my card', onPress: () => navigation.popTo('MyCard')}
      : {label: 'Go to contacts', onPress: openContacts};

  return (
    <Screen title="Business card" offlineMessage={null}>
      {noticeKey ? (
        <ScrollContent>
          <EmptyState {...SCAN_NOTICES[noticeKey]} action={action} />
        </ScrollContent>
      ) : (
        <ProfileSkeleton />
      )}
    </Screen>
  );
}
