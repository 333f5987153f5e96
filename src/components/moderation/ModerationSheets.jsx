import DeferredConfirmSheet from '../sheets/DeferredConfirmSheet';
import ReportSheet from './ReportSheet';

/** Takes the `sheetProps` of `useModeration`. */
export default function ModerationSheets({
  person,
  messageId,
  isBlocked,
  openSheet,
  onBlock,
  onReport,
  onClose,
}) {
  if (!person) {
    return null;
  }
  return (
    <>
      <ReportSheet
        key={messageId ?? person.id}
        isVisible={openSheet === 'report'}
        person={person}
        isAboutMessage={Boolean(messageId)}
        onReport={onReport}
        onBlock={isBlocked ? undefined : onBlock}
        onClose={onClose}
      />
      <DeferredConfirmSheet
        isVisible={openSheet === 'block'}
        title={`Block ${person.name}?`}
        message="They can’t message you or find you in the directory, and you won’t see their messages in groups or event rooms. We don’t notify them. You can unblock them in Settings."
        confirmLabel="Block"
        isDestructive
        onConfirm={onBlock}
        onClose={onClose}
      />
    </>
  );
}
