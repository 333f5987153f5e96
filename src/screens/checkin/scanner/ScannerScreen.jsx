import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import BoltIcon from 'react-native-heroicons/outline/BoltIcon';
import SolidBoltIcon from 'react-native-heroicons/solid/BoltIcon';
import {useDispatch} from 'react-redux';

import IconButton from '../../../components/buttons/IconButton';
import CameraGate from '../../../components/camera/CameraGate';
import ErrorState from '../../../components/feedback/ErrorState';
import Screen from '../../../components/layout/Screen';
import FontScaleLimit from '../../../components/text/FontScaleLimit';
import {useScanDeduplication} from '../../../hooks/useScanDeduplication';
import {invalidateTag, useListCheckinEventsInfiniteQuery} from '../../../services/api';
import {useTheme} from '../../../ThemeContext';
import {isInaccessible} from '../../../utils/errors';
import {useTicketList} from '../useTicketList';
import CodeEntrySheet from './CodeEntrySheet';
import ResultPanel from './ResultPanel';
import ScannerHeader from './ScannerHeader';
import SyncStatus from './SyncStatus';
import {useScanner} from './useScanner';

const CAMERA_PROMPT = {tone: 'neutral', title: 'Point at a ticket’s QR code'};
const NO_CAMERA_PROMPT = {tone: 'neutral', title: 'Or check in by hand'};

export default function ScannerScreen({navigation, route}) {
  const {eventId} = route.params;
  const dispatch = useDispatch();
  const {colors} = useTheme();
  const {list, error, refreshList} = useTicketList(eventId);
  const {notice, submitCode, clearNotice} = useScanner(eventId, list?.event.timezone);
  const handleCodeScanned = useScanDeduplication(submitCode);
  const [cameraStatus, setCameraStatus] = useState('checking');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const hasCamera = cameraStatus === 'checking' || cameraStatus === 'granted';

  // Caches the event picker, which leads back here after an offline cold start.
  useListCheckinEventsInfiniteQuery();
  // The screens below show check-in counts, and refetch them once instead of after each scan.
  useEffect(
    () => navigation.addListener('beforeRemove', () => dispatch(invalidateTag('checkin'))),
    [dispatch, navigation],
  );

  function openSearch() {
    clearNotice();
    navigation.navigate('CheckinSearch', {eventId});
  }

  if (isInaccessible(error)) {
    return (
      <Screen title="Check-in scanner">
        <ErrorState error={error} onRetry={refreshList} />
      </Screen>
    );
  }

  const torchButton = (
    <IconButton
      icon={isTorchOn ? SolidBoltIcon : BoltIcon}
      color={isTorchOn ? 'accent' : 'onHeader'}
      label={isTorchOn ? 'Turn off the flashlight' : 'Turn on the flashlight'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <View style={[styles.screen, {backgroundColor: colors.background}]}>
      <ScannerHeader list={list} isOverCamera={hasCamera} right={hasCamera && torchButton}>
        <SyncStatus eventId={eventId} list={list} hasDownloadFailed={Boolean(error)} />
      </ScannerHeader>
      <CameraGate
        purpose="scan tickets"
        isActive={!isEnteringCode}
        isTorchOn={isTorchOn}
        onCodeScanned={handleCodeScanned}
        onStatusChange={setCameraStatus}
      />
      <FontScaleLimit maxScale={1.4}>
        <ResultPanel
          notice={notice ?? (hasCamera ? CAMERA_PROMPT : NO_CAMERA_PROMPT)}
          onFindByName={openSearch}
          onEnterCode={() => setIsEnteringCode(true)}
          onScanNext={clearNotice}
          style={hasCamera && styles.panelOverCamera}
        />
      </FontScaleLimit>
      <CodeEntrySheet
        isVisible={isEnteringCode}
        onSubmit={submitCode}
        onClose={() => setIsEnteringCode(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  panelOverCamera: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
