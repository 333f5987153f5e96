import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, useEffect, useLayoutEffect, useRef, useState} from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useReduceMotion} from '../../hooks/useReduceMotion';
import {MAX_FONT_SCALE, radii, sizes, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import ToastHost from '../feedback/ToastHost';
import {SurfaceContext} from '../layout/SurfaceContext';
import FontScaleLimit from '../text/FontScaleLimit';
import Text from '../text/Text';

// Modal calls `onDismiss` on iOS only. The timeout covers Android, and a dismissal that iOS omits
// because the modal was never presented.
const DISMISS_TIMEOUT_MS = Platform.OS === 'android' ? 0 : 600;
const SLIDE_DISTANCE = 160;
const SLIDE_DURATION_MS = 240;

// Parents often clear a sheet's data as they close it, so the content is frozen while it fades out.
const SheetContent = memo(
  ({children}) => (
    <SurfaceContext value="surface">
      <FontScaleLimit maxScale={MAX_FONT_SCALE}>{children}</FontScaleLimit>
    </SurfaceContext>
  ),
  (previousProps, nextProps) => !nextProps.isVisible,
);

/**
 * `onClose` asks the parent to clear `isVisible`. `onDismiss` runs once the sheet has left the
 * screen, when another modal can be presented. Clear `isScrollable` if `children` is a list.
 */
export default function BottomSheet({
  isVisible,
  title,
  headerRight,
  footer,
  isScrollable = true,
  onClose,
  onDismiss,
  children,
}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReduceMotion();
  const translateY = useSlideAnimation(isVisible, isMotionReduced);
  const handleDismiss = useDismissHandler(isVisible, onDismiss);
  useCloseOnBlur(isVisible, onClose);

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useLayoutEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title ?? 'Options'}
      animationType={isMotionReduced ? 'none' : 'fade'}
      visible={isVisible}
      onRequestClose={onClose}
      onDismiss={handleDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.container,
          !isVisible && styles.closing,
          {backgroundColor: colors.backdrop},
        ]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={[styles.backdrop, {minHeight: insets.top + sizes.touchTarget}]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              paddingBottom: insets.bottom,
              backgroundColor: colors.surface,
              transform: [{translateY}],
            },
          ]}>
          <SheetContent isVisible={isVisible}>
            {Boolean(title) && (
              <View style={styles.header}>
                <Text role="heading" variant="title" style={styles.title}>
                  {title}
                </Text>
                {headerRight}
              </View>
            )}
            {isScrollable ? (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
          </SheetContent>
        </Animated.View>
        {isVisible && <ToastHost />}
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A link or a notification can open another screen, which the sheet would otherwise cover. */
function useCloseOnBlur(isVisible, onClose) {
  const navigation = useNavigation();

  useEffect(
    () => (isVisible ? navigation.addListener('blur', () => onClose()) : undefined),
    [isVisible, navigation, onClose],
  );
}

function useSlideAnimation(isVisible, isMotionReduced) {
  const [translateY] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (!isVisible || isMotionReduced) {
      return undefined;
    }
    translateY.setValue(SLIDE_DISTANCE);
    Animated.timing(translateY, {
      toValue: 0,
      duration: SLIDE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
    return () => translateY.setValue(0);
  }, [isMotionReduced, isVisible, translateY]);

  return translateY;
}

/** Returns Modal's `onDismiss` handler, and calls `onDismiss` exactly once for each closing. */
function useDismissHandler(isVisible, onDismiss) {
  const isPresentedRef = useRef(false);
  const onDismissRef = useRef(onDismiss);

  useEffect(() => {
    onDismissRef.current = onDismiss;
  });

  const handleDismiss = useCallback(() => {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onDismissRef.current?.();
    }
  }, []);

  useEffect(() => {
    if (isVisible) {
      isPresentedRef.current = true;
    } else if (isPresentedRef.current) {
      const timeoutId = setTimeout(handleDismiss, DISMISS_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }
    return undefined;
  }, [handleDismiss, isVisible]);

  return handleDismiss;
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
  closing: {pointerEvents: 'none'},
  backdrop: {flexGrow: 1, outlineStyle: 'solid', outlineWidth: 0},
  sheet: {
    flexShrink: 1,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: 14,
  },
  title: {flexShrink: 1},
  content: {gap: 14, paddingHorizontal: spacing.xl, paddingBottom: spacing.lg},
  footer: {paddingTop: spacing.sm},
});
