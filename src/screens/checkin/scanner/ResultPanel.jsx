import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import CheckCircleIcon from 'react-native-heroicons/solid/CheckCircleIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/solid/ExclamationTriangleIcon';
import XCircleIcon from 'react-native-heroicons/solid/XCircleIcon';

import Button from '../../../components/buttons/Button';
import ButtonRow from '../../../components/buttons/ButtonRow';
import Icon from '../../../components/graphics/Icon';
import Text from '../../../components/text/Text';
import {useContentBottomInset} from '../../../hooks/useContentBottomInset';
import {radii, spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';

const APPEARANCES_BY_TONE = {
  neutral: {background: 'header'},
  success: {background: 'successSolid', icon: CheckCircleIcon},
  warning: {
    background: 'warningSolid',
    foreground: 'onAccent',
    buttonVariant: 'accent',
    icon: ExclamationTriangleIcon,
  },
  danger: {background: 'dangerSolid', icon: XCircleIcon},
};

/** @param {{notice: import('./useScanner').ScanNotice}} props */
export default function ResultPanel({notice, onFindByName, onEnterCode, onScanNext, style}) {
  const {colors} = useTheme();
  const paddingBottom = useContentBottomInset();
  const {tone, title, message, action, isBusy} = notice;
  const appearance = APPEARANCES_BY_TONE[tone];
  const {background, foreground = 'onHeader', buttonVariant = 'header', icon} = appearance;
  const isResult = tone !== 'neutral';

  return (
    <View
      testID="result-panel"
      style={[styles.panel, {backgroundColor: colors[background]}, style]}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, {paddingBottom}]}>
        <View style={styles.summary}>
          {icon && <Icon icon={icon} size={64} color={foreground} strokeWidth={0} />}
          {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
          <Text
            variant={isResult ? 'title' : 'heading'}
            color={foreground}
            style={[styles.text, isResult && styles.resultTitle]}>
            {title}
          </Text>
          {Boolean(message) && (
            <Text color={foreground} style={styles.text}>
              {message}
            </Text>
          )}
        </View>
        {action && (
          <Button
            size="compact"
            variant={buttonVariant}
            style={isResult && styles.cornerAction}
            {...action}
          />
        )}
        <ButtonRow>
          <Button label="Find by name" variant={buttonVariant} onPress={onFindByName} />
          <Button
            label={isResult ? 'Scan next' : 'Enter code'}
            variant="inverse"
            onPress={isResult ? onScanNext : onEnterCode}
          />
        </ButtonRow>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '65%',
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: {gap: spacing.xl, padding: spacing.xl, paddingTop: spacing.xxl},
  summary: {alignItems: 'center', gap: spacing.xs},
  text: {alignSelf: 'stretch', textAlign: 'center'},
  resultTitle: {marginTop: spacing.sm, fontSize: 22, lineHeight: 28},
  cornerAction: {position: 'absolute', top: spacing.xl, right: spacing.xl},
});
