import {copyFile} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import Share from 'react-native-share';

import {convertUriToPath, sanitizeFileName, TEMPORARY_DIRECTORY} from './filePaths';
import {writeAtomically} from './fileSystem';

const SHARE_DIRECTORY = `${TEMPORARY_DIRECTORY}/shared`;

export const share = {
  async shareLink({title, message, url}) {
    // Android's share intent has one text field. iOS builds a link preview from a separate `url`.
    const content =
      Platform.OS === 'ios' ? {message, url} : {message: [message, url].filter(Boolean).join('\n')};
    await Share.open({title, subject: title, ...content, failOnCancel: false});
  },

  async shareFile({uri, mimeType, fileName}) {
    // The recipient sees the name on disk, and Android's FileProvider serves only the cache directory.
    const url = await writeAtomically(`${SHARE_DIRECTORY}/${sanitizeFileName(fileName)}`, toFile =>
      copyFile(convertUriToPath(uri), toFile),
    );
    await Share.open({url, type: mimeType, failOnCancel: false});
  },
};
