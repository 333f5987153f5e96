import {useAsyncAction} from '../../hooks/useAsyncAction';
import {formatCount} from '../../utils/text';
import Banner from '../feedback/Banner';
import DeferredConfirmSheet from './DeferredConfirmSheet';

/** Confirms a sign-out and names what is unsent. `onSignOut` runs after the dismissal. */
export default function SignOutSheet({label = 'Sign out', unsentCount, onSignOut, ...sheetProps}) {
  const [runSignOut] = useAsyncAction(onSignOut);

  return (
    <DeferredConfirmSheet
      title={`${label}?`}
      confirmLabel={unsentCount > 0 ? 'Discard and sign out' : label}
      isDestructive
      onConfirm={runSignOut}
      {...sheetProps}>
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          title={`You have ${formatCount(unsentCount, 'unsent item')}.`}
          message="Messages, scans and notes that haven’t been sent will be lost."
        />
      )}
    </DeferredConfirmSheet>
  );
}
