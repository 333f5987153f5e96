import {useEffect, useState} from 'react';

import {useAsyncAction} from '../hooks/useAsyncAction';
import {SECOND_MS} from '../utils/dates';
import TextButton from './TextButton';
import {showToast} from './toast';

const COOLDOWN_SECONDS = 30;

/** Calls the async `onSend`, and then stays disabled while the mail is likely to be in transit. */
export default function SendCodeButton({label = 'Send a new code', wasJustSent = false, onSend}) {
  const [remainingSeconds, setRemainingSeconds] = useState(wasJustSent ? COOLDOWN_SECONDS : 0);
  const [sendCode, isSending] = useAsyncAction(async () => {
    await onSend();
    setRemainingSeconds(COOLDOWN_SECONDS);
    showToast({message: 'Code sent. Check your email.'});
  });

  useEffect(() => {
    if (remainingSeconds > 0) {
      const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), SECOND_MS);
      return () => clearTimeout(timer);
    }
  }, [remainingSeconds]);

  return (
    <TextButton
      label={remainingSeconds > 0 ? `Send again in ${remainingSeconds} s` : label}
      disabled={remainingSeconds > 0}
      isBusy={isSending}
      onPress={sendCode}
    />
  );
}
