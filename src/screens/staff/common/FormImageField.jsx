import {useField, useFormikContext} from 'formik';
import {useEffect, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';

import Touchable from '../../../components/buttons/Touchable';
import Icon from '../../../components/graphics/Icon';
import RemoteImage from '../../../components/graphics/RemoteImage';
import Field from '../../../components/inputs/Field';
import ImageSourceSheet from '../../../components/sheets/ImageSourceSheet';
import Text from '../../../components/text/Text';
import {radii, spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import {useImageUpload} from './useImageUpload';

/**
 * Uploads a picked image, and stores its id in the field `name`. `noun` names it in labels.
 * `shape` is 'banner', 'square' or 'circle'.
 */
export default function FormImageField({name, noun, shape}) {
  const {colors} = useTheme();
  const {setFieldValue, validateForm} = useFormikContext();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [uploadImage, isUploading] = useImageUpload(image => setFieldValue(name, image.id));
  const [{value: imageId}, {error, touched}] = useField({
    name,
    validate: () => (isUploading ? 'Wait for the upload to finish.' : undefined),
  });
  const label = `${imageId ? 'Change' : 'Add'} ${noun}`;

  useEffect(() => {
    validateForm();
  }, [isUploading, validateForm]);

  return (
    <Field error={touched ? error : undefined}>
      <Touchable
        aria-label={label}
        aria-busy={isUploading}
        disabled={isUploading}
        isDimmed={false}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}>
        <View style={[styles.frame, styles[shape], {backgroundColor: colors.surfaceMuted}]}>
          {isUploading ? (
            <ActivityIndicator aria-hidden color={colors.textSecondary} />
          ) : (
            <Icon icon={PhotoIcon} size={32} color="textSecondary" />
          )}
          {imageId && !isUploading && (
            <RemoteImage
              url={`/images/${imageId}`}
              resizeMode={shape === 'square' ? 'contain' : 'cover'}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <Text variant="label">{isUploading ? 'Uploading…' : label}</Text>
      </Touchable>
      <ImageSourceSheet
        isVisible={isSheetVisible}
        title={label}
        onPick={uploadImage}
        onRemove={imageId && (() => setFieldValue(name, null))}
        onClose={() => setIsSheetVisible(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', gap: spacing.sm},
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  banner: {alignSelf: 'stretch', height: 128, borderRadius: radii.button},
  square: {width: 96, height: 96, borderRadius: radii.card},
  circle: {width: 96, height: 96, borderRadius: radii.pill},
});
