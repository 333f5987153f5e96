import DeferredConfirmSheet from '../../../components/sheets/DeferredConfirmSheet';

export default function ConfirmDeletionSheet({erasesMessages, ...sheetProps}) {
  const messageOutcome = erasesMessages ? 'are deleted too' : 'stay in their conversations';

  return (
    <DeferredConfirmSheet
      title="Delete your account?"
      message={`This can’t be undone. Your messages and photos ${messageOutcome}.`}
      confirmLabel="Delete forever"
      cancelLabel="Keep my account"
      isDestructive
      {...sheetProps}
    />
  );
}
