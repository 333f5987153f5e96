import {useState} from 'react';

import {showToast} from '../../../components/feedback/toast';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useServices} from '../../../services/ServicesContext';

export function useSaveToPhone({name, title, company, email, phone}) {
  const {contacts, linking} = useServices();
  const [isDenied, setIsDenied] = useState(false);

  const [saveToPhone, isSaving] = useAsyncAction(async () => {
    const result = await contacts.saveContact({name, title, company, email, phone});
    if (result === 'denied') {
      setIsDenied(true);
    } else {
      showToast({message: 'Saved to your phone’s contacts'});
    }
  });

  async function openSettings() {
    await linking.openSettings();
    setIsDenied(false);
  }

  return {saveToPhone, isSaving, isDenied, openSettings};
}
