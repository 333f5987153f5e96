import {ActivityIndicator, StyleSheet, View} from 'react-native';
import ArrowUpTrayIcon from 'react-native-heroicons/outline/ArrowUpTrayIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import IconButton from '../../../components/buttons/IconButton';
import Banner from '../../../components/feedback/Banner';
import Screen from '../../../components/layout/Screen';
import FontScaleLimit from '../../../components/text/FontScaleLimit';
import Text from '../../../components/text/Text';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../services/ServicesContext';
import {spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import {formatMessageTime} from './messageRows';
import {useMessageImage} from './useMessageImage';
import ZoomableImage from './ZoomableImage';

/** Shows the thumbnail, which the conversation has cached, until the full image loads. */
export default function PhotoViewerScreen({navigation, route}) {
  const {message} = route.params;
  const {colors} = useTheme();
  const {share} = useServices();
  const insets = useSafeAreaInsets();
  const thumbnail = useMessageImage(message, 'thumbnail');
  const fullImage = useMessageImage(message, 'full');
  const uri = fullImage.uri ?? thumbnail.uri;
  const [sharePhoto] = useAsyncAction(() =>
    share.shareFile({uri, mimeType: 'image/jpeg', fileName: 'photo.jpg'}),
  );

  const placeholder = fullImage.hasFailed ? (
    <Banner tone="warning" title="This photo didn’t load." message="Check your connection." />
  ) : (
    <ActivityIndicator aria-label="Loading" size="large" color={colors.onHeader} />
  );

  return (
    <Screen
      background="scrim"
      header={
        <View style={[styles.header, {paddingTop: insets.top + spacing.md}]}>
          <IconButton icon={XMarkIcon} label="Close photo" onPress={() => navigation.goBack()} />
          <View style={styles.titles}>
            <FontScaleLimit>
              <Text role="heading" variant="label" color="onHeader" numberOfLines={1}>
                {message.sender?.name ?? 'You'}
              </Text>
              <Text variant="caption" color="onHeaderSecondary" numberOfLines={1}>
                {formatMessageTime(message.sentAt)}
              </Text>
            </FontScaleLimit>
          </View>
          <IconButton icon={ArrowUpTrayIcon} label="Share" disabled={!uri} onPress={sharePhoto} />
        </View>
      }>
      {uri ? (
        <ZoomableImage uri={uri} label={message.body || 'Full-size photo'} />
      ) : (
        <View style={styles.placeholder}>{placeholder}</View>
      )}
      {Boolean(message.body) && (
        <Text
          color="onHeader"
          numberOfLines={3}
          style={[styles.caption, {marginBottom: insets.bottom}]}>
          {message.body}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
  },
  titles: {flex: 1, alignItems: 'center'},
  caption: {padding: spacing.xl, textAlign: 'center'},
  placeholder: {flex: 1, justifyContent: 'center', padding: spacing.lg},
});
