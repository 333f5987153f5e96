import {stat} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native';
import {Image as ImageCompressor} from 'react-native-compressor';

import {convertUriToPath} from './filePaths';
import {moveToTemporaryDirectory} from './fileSystem';

// On iOS, version 2.0.3 replaces each numeric option with its default, so these are the defaults.
const MAX_SIDE_LENGTH = 1280;
const JPEG_QUALITY = 0.8;

export const compressor = {
  async compressImage(file) {
    // The library would enlarge a smaller image.
    if (Math.max(file.width, file.height) <= MAX_SIDE_LENGTH) {
      return file;
    }
    const outputUri = await ImageCompressor.compress(file.uri, {
      compressionMethod: 'manual',
      maxWidth: MAX_SIDE_LENGTH,
      maxHeight: MAX_SIDE_LENGTH,
      quality: JPEG_QUALITY,
      output: 'jpg',
    });
    const uri = await moveToTemporaryDirectory(outputUri);
    const [{size}, {width, height}] = await Promise.all([
      stat(convertUriToPath(uri)),
      Image.getSize(uri),
    ]);
    return {uri, name: 'photo.jpeg', type: 'image/jpeg', size, width, height};
  },
};
