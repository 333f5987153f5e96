import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import SearchField from '../../components/inputs/SearchField';
import Screen from '../../components/layout/Screen';
import Section from '../../components/layout/Section';
import ListRow from '../../components/lists/ListRow';
import PersonRow from '../../components/lists/PersonRow';
import RowGroup from '../../components/lists/RowGroup';
import {useSearchText} from '../../hooks/useSearchText';
import ContactList from './ContactList';

export default function NewMessageScreen({navigation}) {
  const search = useSearchText();

  function openDirectory() {
    navigation.popTo('Tabs', {screen: 'Network', params: {tab: 'directory'}});
  }

  return (
    <Screen
      title="New message"
      headerContent={
        <SearchField
          placeholder="Search contacts"
          value={search.text}
          onChangeText={search.setText}
        />
      }>
      <ContactList
        query={search.query}
        header={
          !search.query && (
            <>
              <RowGroup>
                <ListRow
                  icon={UserGroupIcon}
                  tone="primary"
                  title="New group"
                  subtitle="Write to several contacts"
                  onPress={() => navigation.navigate('NewGroup')}
                />
                <ListRow
                  icon={MagnifyingGlassIcon}
                  title="Find a member"
                  subtitle="Look them up in the directory"
                  onPress={openDirectory}
                />
              </RowGroup>
              <Section title="Contacts" />
            </>
          )
        }
        renderContact={contact => (
          <PersonRow
            person={contact}
            disabled={contact.isDeleted}
            onPress={() => navigation.replace('Conversation', {userId: contact.id})}
          />
        )}
      />
    </Screen>
  );
}
