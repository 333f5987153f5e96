import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {AppState} from 'react-native';

const AUTOSAVE_DELAY_MS = 1000;

/**
 * Returns `[text, changeText]`. Calls `onSave(text)` after a pause in typing, and when the app or
 * the screen loses focus. From the first keystroke until the screen loses focus, `savedText` does
 * not replace `text`.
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

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', flushSave);
      return () => {
        subscription.remove();
        flushSave();
        // A screen higher in the stack can edit the same text.
        setDraft(null);
      };
    }, [flushSave]),
  );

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
