import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme';
import Button from '../buttons/Button';
import Text from '../text/Text';
import BottomSheet from './BottomSheet';

/** `message` names the consequence. `children` go between it and the buttons. */
export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}) {
  function handleClose() {
    if (!isBusy) {
      onClose();
    }
  }

  return (
    <BottomSheet onClose={handleClose} {...sheetProps}>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={isBusy}
          onPress={() => onConfirm()}
        />
        <Button label={cancelLabel} variant="secondary" disabled={isBusy} onPress={handleClose} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  buttons: {gap: spacing.sm, paddingTop: spacing.xs},
});
