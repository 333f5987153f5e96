import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import EyeIcon from 'react-native-heroicons/outline/EyeIcon';
import EyeSlashIcon from 'react-native-heroicons/outline/EyeSlashIcon';

import {sizes, spacing} from '../../theme';
import {countCodePoints, formatNumber} from '../../utils/text';
import IconButton from '../buttons/IconButton';
import Text from '../text/Text';
import Field from './Field';
import FieldFrame from './FieldFrame';
import Input from './Input';

/**
 * Other props go to the TextInput. `characterLimit` shows a counter of code points and does not
 * truncate the text. `secureTextEntry` adds a button that reveals the password.
 */
export default function TextField({
  label,
  value,
  error,
  hint,
  trailing,
  characterLimit,
  multiline = false,
  secureTextEntry = false,
  editable = true,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      counter={characterLimit && <CharacterCounter text={value} limit={characterLimit} />}
      style={style}>
      <FieldFrame hasError={Boolean(error)} isFocused={isFocused}>
        <Input
          aria-label={label}
          accessibilityHint={error || hint}
          value={value}
          color={editable ? 'text' : 'textSecondary'}
          editable={editable}
          multiline={multiline}
          // iOS moves a multiline input above the keyboard only if the input itself cannot scroll.
          scrollEnabled={!multiline}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && {autoCapitalize: 'none', autoCorrect: false})}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, multiline && styles.multilineInput, inputStyle]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeSlashIcon : EyeIcon}
            label={isRevealed ? 'Hide password' : 'Show password'}
            variant="plain"
            color="text"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </FieldFrame>
    </Field>
  );
}

function CharacterCounter({text, limit}) {
  const count = countCodePoints(text);

  return (
    <Text variant="caption" color={count > limit ? 'danger' : 'textSecondary'}>
      {formatNumber(count)} / {formatNumber(limit)}
    </Text>
  );
}

const styles = StyleSheet.create({
  input: {paddingHorizontal: 14, paddingVertical: spacing.md},
  multilineInput: {minHeight: 112, textAlignVertical: 'top'},
  trailing: {minWidth: sizes.touchTarget, alignItems: 'center', marginRight: spacing.xs},
});
