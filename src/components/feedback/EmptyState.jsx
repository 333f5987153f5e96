import {StyleSheet, View} from 'react-native';

import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {radii, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Button from '../buttons/Button';
import TextButton from '../buttons/TextButton';
import IconCircle from '../graphics/IconCircle';
import Text from '../text/Text';

/** `action` and `secondaryAction` are `{label, onPress}`. It centers itself in any free height. */
export default function EmptyState({
  icon,
  tone = 'warning',
  title,
  message,
  action,
  secondaryAction,
  style,
}) {
  const {colors} = useTheme();
  const isTextLarge = useIsTextLarge();

  return (
    <View style={[styles.container, style]}>
      {icon && !isTextLarge && (
        <View style={[styles.ring, {borderColor: colors.border}]}>
          <IconCircle icon={icon} tone={tone} size={88} />
        </View>
      )}
      {Boolean(title) && (
        <Text role="heading" variant="heading" style={styles.text}>
          {title}
        </Text>
      )}
      {Boolean(message) && (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 28,
  },
  ring: {padding: 14, borderWidth: 1, borderRadius: radii.pill},
  text: {maxWidth: 320, textAlign: 'center'},
  action: {minWidth: 132, marginTop: spacing.xs, paddingHorizontal: spacing.xl},
});
