import {useState} from 'react';
import FlagIcon from 'react-native-heroicons/outline/FlagIcon';
import NoSymbolIcon from 'react-native-heroicons/outline/NoSymbolIcon';

import {showToast} from '../components/feedback/toast';
import {
  useBlockUserMutation,
  useCreateReportMutation,
  useListBlockedUserIdsQuery,
} from '../services/api';
import {useAsyncAction} from './useAsyncAction';
import {useCurrentUser} from './useCurrentUser';
import {useUnblockAction} from './useUnblockAction';

const REPORT_SENT_TOAST = {message: 'Report sent. Staff will review it.'};
const REPORT_WAITING_TOAST = {
  message: 'Report saved. They’re the only staff member, so it waits until there’s another.',
  tone: 'warning',
};

/**
 * Returns the Report and Block `actions` of an ActionSheet, and the `sheetProps` of the
 * ModerationSheets that they open. With `messageId`, Report is about that message of `person`.
 * There are no actions if `person` is missing, deleted or the current user.
 */
export function useModeration(person, messageId) {
  const currentUserId = useCurrentUser().id;
  const hasActions = Boolean(person) && !person.isDeleted && person.id !== currentUserId;
  const {data: blockedIds} = useListBlockedUserIdsQuery(undefined, {skip: !hasActions});
  const isBlocked = blockedIds?.includes(person?.id) ?? false;
  const [openSheet, setOpenSheet] = useState(null);
  const [blockUser] = useBlockUserMutation();
  const [createReport] = useCreateReportMutation();
  const [unblockPerson] = useUnblockAction(person);

  const [blockPerson] = useAsyncAction(async () => {
    await blockUser({userId: person.id}).unwrap();
    showToast({message: `${person.name} is blocked`});
  });

  async function sendReport({reason, details}) {
    const reportRequest = {userId: person.id, messageId, reason, details};
    const {hasReviewer} = await createReport({reportRequest}).unwrap();
    showToast(hasReviewer ? REPORT_SENT_TOAST : REPORT_WAITING_TOAST);
  }

  const personNoun = messageId ? 'sender' : 'person';
  const reportAction = {
    label: messageId ? 'Report message' : 'Report person',
    icon: FlagIcon,
    onPress: () => setOpenSheet('report'),
  };
  const blockAction = {
    label: `Block ${personNoun}`,
    icon: NoSymbolIcon,
    isDestructive: true,
    onPress: () => setOpenSheet('block'),
  };
  const unblockAction = {
    label: `Unblock ${personNoun}`,
    icon: NoSymbolIcon,
    onPress: unblockPerson,
  };

  return {
    actions: hasActions ? [reportAction, isBlocked ? unblockAction : blockAction] : [],
    sheetProps: {
      person,
      messageId,
      isBlocked,
      openSheet,
      onBlock: blockPerson,
      onReport: sendReport,
      onClose: () => setOpenSheet(null),
    },
  };
}
