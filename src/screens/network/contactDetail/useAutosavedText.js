import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';

const AUTOSAVE_DELAY_MS = 1000;

/**
 * Returns `[text, changeText]`. Calls `onSave(text)` after a pause in typing, when the app leaves
 * the foreground and on unmount. Once the user has typed, `savedText` no longer replaces `text`.
 */
export function useAutosavedText(savedText, onSave) {
  const [draft, setDraft] = useState(null);
  const pendingSave = useRef(null);

  const flushSave = useCallback(() => {
    if (pendingSave.current) {
      const {timer, saveText} = pendingSave.current;
      pendingSave.current = null;
      clearTimeout(timer);
      saveText();
    }
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushSave);
    return () => {
      subscription.remove();
      flushSave();
    };
  }, [flushSave]);

  function changeText(text) {
    setDraft(text);
    clearTimeout(pendingSave.current?.timer);
    pendingSave.current = {
      timer: setTimeout(flushSave, AUTOSAVE_DELAY_MS),
      saveText: () => onSave(text),
    };
  }

  return [draft ?? savedText, changeText];
}
