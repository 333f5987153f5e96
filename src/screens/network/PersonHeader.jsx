import {StyleSheet, View} from 'react-native';

import Avatar from '../../components/graphics/Avatar';
import ScreenHeader from '../../components/layout/ScreenHeader';
import Text from '../../components/text/Text';
import {useIsWindowTall} from '../../hooks/useIsWindowTall';
import {spacing} from '../../theme';
import {joinWithDot} from '../../utils/text';
import {useIsKeyboardVisible} from './useIsKeyboardVisible';

/** The header of a profile or contact. `children` are its buttons, hidden while typing. */
export default function PersonHeader({person, right, children}) {
  const isCollapsed = useIsKeyboardVisible();
  // The header does not scroll, so it shrinks on a short screen.
  const isTall = useIsWindowTall();
  const position = joinWithDot(person.title, person.company);
  const textProps = {numberOfLines: 2, style: styles.text};

  return (
    <ScreenHeader title={isCollapsed && person.name} right={right}>
      {!isCollapsed && (
        <>
          <View style={[styles.identity, !isTall && styles.compactIdentity]}>
            <Avatar person={person} size={isTall ? 84 : 52} style={styles.avatar} />
            <Text role="heading" variant="title" color="onHeader" {...textProps}>
              {person.name}
            </Text>
            {Boolean(position) && (
              <Text color="onHeaderSecondary" {...textProps}>
                {position}
              </Text>
            )}
          </View>
          {children}
        </>
      )}
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  // The negative margin puts the avatar between the header's two buttons.
  identity: {alignItems: 'center', marginTop: -42, pointerEvents: 'none'},
  compactIdentity: {marginTop: -60},
  avatar: {marginBottom: spacing.sm},
  text: {textAlign: 'center'},
});
