import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Card from './Card';

const AVATAR_BORDER_WIDTH = 4;

/** A Card with the element `avatar`, `avatarSize` points wide, centered on its top edge. */
export default function AvatarCard({avatar, avatarSize, style, children}) {
  const {colors} = useTheme();
  const overlap = avatarSize / 2 + AVATAR_BORDER_WIDTH;

  return (
    <View>
      <View style={[styles.avatar, {marginBottom: -overlap, backgroundColor: colors.surface}]}>
        {avatar}
      </View>
      <Card style={[{paddingTop: overlap + spacing.md}, style]}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {zIndex: 1, alignSelf: 'center', padding: AVATAR_BORDER_WIDTH, borderRadius: radii.pill},
});
