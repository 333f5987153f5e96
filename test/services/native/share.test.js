import './mockNativeLibraries';

import {NativeModules, Platform} from 'react-native';

import {TEMPORARY_DIRECTORY} from '../../../src/services/native/filePaths';
import {fileSystem} from '../../../src/services/native/fileSystem';
import {share} from '../../../src/services/native/share';

const {RNShare} = NativeModules;
const LINK = {title: 'Summit', message: 'Join me', url: 'https://lapel.example.org/events/1'};

beforeEach(() => RNShare.open.mockResolvedValue({success: true}));

test('shareLink puts the URL where the platform reads it', async () => {
  await share.shareLink(LINK);

  expect(RNShare.open.mock.lastCall[0]).toMatchObject(
    Platform.select({
      ios: {message: 'Join me', urls: [LINK.url]},
      android: {message: `Join me\n${LINK.url}`},
    }),
  );
});

test('shareLink resolves when the sheet is dismissed', async () => {
  RNShare.open.mockResolvedValue({success: false});

  await expect(share.shareLink(LINK)).resolves.toBeUndefined();
});

test('shareFile shares a temporary copy under fileName', async () => {
  const uri = await fileSystem.writeTextFile('export.tmp', 'name,email');
  const expectedUrl = `file://${TEMPORARY_DIRECTORY}/shared/Q1-Q2%20members.csv`;

  await share.shareFile({uri, mimeType: 'text/csv', fileName: 'Q1/Q2 members.csv'});

  expect(RNShare.open.mock.lastCall[0]).toMatchObject(
    Platform.select({ios: {urls: [expectedUrl]}, android: {url: expectedUrl}}),
  );
});

test('shareFile resolves when the sheet is dismissed', async () => {
  const uri = await fileSystem.writeTextFile('export.tmp', 'name,email');
  RNShare.open.mockResolvedValue({success: false});

  const sharing = share.shareFile({uri, mimeType: 'text/csv', fileName: 'members.csv'});

  await expect(sharing).resolves.toBeUndefined();
});
