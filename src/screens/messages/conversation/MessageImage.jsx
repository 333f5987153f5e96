import {useNavigation} from '@react-navigation/native';
import {Image, StyleSheet} from 'react-native';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import {useSelector} from 'react-redux';

import Touchable from '../../../components/buttons/Touchable';
import ProgressBar from '../../../components/feedback/ProgressBar';
import Icon from '../../../components/graphics/Icon';
import Text from '../../../components/text/Text';
import {selectUpload} from '../../../store/chatSlice';
import {radii, spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import {MENU_ACCESSIBILITY_ACTIONS} from './MessageText';
import {useMessageImage} from './useMessageImage';

const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 2;

function getAspectRatio({width, height}) {
  return Math.min(Math.max(width / height || 1, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** The frame has its final size before the image loads, so the list does not shift. */
export default function MessageImage({message, onOpenMenu}) {
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {uri, hasFailed} = useMessageImage(message, 'thumbnail');
  const progress = useSelector(state => selectUpload(state, message.clientMessageId)?.progress);

  return (
    <Touchable
      aria-label="Photo"
      accessibilityActions={MENU_ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onOpenMenu}
      onPress={() => navigation.navigate('PhotoViewer', {message})}
      onLongPress={onOpenMenu}
      style={[
        styles.frame,
        {aspectRatio: getAspectRatio(message.image), backgroundColor: colors.surfaceMuted},
      ]}>
      {uri ? (
        <Image source={{uri}} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon icon={PhotoIcon} size={28} color="textSecondary" />
      )}
      {hasFailed && (
        <Text variant="caption" color="textSecondary">
          Photo didn’t load
        </Text>
      )}
      {message.outboxStatus === 'sending' && (
        <ProgressBar
          label="Uploading photo"
          progress={progress}
          color="accent"
          style={styles.progress}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    margin: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card - spacing.xs,
  },
  progress: {position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md},
});
