import {StyleSheet, View} from 'react-native';
import QrCodeIcon from 'react-native-heroicons/outline/QrCodeIcon';
import ViewfinderCircleIcon from 'react-native-heroicons/outline/ViewfinderCircleIcon';
import {useSelector} from 'react-redux';

import Button from '../../../components/buttons/Button';
import CameraGate from '../../../components/camera/CameraGate';
import Card from '../../../components/layout/Card';
import Screen from '../../../components/layout/Screen';
import ListRow from '../../../components/lists/ListRow';
import FontScaleLimit from '../../../components/text/FontScaleLimit';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useContentBottomInset} from '../../../hooks/useContentBottomInset';
import {selectQueuedScanCount} from '../../../store/connectionOutbox';
import {radii, spacing} from '../../../theme';
import {formatCount} from '../../../utils/text';
import {useCardScanner} from './useCardScanner';

const INSTRUCTION = {
  icon: ViewfinderCircleIcon,
  tone: 'neutral',
  title: 'Point at their QR code',
  message: 'Ask them to open My card.',
};

export default function ScanCardScreen({navigation}) {
  const {notice = INSTRUCTION, handleCodeScanned} = useCardScanner();
  useAnnouncement(`${notice.title}. ${notice.message}`);
  const queuedCount = useSelector(selectQueuedScanCount);
  const bottom = useContentBottomInset();
  const openMyCard = () => navigation.popTo('MyCard');

  return (
    <Screen
      title="Scan a card"
      offlineMessage={`${queuedCount > 0 ? formatCount(queuedCount, 'scan') : 'Scans are'} saved for later`}>
      <CameraGate
        purpose="scan cards"
        onCodeScanned={handleCodeScanned}
        secondaryAction={{label: 'Share my card by link instead', onPress: openMyCard}}
        style={[styles.camera, {marginBottom: bottom}]}>
        <FontScaleLimit>
          <View style={styles.overlay}>
            <Card isPadded={false}>
              <View role="alert" aria-live="polite">
                <ListRow
                  icon={notice.icon}
                  tone={notice.tone}
                  title={notice.title}
                  subtitle={notice.message}
                />
              </View>
            </Card>
            <Button label="Show my card" icon={QrCodeIcon} variant="accent" onPress={openMyCard} />
          </View>
        </FontScaleLimit>
      </CameraGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  camera: {margin: spacing.lg, overflow: 'hidden', borderRadius: radii.sheet},
  overlay: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
});
