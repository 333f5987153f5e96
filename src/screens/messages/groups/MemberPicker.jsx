import {ScrollView, StyleSheet} from 'react-native';

import SelectableChip from '../../../components/chips/SelectableChip';
import SearchField from '../../../components/inputs/SearchField';
import SelectionMark from '../../../components/inputs/SelectionMark';
import Screen from '../../../components/layout/Screen';
import PersonRow from '../../../components/lists/PersonRow';
import Text from '../../../components/text/Text';
import {useSearchText} from '../../../hooks/useSearchText';
import {sizes, spacing} from '../../../theme';
import {joinWithDot} from '../../../utils/text';
import ContactList from '../ContactList';

/**
 * A Screen that selects `minCount` to `maxCount` contacts. `existingIds` are in the group already.
 * `children` go above the list, except during a search, whose results must clear the keyboard.
 */
export default function MemberPicker({
  value,
  minCount = 1,
  maxCount,
  existingIds = [],
  onChange,
  children,
  ...screenProps
}) {
  const search = useSearchText();
  const isSelected = contact => value.some(({id}) => id === contact.id);

  function toggleContact(contact) {
    onChange(isSelected(contact) ? value.filter(({id}) => id !== contact.id) : [contact, ...value]);
    search.setText('');
  }

  function renderContact(contact) {
    if (existingIds.includes(contact.id)) {
      return <PersonRow person={contact} subtitle="Already in this group" />;
    }
    return (
      <PersonRow
        person={contact}
        role="checkbox"
        aria-checked={isSelected(contact)}
        disabled={contact.isDeleted || (value.length >= maxCount && !isSelected(contact))}
        trailing={<SelectionMark shape="square" isSelected={isSelected(contact)} />}
        onPress={() => toggleContact(contact)}
      />
    );
  }

  const selectionRow = (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.selection}>
      {value.length === 0 && (
        <Text color="textSecondary" style={styles.hint}>
          {minCount > 1 ? `Choose ${minCount} or more` : 'Choose contacts'}
        </Text>
      )}
      {value.map(contact => (
        <SelectableChip
          key={contact.id}
          label={contact.name}
          isSelected
          onPress={() => toggleContact(contact)}
        />
      ))}
    </ScrollView>
  );

  return (
    <Screen
      overline={joinWithDot(
        `${value.length} selected`,
        value.length >= maxCount && 'Group is full',
      )}
      headerContent={
        <SearchField
          placeholder="Search contacts"
          value={search.text}
          onChangeText={search.setText}
        />
      }
      {...screenProps}>
      <ContactList
        query={search.query}
        renderContact={renderContact}
        header={
          !search.query && (
            <>
              {children}
              {selectionRow}
            </>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The height is reserved, so that the first selection does not move the rows below it.
  selection: {minHeight: sizes.touchTarget, alignItems: 'center', gap: spacing.sm},
  hint: {paddingHorizontal: spacing.xs},
});
