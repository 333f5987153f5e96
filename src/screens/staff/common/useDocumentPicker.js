import {showToast} from '../../../components/feedback/toast';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../services/ServicesContext';

/** Returns `[pickFile, isPicking]`. `onPick` receives a LocalFile of at most `maxMegabytes`. */
export function useDocumentPicker({kind, maxMegabytes, onPick}) {
  const {documentPicker} = useServices();

  return useAsyncAction(async () => {
    const {status, file} = await documentPicker.pickDocument(kind);
    if (file?.size > maxMegabytes * 2 ** 20) {
      showToast({message: `That’s too large. The limit is ${maxMegabytes} MB.`, tone: 'danger'});
    } else if (file) {
      onPick(file);
    } else if (status !== 'cancelled') {
      showToast({message: 'That file couldn’t be opened. Try another one.', tone: 'danger'});
    }
  });
}
