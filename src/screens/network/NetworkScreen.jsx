import {StyleSheet} from 'react-native';
import IdentificationIcon from 'react-native-heroicons/outline/IdentificationIcon';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';

import IconButton from '../../components/buttons/IconButton';
import SearchField from '../../components/inputs/SearchField';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import Screen from '../../components/layout/Screen';
import {useSearchText} from '../../hooks/useSearchText';
import {spacing} from '../../theme';
import ContactList from './contacts/ContactList';
import DirectoryList from './directory/DirectoryList';

const TAB_OPTIONS = [
  {value: 'contacts', label: 'Contacts'},
  {value: 'directory', label: 'Directory'},
];

const SEARCH_PLACEHOLDERS = {
  contacts: 'Search names, notes and tags',
  directory: 'Name, company or interest',
};

export default function NetworkScreen({navigation, route}) {
  const tab = route.params?.tab ?? 'contacts';
  const setTab = newTab => navigation.setParams({tab: newTab});
  const {text, setText, query} = useSearchText();
  const clearSearch = () => setText('');

  return (
    <Screen
      variant="large"
      title="Network"
      headerRight={
        <>
          <IconButton
            icon={IdentificationIcon}
            label="My card"
            onPress={() => navigation.navigate('MyCard')}
          />
          <IconButton
            icon={ViewfinderCircleIcon}
            label="Scan a card"
            onPress={() => navigation.navigate('ScanCard')}
          />
        </>
      }
      headerContent={
        <SearchField value={text} onChangeText={setText} placeholder={SEARCH_PLACEHOLDERS[tab]} />
      }>
      <SegmentedControl options={TAB_OPTIONS} value={tab} onChange={setTab} style={styles.tabs} />
      {tab === 'contacts' ? (
        <ContactList
          query={query}
          onClearSearch={clearSearch}
          onBrowseDirectory={() => setTab('directory')}
        />
      ) : (
        <DirectoryList query={query} onClearSearch={clearSearch} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {marginHorizontal: spacing.lg, marginTop: spacing.lg},
});
