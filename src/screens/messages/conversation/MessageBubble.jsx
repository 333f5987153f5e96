import {Pressable, StyleSheet, View} from 'react-native';

import Text from '../../../components/text/Text';
import {fonts, opacities, radii} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import MessageImage from './MessageImage';
import MessageText from './MessageText';

const TAIL_RADIUS = 6;

/** @param {{message: import('../../../services/api/generated/schema').ChatMessage}} props */
export default function MessageBubble({message, isOwn, onOpenMenu}) {
  const {colors} = useTheme();
  const shapeStyle = [styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble];

  if (message.deleted) {
    return (
      <View style={[shapeStyle, styles.deletedBubble, {borderColor: colors.controlOutline}]}>
        <Text color="textSecondary" style={[styles.text, styles.deletedText]}>
          Message deleted
        </Text>
      </View>
    );
  }
  return (
    // Screen readers reach the photo, the text and its links separately.
    <Pressable
      accessible={false}
      onLongPress={onOpenMenu}
      style={({pressed}) => [
        shapeStyle,
        message.image && styles.imageBubble,
        {backgroundColor: isOwn ? colors.primary : colors.surface},
        pressed && styles.pressed,
      ]}>
      {message.image && <MessageImage message={message} onOpenMenu={onOpenMenu} />}
      {Boolean(message.body) && (
        <MessageText
          body={message.body}
          color={isOwn ? 'onPrimary' : 'text'}
          accessibilityHint={`From ${isOwn ? 'you' : message.sender.name}`}
          onOpenMenu={onOpenMenu}
          style={[styles.text, message.image && styles.caption]}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bubble: {maxWidth: '85%', borderRadius: radii.card},
  ownBubble: {borderBottomRightRadius: TAIL_RADIUS},
  otherBubble: {borderBottomLeftRadius: TAIL_RADIUS},
  imageBubble: {width: 228},
  deletedBubble: {borderWidth: 1, borderStyle: 'dashed'},
  pressed: {opacity: opacities.pressed},
  text: {paddingHorizontal: 14, paddingVertical: 10},
  caption: {paddingTop: 3},
  deletedText: {fontFamily: fonts.italic},
});
