import './mockNativeLibraries';

import {Image} from 'react-native';
import {Image as ImageCompressor} from 'react-native-compressor';

import {compressor} from '../../../src/services/native/compressor';
import {fileSystem} from '../../../src/services/native/fileSystem';

test('compressImage describes the compressed file, not the original', async () => {
  const uri = await fileSystem.writeTextFile('compressed.jpg', '12345');
  ImageCompressor.compress.mockResolvedValue(uri);
  jest.spyOn(Image, 'getSize').mockResolvedValue({width: 1600, height: 1200});

  const file = await compressor.compressImage({
    uri: 'file:///cache/1.png',
    type: 'image/png',
    size: 900,
  });

  expect(file).toEqual({
    uri,
    name: 'photo.jpeg',
    type: 'image/jpeg',
    size: 5,
    width: 1600,
    height: 1200,
  });
});

test('compressImage accepts the single-slash file URI that Android returns', async () => {
  const uri = await fileSystem.writeTextFile('compressed.jpg', '12345');
  ImageCompressor.compress.mockResolvedValue(uri.replace('file:///', 'file:/'));
  jest.spyOn(Image, 'getSize').mockResolvedValue({width: 1600, height: 1200});

  const file = await compressor.compressImage({uri: 'file:///cache/1.jpg'});

  expect(file).toMatchObject({uri, size: 5});
});
