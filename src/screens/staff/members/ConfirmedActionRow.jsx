import {useRef, useState} from 'react';
import {ActivityIndicator} from 'react-native';

import ConfirmSheet from '../../../components/ConfirmSheet';
import ListRow from '../../../components/ListRow';
import {showToast} from '../../../components/toast';
import {useAsyncAction} from '../../../hooks/useAsyncAction';

/**
 * A ListRow that asks before it runs the async `action`. `confirmation` holds ConfirmSheet's texts.
 * `action` starts once the sheet has closed, because its result can unmount this row.
 */
export default function ConfirmedActionRow({confirmation, action, successMessage, ...rowProps}) {
  const [isConfirming, setIsConfirming] = useState(false);
  const isConfirmedRef = useRef(false);

  const [runAction, isRunning] = useAsyncAction(async () => {
    await action();
    showToast({message: successMessage});
  });

  function closeSheet(isConfirmed) {
    isConfirmedRef.current = isConfirmed;
    setIsConfirming(false);
  }

  return (
    <>
      <ListRow
        chevron={false}
        disabled={isRunning}
        trailing={isRunning && <ActivityIndicator />}
        onPress={() => setIsConfirming(true)}
        {...rowProps}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive={rowProps.tone === 'danger'}
        onConfirm={() => closeSheet(true)}
        onClose={() => closeSheet(false)}
        onDismiss={() => isConfirmedRef.current && runAction()}
        {...confirmation}
      />
    </>
  );
}
