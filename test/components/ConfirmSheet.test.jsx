import {fireEvent, screen} from '@testing-library/react-native';

import ConfirmSheet from '../../src/components/sheets/ConfirmSheet';
import {renderComponent} from './renderComponent';

jest.useFakeTimers();

async function renderSheet({isBusy}) {
  const onClose = jest.fn();
  await renderComponent(
    <ConfirmSheet
      isVisible
      title="Delete contact?"
      confirmLabel="Delete"
      isBusy={isBusy}
      onClose={onClose}
    />,
  );
  return {onClose};
}

test("Android's Back closes the sheet", async () => {
  const {onClose} = await renderSheet({isBusy: false});

  fireEvent(screen.getByText('Delete contact?'), 'requestClose');

  expect(onClose).toHaveBeenCalled();
});

test('a busy sheet ignores a press on the backdrop', async () => {
  const {onClose} = await renderSheet({isBusy: true});

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(onClose).not.toHaveBeenCalled();
});
