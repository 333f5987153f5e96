import {useState} from 'react';

import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {SECOND_MS} from '../../utils/dates';
import {showToast} from '../feedback/toast';
import TextButton from './TextButton';

const COOLDOWN_SECONDS = 30;

/** Calls the async `onSend`, and then stays disabled while the mail is likely to be in transit. */
export default function SendCodeButton({label = 'Send a new code', wasJustSent = false, onSend}) {
  const currentTime = useCurrentTime(SECOND_MS);
  const [sentAt, setSentAt] = useState(wasJustSent ? currentTime : 0);
  const [sendCode, isSending] = useAsyncAction(async () => {
    await onSend();
    setSentAt(Date.now());
    showToast({message: 'Code sent. Check your email.'});
  });

  const elapsedSeconds = Math.max(0, Math.floor((currentTime - sentAt) / SECOND_MS));
  const remainingSeconds = COOLDOWN_SECONDS - elapsedSeconds;

  return (
    <TextButton
      label={remainingSeconds > 0 ? `Send again in ${remainingSeconds} s` : label}
      disabled={remainingSeconds > 0}
      isBusy={isSending}
      onPress={sendCode}
    />
  );
}
