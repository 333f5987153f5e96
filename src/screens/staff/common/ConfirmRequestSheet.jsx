import {useState} from 'react';

import Banner from '../../../components/feedback/Banner';
import {showToast} from '../../../components/feedback/toast';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {getErrorMessage} from '../../../utils/errors';

/**
 * A ConfirmSheet that awaits `onConfirm` and shows its error. `onSuccess` runs once the sheet has
 * left the screen, so it can navigate.
 */
export default function ConfirmRequestSheet({
  successMessage,
  onConfirm,
  onSuccess,
  onClose,
  children,
  ...sheetProps
}) {
  const [request, setRequest] = useState({status: 'idle'});

  async function sendRequest() {
    setRequest({status: 'pending'});
    try {
      await onConfirm();
      setRequest({status: 'succeeded'});
      showToast({message: successMessage});
      onClose();
    } catch (error) {
      setRequest({status: 'failed', error});
    }
  }

  function handleDismiss() {
    setRequest({status: 'idle'});
    if (request.status === 'succeeded') {
      onSuccess?.();
    }
  }

  return (
    <ConfirmSheet
      isBusy={request.status === 'pending'}
      onConfirm={sendRequest}
      onClose={onClose}
      onDismiss={handleDismiss}
      {...sheetProps}>
      {children}
      {request.error && <Banner tone="danger" message={getErrorMessage(request.error)} />}
    </ConfirmSheet>
  );
}
