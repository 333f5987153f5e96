import {useState} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import BackButton from '../../components/buttons/BackButton';
import OfflineBanner from '../../components/feedback/OfflineBanner';
import Logo from '../../components/graphics/Logo';
import RingPattern from '../../components/graphics/RingPattern';
import FontScaleLimit from '../../components/text/FontScaleLimit';
import Text from '../../components/text/Text';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useIsWindowTall} from '../../hooks/useIsWindowTall';
import {useGetOrganizationQuery} from '../../services/api';
import {radii, sizes, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';

const APP_NAME = 'Lapel';
const LOGO_SIZE = 72;
const ORGANIZATION_LOGO_SIZE = 24;

/** The brand on navy, above a sheet with the form. Both scroll when the keyboard opens. */
export default function AuthLayout({title, subtitle, hasBackButton = false, children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  // On a short screen, the whole brand would push the form's last action out of view.
  const isCompact = !useIsWindowTall();
  const [brandTop, setBrandTop] = useState(0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: colors.header}]}>
      {isCompact ? (
        <RingPattern />
      ) : (
        <RingPattern centerX="50%" centerY={insets.top + brandTop + LOGO_SIZE / 2} />
      )}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={{marginTop: insets.top}}
        contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <View
            style={styles.spacer}
            onLayout={event => setBrandTop(event.nativeEvent.layout.height)}
          />
          <FontScaleLimit maxScale={1}>
            <Brand isCompact={isCompact} />
          </FontScaleLimit>
          <View style={styles.spacer} />
          {hasBackButton && <BackButton style={styles.backButton} />}
        </View>
        <View
          style={[
            styles.sheet,
            {backgroundColor: colors.surface, paddingBottom: Math.max(insets.bottom, spacing.xl)},
          ]}>
          <View style={styles.titles}>
            <Text role="heading" variant="display">
              {title}
            </Text>
            <Text color="textSecondary">{subtitle}</Text>
          </View>
          {!isOnline && <OfflineBanner message="Connect to continue" />}
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

function Brand({isCompact}) {
  const {name, logoUrl} = useGetOrganizationQuery().data ?? {};

  return (
    <View style={styles.brand}>
      <View style={[styles.logotype, isCompact && styles.compactLogotype]}>
        <Logo size={isCompact ? sizes.touchTarget : LOGO_SIZE} />
        <Text variant="display" color="onHeader">
          {APP_NAME}
        </Text>
      </View>
      <View style={styles.organization}>
        {Boolean(logoUrl) && !isCompact && <Logo size={ORGANIZATION_LOGO_SIZE} url={logoUrl} />}
        <Text color="onHeaderSecondary" style={styles.organizationName}>
          {name !== APP_NAME && name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1},
  header: {flexGrow: 1, paddingHorizontal: spacing.xl},
  spacer: {flexGrow: 1, minHeight: spacing.md},
  backButton: {position: 'absolute', top: spacing.md, left: spacing.xl},
  brand: {alignItems: 'center', gap: spacing.xs},
  logotype: {alignItems: 'center', gap: spacing.md},
  compactLogotype: {flexDirection: 'row'},
  // Reserving the line keeps the logo still while the name loads.
  organization: {
    minHeight: ORGANIZATION_LOGO_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  organizationName: {flexShrink: 1},
  sheet: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  titles: {gap: 2, marginBottom: spacing.xs},
});
