import './mockNativeLibraries';

import {Image} from 'react-native';
import {Image as ImageCompressor} from 'react-native-compressor';

import {compressor} from '../../../src/services/native/compressor';
import {TEMPORARY_DIRECTORY} from '../../../src/services/native/filePaths';
import {createLibraryFile} from './createLibraryFile';

const PHOTO = {uri: 'file:///cache/1.png', type: 'image/png', size: 900, width: 1920, height: 2560};

let outputUri;

beforeEach(async () => {
  outputUri = await createLibraryFile('compressed.jpg', '12345');
  ImageCompressor.compress.mockResolvedValue(outputUri);
  jest.spyOn(Image, 'getSize').mockResolvedValue({width: 960, height: 1280});
});

test('compressImage describes the compressed file, not the original', async () => {
  expect(await compressor.compressImage(PHOTO)).toEqual({
    uri: `file://${TEMPORARY_DIRECTORY}/compressed.jpg`,
    name: 'photo.jpeg',
    type: 'image/jpeg',
    size: 5,
    width: 960,
    height: 1280,
  });
});

test('compressImage accepts the single-slash file URI that Android returns', async () => {
  ImageCompressor.compress.mockResolvedValue(outputUri.replace('file:///', 'file:/'));

  expect(await compressor.compressImage(PHOTO)).toMatchObject({size: 5});
});

test('compressImage keeps the original that Android returns when the output is larger', async () => {
  const {uri} = await compressor.compressImage(PHOTO);
  ImageCompressor.compress.mockResolvedValue(uri);

  expect(await compressor.compressImage({...PHOTO, uri})).toMatchObject({uri, size: 5});
});

test('compressImage does not enlarge a small image', async () => {
  const smallImage = {...PHOTO, width: 300, height: 200};

  expect(await compressor.compressImage(smallImage)).toBe(smallImage);
});
