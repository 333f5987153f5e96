import './mockNativeLibraries';

import {NativeModules, Platform} from 'react-native';

import {documentPicker} from '../../../src/services/native/documentPicker';
import {TEMPORARY_DIRECTORY} from '../../../src/services/native/filePaths';
import {createLibraryFile} from './createLibraryFile';

const {pick, keepLocalCopy} = NativeModules.RNDocumentPicker;

beforeEach(async () => {
  const localUri = await createLibraryFile('members.csv');
  pick.mockResolvedValue([
    {uri: 'content://documents/7', name: 'members.csv', type: 'text/csv', size: 12},
  ]);
  keepLocalCopy.mockResolvedValue([{status: 'success', localUri}]);
});

test('a picked document is returned as a temporary copy', async () => {
  expect(await documentPicker.pickDocument('spreadsheet')).toEqual({
    status: 'picked',
    file: {
      uri: `file://${TEMPORARY_DIRECTORY}/members.csv`,
      name: 'members.csv',
      type: 'text/csv',
      size: 12,
    },
  });
});

test.each([
  ['presentation', {ios: 'com.adobe.pdf', android: 'application/pdf'}],
  ['spreadsheet', {ios: 'public.comma-separated-values-text', android: 'text/csv'}],
  ['agenda', {ios: 'public.json', android: 'application/json'}],
])('the %s kind accepts its main file type', async (kind, expectedTypes) => {
  await documentPicker.pickDocument(kind);

  expect(pick.mock.lastCall[0].type).toContain(Platform.select(expectedTypes));
});

test('dismissing the picker gives cancelled', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await documentPicker.pickDocument('agenda')).toEqual({status: 'cancelled'});
});

test('a failed copy gives unavailable', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'Permission denied'}]);

  expect(await documentPicker.pickDocument('agenda')).toEqual({status: 'unavailable'});
});
