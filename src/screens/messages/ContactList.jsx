import {useNavigation} from '@react-navigation/native';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import UserPlusIcon from 'react-native-heroicons/outline/UserPlusIcon';

import EmptyState from '../../components/feedback/EmptyState';
import PagedList from '../../components/lists/PagedList';
import {useContactList} from '../../hooks/useContactList';

/** The user's contacts that match `query`, each as the row that `renderContact(contact)` returns. */
export default function ContactList({query, header, renderContact}) {
  const navigation = useNavigation();
  const connectionsQuery = useContactList({query});

  return (
    <PagedList
      query={connectionsQuery}
      header={header}
      renderItem={connection => renderContact(connection.contact)}
      emptyState={
        query ? (
          <EmptyState
            icon={MagnifyingGlassIcon}
            title="No contacts found"
            message="Try another name or company."
          />
        ) : (
          <EmptyState
            icon={UserPlusIcon}
            title="No contacts yet"
            message="Scan someone’s card, or connect with members in the directory."
            action={{label: 'Scan a card', onPress: () => navigation.navigate('ScanCard')}}
          />
        )
      }
    />
  );
}
