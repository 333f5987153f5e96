import {StyleSheet, View} from 'react-native';
import LockClosedIcon from 'react-native-heroicons/outline/LockClosedIcon';

import Icon from '../../../components/graphics/Icon';
import Input from '../../../components/inputs/Input';
import Card from '../../../components/layout/Card';
import Text from '../../../components/text/Text';
import {spacing, typography} from '../../../theme';
import {formatNumber} from '../../../utils/text';
import {useAutosavedText} from './useAutosavedText';

const MAX_NOTES_LENGTH = 2000;
const COUNTER_THRESHOLD = 1800;

export default function NotesCard({notes, onSave, children}) {
  const [text, changeText] = useAutosavedText(notes, onSave);

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          Notes
        </Text>
        <View style={styles.privacyHint}>
          <Icon icon={LockClosedIcon} size={14} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            Only you see these
          </Text>
        </View>
      </View>
      <Input
        aria-label="Notes"
        placeholder="What did you talk about?"
        multiline
        scrollEnabled={false}
        maxLength={MAX_NOTES_LENGTH}
        value={text}
        onChangeText={changeText}
        style={styles.input}
      />
      {text.length >= COUNTER_THRESHOLD && (
        <Text variant="caption" color="textSecondary" style={styles.counter}>
          {formatNumber(text.length)} / {formatNumber(MAX_NOTES_LENGTH)}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs},
  title: {flexGrow: 1},
  privacyHint: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  input: {
    flex: undefined,
    minHeight: 64,
    padding: 0,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  counter: {textAlign: 'right'},
});
