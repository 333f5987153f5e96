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
import {useGetOrganizationQuery} from '../../services/api';
import {radii, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';

const APP_NAME = 'Lapel';
const LOGO_SIZE = 72;
const ORGANIZATION_LOGO_SIZE = 24;

/** The brand on navy, above a sheet with the form. Both scroll when the keyboard opens. */
export default function AuthLayout({title, subtitle, hasBackButton = false, children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [brandTop, setBrandTop] = useState(0);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: colors.header}]}>
      <RingPattern centerX="50%" centerY={insets.top + brandTop + LOGO_SIZE / 2} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={{marginTop: insets.top}}
        contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <FontScaleLimit>
            <Brand onLayout={event => setBrandTop(event.nativeEvent.layout.y)} />
          </FontScaleLimit>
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

function Brand({onLayout}) {
  const {name, logoUrl} = useGetOrganizationQuery().data ?? {};

  return (
    <View style={styles.brand} onLayout={onLayout}>
      <Logo size={LOGO_SIZE} />
      <Text variant="display" color="onHeader" style={styles.appName}>
        {APP_NAME}
      </Text>
      <View style={styles.organization}>
        {Boolean(logoUrl) && <Logo size={ORGANIZATION_LOGO_SIZE} url={logoUrl} />}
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
  header: {flexGrow: 1, justifyContent: 'center', padding: spacing.xl},
  backButton: {position: 'absolute', top: spacing.md, left: spacing.xl},
  brand: {alignItems: 'center', gap: spacing.xs},
  appName: {marginTop: spacing.sm},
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
