import BlockSheet from './BlockSheet';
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
      <BlockSheet
        isVisible={openSheet === 'block'}
        person={person}
        onBlock={onBlock}
        onClose={onClose}
      />
    </>
  );
}
