import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {useServices} from '../../../services/ServicesContext';
import {selectCacheDirectory} from '../../../store/sessionSlice';

/** Returns `[text, setText]` for the conversation's unsent text, which survives a restart. */
export function useDraft(conversationId) {
  const {storage} = useServices();
  const storageKey = `${useSelector(selectCacheDirectory)}/drafts/${conversationId}`;
  const [text, setText] = useState(null);

  useEffect(() => {
    storage.getItem(storageKey).then(storedText => setText(typedText => typedText ?? storedText));
  }, [storage, storageKey]);

  function updateText(newText) {
    setText(newText);
    return newText ? storage.setItem(storageKey, newText) : storage.removeItem(storageKey);
  }

  return [text ?? '', updateText];
}
