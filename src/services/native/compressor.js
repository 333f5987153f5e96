import {stat} from '@dr.pogodin/react-native-fs';
import {Image} from 'react-native';
import {Image as ImageCompressor} from 'react-native-compressor';

import {convertUriToPath} from './filePaths';

const COMPRESSION_OPTIONS = {
  compressionMethod: 'manual',
  maxWidth: 1600,
  maxHeight: 1600,
  quality: 0.8,
  output: 'jpg',
};

export const compressor = {
  async compressImage(file) {
    const outputUri = await ImageCompressor.compress(file.uri, COMPRESSION_OPTIONS);
    // Android returns `file:/path`, which react-native-fs does not recognize as a URI.
    const uri = outputUri.replace(/^file:\/+/, 'file:///');
    const [{size}, {width, height}] = await Promise.all([
      stat(convertUriToPath(uri)),
      Image.getSize(uri),
    ]);
    return {uri, name: 'photo.jpeg', type: 'image/jpeg', size, width, height};
  },
};
