import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {spacing} from '../../theme';
import Text from '../text/Text';

/** Puts `label` above a control, and `error` (or else `hint`) and `counter` below it. */
export default function Field({label, error, hint, counter, style, children}) {
  const message = error || hint;
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <Text variant="captionStrong">{label}</Text>}
      {children}
      {Boolean(message || counter) && (
        <View style={styles.footer}>
          <Text
            role={error ? 'alert' : undefined}
            aria-live="polite"
            variant="caption"
            color={error ? 'danger' : 'textSecondary'}
            style={styles.message}>
            {message}
          </Text>
          {counter}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
  footer: {flexDirection: 'row', gap: spacing.md},
  message: {flex: 1},
});
