import {useResolveReportMutation} from '../../../services/api';
import ConfirmRequestSheet from '../common/ConfirmRequestSheet';

function getConfirmations({messageId, reportedUser}) {
  const removalText = messageId ? 'The message is removed too. ' : '';
  return {
    dismissed: {
      title: 'Dismiss this report?',
      message: `Nothing changes for ${reportedUser.name}, and nobody is notified.`,
      confirmLabel: 'Yes, dismiss',
      successMessage: 'Report dismissed',
    },
    message_removed: {
      title: 'Remove this message?',
      message:
        'Everyone in the conversation will see “Message deleted” instead. This can’t be undone.',
      confirmLabel: 'Yes, remove',
      successMessage: 'Message removed',
    },
    user_suspended: {
      title: `Suspend ${reportedUser.name}?`,
      message: `They’re signed out everywhere and can’t sign in. ${removalText}You can lift the suspension under Members.`,
      confirmLabel: 'Yes, suspend',
      successMessage: 'Account suspended',
    },
  };
}

/** @param {{report: import('../../../services/api/generated/schema').ReportDetail}} props */
export default function ResolutionSheet({report, resolution, ...sheetProps}) {
  const [resolveReport] = useResolveReportMutation();

  return (
    <ConfirmRequestSheet
      isDestructive={resolution !== 'dismissed'}
      onConfirm={() =>
        resolveReport({reportId: report.id, resolutionRequest: {resolution}}).unwrap()
      }
      {...getConfirmations(report)[resolution]}
      {...sheetProps}
    />
  );
}
