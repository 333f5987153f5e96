import {useEffect, useState} from 'react';
import CameraIcon from 'react-native-heroicons/outline/CameraIcon';
import PhotoIcon from 'react-native-heroicons/outline/PhotoIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';

import {useServices} from '../../services/ServicesContext';
import Banner from '../feedback/Banner';
import ActionSheet from './ActionSheet';

const SOURCES = [
  {source: 'camera', label: 'Take a photo', icon: CameraIcon},
  {source: 'library', label: 'Choose from library', icon: PhotoIcon},
];

const FAILURE_TEXTS = {
  camera: {
    denied: {title: 'Camera access is off.', message: 'Turn it on in Settings to take a photo.'},
    unavailable: {title: 'No camera found.', message: 'Choose a photo from your library instead.'},
  },
  library: {
    denied: {title: 'Photo access is off.', message: 'Turn it on in Settings to choose a photo.'},
    unavailable: {title: 'That photo couldn’t be opened.', message: 'Try another one.'},
  },
};

/**
 * Calls `onClose` as soon as an option is chosen, and `onPick` after the system picker returns, so
 * it must stay mounted while hidden. If the picker fails, the sheet reopens with the reason.
 */
export default function ImageSourceSheet({
  isVisible,
  title = 'Add a photo',
  onPick,
  onRemove,
  onClose,
}) {
  const {camera, imagePicker, linking} = useServices();
  const [failure, setFailure] = useState(null);
  const [isReopened, setIsReopened] = useState(false);
  const deniedSource = failure?.status === 'denied' ? failure.source : null;

  useEffect(() => {
    if (isVisible) {
      camera
        .getPermission()
        .then(status => setFailure(status === 'denied' ? {source: 'camera', status} : null));
    }
  }, [camera, isVisible]);

  async function pickImage(source) {
    const {status, file} = await imagePicker.pickImage(source);
    if (status === 'picked') {
      onPick(file);
    } else if (status !== 'cancelled') {
      setFailure({source, status});
      setIsReopened(true);
    }
  }

  function closeSheet() {
    setIsReopened(false);
    onClose();
  }

  function openSettings() {
    closeSheet();
    linking.openSettings();
  }

  const sourceActions = SOURCES.filter(({source}) => source !== deniedSource).map(
    ({source, ...action}) => ({
      ...action,
      onPress: () => pickImage(source),
    }),
  );
  const removeAction = onRemove && {
    label: 'Remove photo',
    icon: TrashIcon,
    isDestructive: true,
    onPress: onRemove,
  };

  return (
    <ActionSheet
      isVisible={isVisible || isReopened}
      title={title}
      actions={[...sourceActions, removeAction]}
      onClose={closeSheet}>
      {failure && (
        <Banner
          tone="warning"
          action={deniedSource && {label: 'Open Settings', onPress: openSettings}}
          {...FAILURE_TEXTS[failure.source][failure.status]}
        />
      )}
    </ActionSheet>
  );
}
