import {SECOND_MS} from '../../utils/dates';
import {invalidateTag} from '../api';
import {
  applyDeletedMessage,
  applyNewMessage,
  applyPeerRead,
  applyUnreadCount,
  selectIsMissingFromList,
} from './conversationCache';
import {matchFrames} from './socketActions';

const REFETCH_INTERVAL_MS = SECOND_MS;
const PATCHED_ENDPOINTS = ['listConversations', 'getConversation', 'getUnreadSummary'];
const PATCHES_BY_FRAME_TYPE = {
  'message:new': applyNewMessage,
  'message:deleted': applyDeletedMessage,
  unread: applyUnreadCount,
  read: applyPeerRead,
};

/** A response that is in flight may predate a frame, and would overwrite that frame's patch. */
function hasPendingResponse(state) {
  return Object.values(state.api.queries).some(
    query => query.status === 'pending' && PATCHED_ENDPOINTS.includes(query.endpointName),
  );
}

/** Keeps the cached conversations current: by a patch where possible, and otherwise by a refetch. */
export function addConversationCacheListeners(startListening) {
  let isThrottled = false;
  let needsRefetch = false;

  async function refetchConversations({delay, dispatch}) {
    needsRefetch = true;
    if (isThrottled) {
      return;
    }
    isThrottled = true;
    while (needsRefetch) {
      needsRefetch = false;
      dispatch(invalidateTag('messaging'));
      await delay(REFETCH_INTERVAL_MS);
    }
    isThrottled = false;
  }

  startListening({
    matcher: matchFrames('auth:success', 'conversations:changed', 'access:changed'),
    effect: (action, listenerApi) => refetchConversations(listenerApi),
  });

  startListening({
    matcher: matchFrames('access:changed'),
    effect(action, {dispatch}) {
      dispatch(invalidateTag('accounts'));
      dispatch(invalidateTag('registrations'));
    },
  });

  startListening({
    predicate: (action, state) =>
      matchFrames('message:new')(action) && selectIsMissingFromList(state, action.payload),
    effect: (action, listenerApi) => refetchConversations(listenerApi),
  });

  startListening({
    matcher: matchFrames(...Object.keys(PATCHES_BY_FRAME_TYPE)),
    async effect({payload: frame}, listenerApi) {
      listenerApi.dispatch(PATCHES_BY_FRAME_TYPE[frame.type](frame));
      if (hasPendingResponse(listenerApi.getState())) {
        await refetchConversations(listenerApi);
      }
    },
  });
}
