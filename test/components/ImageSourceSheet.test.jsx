import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useState} from 'react';

import ImageSourceSheet from '../../src/components/sheets/ImageSourceSheet';
import {createTestServices, PICKED_IMAGE} from '../standIns/createTestServices';
import {renderComponent} from './renderComponent';

function OpenSheet({onPick}) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <ImageSourceSheet isVisible={isVisible} onPick={onPick} onClose={() => setIsVisible(false)} />
  );
}

test('passes the picked file to onPick', async () => {
  const onPick = jest.fn();
  await renderComponent(<OpenSheet onPick={onPick} />);

  fireEvent.press(screen.getByText('Choose from library'));

  await waitFor(() => expect(onPick).toHaveBeenCalledWith(PICKED_IMAGE));
});

test('hides the camera when its permission is already denied', async () => {
  const services = createTestServices();
  services.camera.setPermission('denied');

  await renderComponent(<OpenSheet />, {services});

  expect(screen.queryByText('Take a photo')).toBeNull();
});

test('replaces a source with an explanation after it is denied', async () => {
  const {imagePicker} = await renderComponent(<OpenSheet />);
  imagePicker.pickImage.mockResolvedValue({status: 'denied'});

  fireEvent.press(screen.getByText('Choose from library'));

  await screen.findByText('Photo access is off.');
  expect(screen.queryByText('Choose from library')).toBeNull();
});
