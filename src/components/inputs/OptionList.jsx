import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import {matchesSearch} from '../../utils/text';
import EmptyState from '../feedback/EmptyState';
import ListRow from '../lists/ListRow';
import SearchField from './SearchField';
import SelectionMark from './SelectionMark';

const MAX_UNSEARCHABLE_OPTION_COUNT = 10;

/** The body of a selection sheet. `options` are `{value, label, description}`. */
export default function OptionList({options, value, onSelect}) {
  const [query, setQuery] = useState('');
  const isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT;
  const matchingOptions = query
    ? options.filter(option => matchesSearch(query, option.label, option.description))
    : options;

  function renderOption({item: option}) {
    const isSelected = option.value === value;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.description}
        trailing={<SelectionMark isSelected={isSelected} />}
        onPress={() => onSelect(option.value)}
        style={styles.option}
      />
    );
  }

  return (
    <View style={[styles.container, isSearchable && styles.searchableContainer]}>
      {isSearchable && (
        <SearchField
          variant="surface"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        data={matchingOptions}
        extraData={value}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            message={query ? 'No matches. Try another search.' : 'Nothing to choose from yet.'}
          />
        }
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexShrink: 1},
  // A fixed height keeps the search field in position while the results change.
  searchableContainer: {height: 520},
  search: {marginHorizontal: spacing.xl, marginBottom: spacing.sm},
  list: {paddingBottom: spacing.lg},
  option: {paddingHorizontal: spacing.xl},
});
