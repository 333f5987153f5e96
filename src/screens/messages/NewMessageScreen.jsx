import UserGroupIcon from 'react-native-heroicons/outline/UserGroupIcon';

import ListRow from '../../components/ListRow';
import PersonRow from '../../components/PersonRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import Section from '../../components/Section';
import {useSearchText} from '../../hooks/useSearchText';
import ContactList from './ContactList';

export default function NewMessageScreen({navigation}) {
  const search = useSearchText();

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
                  subtitle="Write to several contacts at once"
                  onPress={() => navigation.navigate('NewGroup')}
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
