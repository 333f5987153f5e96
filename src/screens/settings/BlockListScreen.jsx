import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';

import Button from '../../components/buttons/Button';
import Banner from '../../components/feedback/Banner';
import EmptyState from '../../components/feedback/EmptyState';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import PersonRow from '../../components/lists/PersonRow';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {useUnblockAction} from '../../hooks/useUnblockAction';
import {useListBlockedUsersInfiniteQuery} from '../../services/api';

export default function BlockListScreen({navigation}) {
  const blockedUsersQuery = useListBlockedUsersInfiniteQuery({});
  const hasBlockedUsers = blockedUsersQuery.data?.pages[0].items.length > 0;

  return (
    <Screen title="Blocked users">
      <PagedList
        query={blockedUsersQuery}
        header={
          hasBlockedUsers && (
            <Banner message="They can’t message you or find you in the directory." />
          )
        }
        // The key keeps a recycled row from inheriting another person's busy state.
        renderItem={person => <BlockedPersonRow key={person.id} person={person} />}
        emptyState={
          <EmptyState
            icon={NoSymbolIcon}
            title="You haven’t blocked anyone"
            message="To block someone, open the menu on their profile or in your conversation."
            action={{label: 'Done', onPress: () => navigation.goBack()}}
          />
        }
      />
    </Screen>
  );
}

/** @param {{person: import('../../services/api/generated/schema').PersonSummary}} props */
function BlockedPersonRow({person}) {
  const [unblockPerson, isUnblocking] = useUnblockAction(person);
  const isTextLarge = useIsTextLarge();
  const button = (
    <Button
      label="Unblock"
      aria-label={`Unblock ${person.name}`}
      variant="secondary"
      size="compact"
      isBusy={isUnblocking}
      onPress={unblockPerson}
    />
  );

  return isTextLarge ? (
    <PersonRow person={person}>{button}</PersonRow>
  ) : (
    <PersonRow person={person} accessory={button} />
  );
}
