import {useState} from 'react';
import {ActivityIndicator} from 'react-native';

import {showToast} from '../../../components/feedback/toast';
import ListRow from '../../../components/lists/ListRow';
import DeferredConfirmSheet from '../../../components/sheets/DeferredConfirmSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useTheme} from '../../../ThemeContext';

/**
 * A ListRow that asks before it runs the async `action`. `confirmation` holds ConfirmSheet's texts.
 * `action` starts once the sheet has closed, because its result can unmount this row.
 */
export default function ConfirmedActionRow({confirmation, action, successMessage, ...rowProps}) {
  const {colors} = useTheme();
  const [isConfirming, setIsConfirming] = useState(false);

  const [runAction, isRunning] = useAsyncAction(async () => {
    await action();
    showToast({message: successMessage});
  });

  return (
    <>
      <ListRow
        chevron={false}
        disabled={isRunning}
        trailing={isRunning && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
        onPress={() => setIsConfirming(true)}
        {...rowProps}
      />
      <DeferredConfirmSheet
        isVisible={isConfirming}
        isDestructive={rowProps.tone === 'danger'}
        onConfirm={runAction}
        onClose={() => setIsConfirming(false)}
        {...confirmation}
      />
    </>
  );
}
