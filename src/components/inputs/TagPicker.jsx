import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';

import {spacing} from '../../theme';
import {formatTag} from '../../utils/text';
import IconButton from '../buttons/IconButton';
import SelectableChip from '../chips/SelectableChip';
import Field from './Field';
import TextField from './TextField';

const MAX_TAG_LENGTH = 40;

function isSameTag(firstTag, secondTag) {
  return firstTag.toLowerCase() === secondTag.toLowerCase();
}

function findTag(tags, tag) {
  return tags.find(candidate => isSameTag(candidate, tag));
}

/**
 * `value` and `suggestions` are arrays of strings, compared without regard to letter case.
 * `onDraftTagChange` receives the tag that is typed but not yet added, or null.
 */
export default function TagPicker({
  label,
  value,
  suggestions = [],
  canAddTags = false,
  addLabel = 'Add a tag',
  maxCount = Infinity,
  error,
  hint,
  onChange,
  onDraftTagChange,
}) {
  const [draft, setDraft] = useState('');
  const customTags = value.filter(tag => !findTag(suggestions, tag));
  const isFull = value.length >= maxCount;
  const isFullWithDraft = value.length + (getNewTag(draft) ? 1 : 0) >= maxCount;

  function toggleTag(tag) {
    onChange(
      findTag(value, tag)
        ? value.filter(selectedTag => !isSameTag(selectedTag, tag))
        : [...value, tag],
    );
  }

  function getNewTag(text) {
    const tag = text.trim();
    return tag && !findTag(value, tag) ? (findTag(suggestions, tag) ?? tag) : null;
  }

  function changeDraft(text) {
    setDraft(text);
    onDraftTagChange?.(getNewTag(text));
  }

  function addDraft() {
    const tag = getNewTag(draft);
    if (tag) {
      onChange([...value, tag]);
    }
    setDraft('');
  }

  // Android sends no blur event to an input that is removed, as when its sheet closes.
  const handleUnmount = useEffectEvent(addDraft);
  useEffect(() => () => handleUnmount(), []);

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={styles.tags}>
        {[...suggestions, ...customTags].map(tag => {
          const isSelected = Boolean(findTag(value, tag));
          return (
            <SelectableChip
              key={tag}
              label={formatTag(tag)}
              isSelected={isSelected}
              disabled={isFullWithDraft && !isSelected}
              onPress={() => toggleTag(tag)}
            />
          );
        })}
      </View>
      {canAddTags && !isFull && (
        <TextField
          aria-label={addLabel}
          placeholder={addLabel}
          value={draft}
          onChangeText={changeDraft}
          maxLength={MAX_TAG_LENGTH}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={addDraft}
          onBlur={addDraft}
          trailing={
            <IconButton
              icon={PlusIcon}
              label="Add"
              variant="plain"
              color="text"
              disabled={!draft.trim()}
              onPress={addDraft}
            />
          }
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
});
