import './mockNativeLibraries';

import Clipboard from '@react-native-clipboard/clipboard';

import {clipboard} from '../../../src/services/native/clipboard';

test('copyText writes to the system clipboard', () => {
  clipboard.copyText('https://lapel.example.org/cards/1');

  expect(Clipboard.setString).toHaveBeenCalledWith('https://lapel.example.org/cards/1');
});
