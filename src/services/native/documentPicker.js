import {errorCodes, keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';

import {sanitizeFileName} from './filePaths';
import {moveToTemporaryDirectory} from './fileSystem';

const DEFAULT_MIME_TYPE = 'application/octet-stream';

// `types.images` would also admit HEIC, which the server cannot decode.
const IMAGE_TYPES = Platform.select({
  ios: ['public.jpeg', 'public.png'],
  android: ['image/jpeg', 'image/png'],
});

const SPREADSHEET_TYPES = [types.csv, types.plainText, types.xls, types.xlsx];

const TYPES_BY_KIND = {
  presentation: [
    types.pdf,
    ...IMAGE_TYPES,
    types.ppt,
    types.pptx,
    types.doc,
    types.docx,
    types.xls,
    types.xlsx,
  ],
  spreadsheet: SPREADSHEET_TYPES,
  agenda: [types.json, ...SPREADSHEET_TYPES],
};

// A picked URI is readable only temporarily, and on Android it is a `content://` URI.
async function copyToCache(pickedDocument) {
  const name = pickedDocument.name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{uri: pickedDocument.uri, fileName: sanitizeFileName(name)}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return {
    uri: await moveToTemporaryDirectory(copy.localUri),
    name,
    type: pickedDocument.type ?? DEFAULT_MIME_TYPE,
    size: pickedDocument.size ?? 0,
  };
}

export const documentPicker = {
  async pickDocument(kind) {
    try {
      const [pickedDocument] = await pick({type: TYPES_BY_KIND[kind]});
      return {status: 'picked', file: await copyToCache(pickedDocument)};
    } catch (error) {
      return {status: error.code === errorCodes.OPERATION_CANCELED ? 'cancelled' : 'unavailable'};
    }
  },
};
