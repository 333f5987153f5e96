import {chooseFile, createLocalFile} from '../chooseFile';
import {hasCamera, requestPermission} from '../deviceSettings';

export const imagePicker = {
  async pickImage(source) {
    if (source === 'camera' && !hasCamera()) {
      return {status: 'unavailable'};
    }
    if (requestPermission(source) === 'denied') {
      return {status: 'denied'};
    }
    const file = await chooseFile('image/jpeg,image/png');
    if (!file) {
      return {status: 'cancelled'};
    }
    const {width, height} = await createImageBitmap(file);
    return {status: 'picked', file: {...createLocalFile(file), width, height}};
  },
};
