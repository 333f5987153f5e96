import {StyleSheet, View} from 'react-native';
import UserIcon from 'react-native-heroicons/outline/UserIcon';

import {avatarTints, radii, sizes} from '../../theme';
import {selectById} from '../../utils/selectById';
import {getInitials} from '../../utils/text';
import Text from '../text/Text';
import RemoteImage from './RemoteImage';

const MAX_THUMBNAIL_SIZE = 64;

/** The initials stay behind the photo, so they show while it loads or if it fails to load. */
export default function Avatar({person, size = sizes.touchTarget, style}) {
  const {id, name, photoUrl, thumbnailUrl, isDeleted} = person ?? {};
  const tint = selectById(avatarTints, id ?? name);
  const initials = isDeleted ? '' : getInitials(name);
  const url = size <= MAX_THUMBNAIL_SIZE ? (thumbnailUrl ?? photoUrl) : (photoUrl ?? thumbnailUrl);

  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, backgroundColor: tint.background}, style]}>
      {initials ? (
        <Text
          variant="label"
          allowFontScaling={false}
          style={{color: tint.foreground, fontSize: size * 0.36, lineHeight: size * 0.5}}>
          {initials}
        </Text>
      ) : (
        <UserIcon size={size / 2} color={tint.foreground} />
      )}
      {Boolean(url) && <RemoteImage url={url} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
