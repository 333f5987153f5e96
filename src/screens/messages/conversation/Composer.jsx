import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import PaperAirplaneIcon from 'react-native-heroicons/solid/PaperAirplaneIcon';

import IconButton from '../../../components/buttons/IconButton';
import UnsavedEditsGuard from '../../../components/form/UnsavedEditsGuard';
import Input from '../../../components/inputs/Input';
import ImageSourceSheet from '../../../components/sheets/ImageSourceSheet';
import Text from '../../../components/text/Text';
import {radii, sizes, spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import {formatCount} from '../../../utils/text';
import {MAX_BODY_LENGTH, useComposer} from './useComposer';

const COUNTER_THRESHOLD = 200;

export default function Composer({conversationId}) {
  const {colors} = useTheme();
  const composer = useComposer(conversationId);
  const [isPickingImage, setIsPickingImage] = useState(false);
  const remainingLength = MAX_BODY_LENGTH - composer.bodyLength;

  return (
    <>
      {composer.imageFile && (
        <View style={styles.attachment}>
          <Image source={{uri: composer.imageFile.uri}} style={styles.thumbnail} />
          <Text variant="captionStrong" style={styles.attachmentLabel}>
            Photo attached
          </Text>
          <IconButton
            variant="plain"
            icon={XMarkIcon}
            label="Remove photo"
            onPress={composer.removeImage}
          />
        </View>
      )}
      {remainingLength <= COUNTER_THRESHOLD && (
        <Text
          variant="caption"
          color={remainingLength < 0 ? 'danger' : 'textSecondary'}
          style={styles.counter}>
          {remainingLength < 0
            ? `${formatCount(-remainingLength, 'character')} too long`
            : `${formatCount(remainingLength, 'character')} left`}
        </Text>
      )}
      <View style={styles.controls}>
        <IconButton
          variant="muted"
          icon={PhotoIcon}
          label="Add a photo"
          isBusy={composer.isCompressing}
          onPress={() => setIsPickingImage(true)}
        />
        <Input
          aria-label="Message"
          placeholder={composer.imageFile ? 'Add a caption' : 'Message'}
          multiline
          value={composer.text}
          onChangeText={composer.changeText}
          style={[styles.input, {backgroundColor: colors.surfaceMuted}]}
        />
        <IconButton
          variant="primary"
          icon={PaperAirplaneIcon}
          label="Send"
          disabled={!composer.canSend}
          onPress={composer.sendMessage}
        />
      </View>
      <ImageSourceSheet
        isVisible={isPickingImage}
        onPick={composer.attachImage}
        onClose={() => setIsPickingImage(false)}
      />
      <UnsavedEditsGuard
        hasEdits={composer.imageFile !== null}
        title="Discard the photo?"
        message="You attached it, but haven’t sent it."
        confirmLabel="Discard photo"
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: sizes.touchTarget / 2,
  },
  attachment: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  thumbnail: {width: 56, height: 56, borderRadius: radii.field},
  attachmentLabel: {flex: 1},
  counter: {textAlign: 'right'},
});
