import {act, fireEvent, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Modal} from 'react-native';

import ActionSheet from '../../src/components/sheets/ActionSheet';
import {renderComponent} from './renderComponent';

jest.useFakeTimers();

function ShareSheet({onShare}) {
  const [isVisible, setIsVisible] = useState(true);

  return (
    <ActionSheet
      isVisible={isVisible}
      actions={[{label: 'Share', onPress: onShare}]}
      onClose={() => setIsVisible(false)}
    />
  );
}

async function pressSheetButton(name) {
  const onShare = jest.fn();
  await renderComponent(<ShareSheet onShare={onShare} />);
  fireEvent.press(screen.getByRole('button', {name}));
  return {onShare};
}

function emitModalDismiss() {
  act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
}

test('does not run the action while the modal is closing', async () => {
  const {onShare} = await pressSheetButton('Share');

  expect(onShare).not.toHaveBeenCalled();
});

test('runs the action when the modal reports its dismissal', async () => {
  const {onShare} = await pressSheetButton('Share');

  emitModalDismiss();

  expect(onShare).toHaveBeenCalled();
});

test('runs the action after a timeout if the modal reports no dismissal', async () => {
  const {onShare} = await pressSheetButton('Share');

  act(() => jest.runAllTimers());

  expect(onShare).toHaveBeenCalled();
});

test('runs the action once when both the dismissal and the timeout occur', async () => {
  const {onShare} = await pressSheetButton('Share');

  emitModalDismiss();
  act(() => jest.runAllTimers());

  expect(onShare).toHaveBeenCalledTimes(1);
});

test('runs no action after Cancel', async () => {
  const {onShare} = await pressSheetButton('Cancel');

  act(() => jest.runAllTimers());

  expect(onShare).not.toHaveBeenCalled();
});
