import {useEffect, useState} from 'react';

const DEBOUNCE_DELAY_MS = 200;

/** `text` follows each keystroke. `query` follows after a pause, and is undefined while blank. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [query, setQuery] = useState(undefined);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim() || undefined), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return {text, setText, query};
}
