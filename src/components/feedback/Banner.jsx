import {StyleSheet, View} from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/outline/CheckCircleIcon';
import ExclamationCircleIcon from 'react-native-heroicons/outline/ExclamationCircleIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import InformationCircleIcon from 'react-native-heroicons/outline/InformationCircleIcon';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {radii, spacing, tones} from '../../theme';
import {useTheme} from '../../ThemeContext';
import TextButton from '../buttons/TextButton';
import Icon from '../graphics/Icon';
import Text from '../text/Text';

const TONE_ICONS = {
  success: CheckCircleIcon,
  warning: ExclamationTriangleIcon,
  danger: ExclamationCircleIcon,
};

/** `title` is the bold start of the sentence. `action` is `{label, onPress}`. */
export default function Banner({tone = 'neutral', icon, title, message, action, style}) {
  const {colors} = useTheme();
  const {background, foreground} = tones[tone];

  useAnnouncement(tone === 'danger' && [title, message].filter(Boolean).join(' '));

  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}, style]}>
      <Icon icon={icon ?? TONE_ICONS[tone] ?? InformationCircleIcon} color={foreground} />
      <View style={styles.content}>
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={foreground}
          style={styles.text}>
          {Boolean(title) && (
            <Text variant="label" color={foreground} style={styles.text}>
              {title}
            </Text>
          )}
          {Boolean(title && message) && ' '}
          {message}
        </Text>
        {action && <TextButton color={foreground} style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.button,
  },
  content: {flex: 1},
  text: {fontSize: 14, lineHeight: 20},
  action: {alignSelf: 'flex-start', marginTop: -spacing.xs, marginBottom: -spacing.sm},
});
