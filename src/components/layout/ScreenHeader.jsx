import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../theme';
import BackButton from '../buttons/BackButton';
import Text from '../text/Text';
import HeaderBackground from './HeaderBackground';

/** The 'standard' `variant` has a back button. `children` go below the title. */
export default function ScreenHeader({
  title,
  overline,
  variant = 'standard',
  right,
  extension,
  children,
}) {
  const isLarge = variant === 'large';

  return (
    <HeaderBackground extension={extension}>
      <View style={styles.row}>
        {!isLarge && (
          <View style={[styles.actions, styles.side]}>
            <BackButton />
          </View>
        )}
        <View style={isLarge ? styles.largeTitles : styles.standardTitles}>
          {Boolean(overline) && (
            <Text
              variant="caption"
              color="onHeaderSecondary"
              numberOfLines={isLarge ? 2 : 1}
              style={!isLarge && styles.centered}>
              {overline}
            </Text>
          )}
          {Boolean(title) && (
            <Text
              role="heading"
              variant={isLarge ? 'display' : 'heading'}
              color="onHeader"
              numberOfLines={2}
              // A large title already has the size of body text at 200%.
              allowFontScaling={!isLarge}
              style={!isLarge && styles.centered}>
              {title}
            </Text>
          )}
        </View>
        <View style={[styles.actions, styles.rightActions, !isLarge && styles.side]}>{right}</View>
      </View>
      {children}
    </HeaderBackground>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  actions: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  rightActions: {justifyContent: 'flex-end'},
  side: {minWidth: sizes.touchTarget},
  largeTitles: {flex: 1},
  standardTitles: {flex: 1, paddingHorizontal: spacing.xs},
  centered: {textAlign: 'center'},
});
