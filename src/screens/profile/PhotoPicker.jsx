import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import {useDispatch} from 'react-redux';

import Touchable from '../../components/buttons/Touchable';
import {showToast} from '../../components/feedback/toast';
import Avatar from '../../components/graphics/Avatar';
import IconCircle from '../../components/graphics/IconCircle';
import ImageSourceSheet from '../../components/sheets/ImageSourceSheet';
import Text from '../../components/text/Text';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {invalidateTag, useDeletePhotoMutation} from '../../services/api';
import {uploadFile} from '../../services/api/transfers';
import {useServices} from '../../services/ServicesContext';
import {storeAccount} from '../../store/sessionThunks';
import {spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';

const PHOTO_SIZE = 72;

/** Saves the photo as soon as it is picked, independently of the form around it. */
export default function PhotoPicker() {
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const {compressor} = useServices();
  const user = useCurrentUser();
  const isTextLarge = useIsTextLarge();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [deletePhoto] = useDeletePhotoMutation();

  const [removePhoto, isRemoving] = useAsyncAction(() => deletePhoto().unwrap());
  const [uploadPhoto, isUploading] = useAsyncAction(async pickedFile => {
    const file = await compressor.compressImage(pickedFile);
    const account = await dispatch(uploadFile({url: '/me/photo', file}));
    await dispatch(storeAccount(account));
    dispatch(invalidateTag('accounts'));
    showToast({message: 'Photo saved'});
  });

  const isBusy = isUploading || isRemoving;
  const label = user.photoUrl ? 'Change photo' : 'Add a photo';

  return (
    <>
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        disabled={isBusy}
        style={styles.row}
        onPress={() => setIsSheetVisible(true)}>
        {user.photoUrl ? (
          <Avatar person={user} size={PHOTO_SIZE} />
        ) : (
          <IconCircle icon={CameraIcon} tone="warning" size={PHOTO_SIZE} />
        )}
        <View style={styles.texts}>
          <Text variant="label">{label}</Text>
          {!isTextLarge && (
            <Text variant="caption" color="textSecondary">
              It helps people remember you.
            </Text>
          )}
        </View>
        {isBusy && <ActivityIndicator aria-hidden color={colors.text} />}
      </Touchable>
      <ImageSourceSheet
        isVisible={isSheetVisible}
        title="Profile photo"
        onPick={uploadPhoto}
        onRemove={user.photoUrl ? removePhoto : undefined}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  texts: {flex: 1},
});
