import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {object} from 'yup';

import TextButton from '../../../components/buttons/TextButton';
import ProgressBar from '../../../components/feedback/ProgressBar';
import {showToast} from '../../../components/feedback/toast';
import FormSheet from '../../../components/form/FormSheet';
import FormTextField from '../../../components/form/FormTextField';
import Field from '../../../components/inputs/Field';
import {invalidateTag} from '../../../services/api';
import {uploadFile} from '../../../services/api/transfers';
import {createTextSchema} from '../../../utils/forms';
import {formatFileSize, joinWithDot} from '../../../utils/text';

const uploadSchema = object({title: createTextSchema(200).required('Enter a title.')});

/** "Rates_outlook.pdf" gives "Rates outlook". */
function suggestTitle(fileName) {
  return fileName.replace(/\.\w+$/, '').replace(/_+/g, ' ');
}

/** Visible while `file`, a LocalFile, is not null. */
export default function PresentationUploadSheet({sessionId, file, onClose}) {
  const dispatch = useDispatch();
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);

  async function uploadPresentation(fields) {
    const url = `/staff/sessions/${sessionId}/presentations`;
    abortControllerRef.current = new AbortController();
    const {signal} = abortControllerRef.current;
    setProgress(0);
    try {
      await dispatch(uploadFile({url, file, fields, signal, onProgress: setProgress}));
    } finally {
      // The server can have stored a file whose request was aborted or timed out.
      dispatch(invalidateTag('events'));
      setProgress(null);
    }
  }

  return (
    <FormSheet
      isVisible={file !== null}
      title="Upload presentation"
      message={file && joinWithDot(file.name, formatFileSize(file.size))}
      confirmLabel="Upload"
      initialValues={{title: file ? suggestTitle(file.name) : ''}}
      validationSchema={uploadSchema}
      onSubmit={uploadPresentation}
      onSuccess={() => showToast({message: 'Presentation uploaded'})}
      onClose={onClose}>
      <FormTextField name="title" label="Title" editable={progress === null} submitsForm />
      {progress !== null && (
        <Field
          label={
            progress < 1 ? `Uploading… ${Math.round(progress * 100)}%` : 'Preparing the pages…'
          }>
          <ProgressBar progress={progress} label="Upload progress" />
          <TextButton
            label="Stop the upload"
            color="danger"
            onPress={() => abortControllerRef.current.abort()}
          />
        </Field>
      )}
    </FormSheet>
  );
}
