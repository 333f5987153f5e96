import {useState} from 'react';
import {useDispatch} from 'react-redux';

import {invalidateTag} from '../../../services/api';
import {uploadFile} from '../../../services/api/transfers';

/**
 * Previews and imports one file. The server keeps no state, so each request uploads it again.
 * `status` is 'idle', 'checking', 'previewed', 'importing', 'imported' or 'failed'.
 */
export function useFileImport({url, cacheTag}) {
  const dispatch = useDispatch();
  const [state, setState] = useState({status: 'idle'});
  const [progress, setProgress] = useState(0);

  function sendFile(file, fields) {
    setProgress(0);
    return dispatch(uploadFile({url, file, fields, onProgress: setProgress}));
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

  async function importFile() {
    const {file, options} = state;
    setState({...state, status: 'importing', error: undefined});
    try {
      setState({status: 'imported', file, options, report: await sendFile(file, options)});
    } catch (error) {
      setState({...state, error});
    }
    // Also after an error, because the server may have committed before its response was lost.
    dispatch(invalidateTag(cacheTag));
  }

  return {
    ...state,
    progress,
    layout: state.report?.layout ?? state.error?.layout,
    previewFile,
    importFile,
    refreshPreview: changedOptions =>
      previewFile(state.file, {...state.options, ...changedOptions}),
  };
}
