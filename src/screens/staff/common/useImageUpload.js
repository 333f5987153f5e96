import {useDispatch} from 'react-redux';

import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {uploadFile} from '../../../services/api/transfers';
import {useServices} from '../../../services/ServicesContext';

/** Returns `[uploadImage(file), isUploading]`. `onUploaded` receives the image's `{id, url}`. */
export function useImageUpload(onUploaded) {
  const dispatch = useDispatch();
  const {compressor} = useServices();

  return useAsyncAction(async pickedFile => {
    // The compressor writes JPEG, which would turn a transparent background black.
    const file =
      pickedFile.type === 'image/png' ? pickedFile : await compressor.compressImage(pickedFile);
    onUploaded(await dispatch(uploadFile({url: '/staff/images', file})));
  });
}
