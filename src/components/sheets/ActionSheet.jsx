import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import Button from '../buttons/Button';
import ListRow from '../lists/ListRow';
import BottomSheet from './BottomSheet';

/**
 * `actions` are `{label, icon, isDestructive, disabled, onPress}`; falsy entries are skipped. The
 * chosen `onPress` runs after the sheet is dismissed, because iOS cannot present a picker, a share
 * sheet or another modal during dismissal. Keep the component mounted while it closes.
 */
export default function ActionSheet({
  isVisible,
  title,
  actions,
  closeLabel = 'Cancel',
  onClose,
  children,
}) {
  const selectedActionRef = useRef(null);

  function selectAction(action) {
    selectedActionRef.current = action;
    onClose();
  }

  function runSelectedAction() {
    const action = selectedActionRef.current;
    selectedActionRef.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onDismiss={runSelectedAction}>
      {children}
      <View style={styles.actions}>
        {actions.filter(Boolean).map(action => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            tone={action.isDestructive ? 'danger' : 'neutral'}
            hasIconCircle
            chevron={false}
            disabled={action.disabled}
            onPress={() => selectAction(action)}
            style={styles.action}
          />
        ))}
      </View>
      <Button label={closeLabel} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: {marginHorizontal: -spacing.xl},
  action: {paddingHorizontal: spacing.xl, paddingVertical: 6},
});
