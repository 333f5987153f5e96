import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {showToast} from '../../../components/feedback/toast';
import {invalidateTag} from '../../../services/api';
import {uploadFile} from '../../../services/api/transfers';
import {describeResult} from './importReport';

const FAILURE_TOAST = {
  message: 'The import didn’t finish. It’s safe to try again.',
  tone: 'danger',
};

/**
 * Previews and imports one file. The server keeps no state, so each request uploads it again.
 * `status` is 'idle', 'checking', 'previewed', 'importing', 'imported' or 'failed'.
 */
export function useFileImport({url, cacheTag, noun}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [state, setState] = useState({status: 'idle'});
  const [uploadProgress, setUploadProgress] = useState(0);

  function sendFile(file, fields) {
    setUploadProgress(0);
    return dispatch(uploadFile({url, file, fields, onProgress: setUploadProgress}));
  }

  async function previewFile(file, options = {}) {
    setState({status: 'checking', file, options});
    try {
      const report = await sendFile(file, {...options, dryRun: true});
      setState({status: 'previewed', file, options, report});
    } catch (error) {
      setState({status: 'failed', file, options, error});
    }
  }

  function showToastIfUnfocused(toast) {
    if (!navigation.isFocused()) {
      showToast(toast);
    }
  }

  async function importFile() {
    const {file, options} = state;
    setState({...state, status: 'importing', error: undefined});
    try {
      const report = await sendFile(file, options);
      setState({status: 'imported', file, options, report});
      showToastIfUnfocused({message: describeResult(report, noun)});
    } catch (error) {
      setState({...state, error});
      showToastIfUnfocused(FAILURE_TOAST);
    }
    // Also after an error, because the server may have committed before its response was lost.
    dispatch(invalidateTag(cacheTag));
  }

  return {
    ...state,
    isBusy: state.status === 'checking' || state.status === 'importing',
    uploadProgress,
    layout: state.report?.layout ?? state.error?.layout,
    previewFile,
    importFile,
    refreshPreview: changedOptions =>
      previewFile(state.file, {...state.options, ...changedOptions}),
  };
}
