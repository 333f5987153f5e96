import {addListener} from '@reduxjs/toolkit';

import {conversationFocused, selectActiveConversationId} from '../../store/chatSlice';
import {selectCurrentUser} from '../../store/sessionSlice';
import {invalidateTag} from '../api';
import {matchFrames} from '../chat/socketActions';
import {buildInboxAlert, buildMessageAlert, getConversationPath} from './alertContent';
import {createAlertPresenter} from './createAlertPresenter';

// Each tag's dependent tags are refetched too.
const STALE_TAGS_BY_CATEGORY = {events: 'events', membership: 'memberships', news: 'news'};

function addMessageListeners(startListening, presenter, notifications) {
  startListening({
    matcher: matchFrames('message:new'),
    async effect({payload: frame}, {getState}) {
      const user = selectCurrentUser(getState());
      const isMuted = frame.isMuted || user.mutedCategories.includes('messages');
      if (!isMuted && frame.message.senderId !== user.id) {
        await presenter.showAlert(buildMessageAlert(frame));
      }
    },
  });

  startListening({
    matcher: matchFrames('message:deleted'),
    effect: ({payload}) => notifications.cancelNotification(payload.messageId),
  });

  startListening({
    actionCreator: conversationFocused,
    effect: ({payload}) => presenter.cancelPathAlert(getConversationPath(payload)),
  });

  // This covers a conversation that was read on another device.
  startListening({
    predicate: action => matchFrames('unread')(action) && action.payload.unreadCount === 0,
    effect: ({payload}) => presenter.cancelPathAlert(getConversationPath(payload.conversationId)),
  });
}

function addInboxListeners(startListening, presenter) {
  // The server creates no notification in a muted category.
  startListening({
    matcher: matchFrames('notification:new'),
    async effect({payload: frame}, {dispatch}) {
      const staleTag = STALE_TAGS_BY_CATEGORY[frame.notification.category];
      if (staleTag) {
        dispatch(invalidateTag(staleTag));
      }
      await presenter.showAlert(buildInboxAlert(frame));
    },
  });

  startListening({
    matcher: matchFrames('auth:success', 'notification:new'),
    effect: (action, {dispatch}) => dispatch(invalidateTag('notifications')),
  });
}

/** Asks for the permission once the user has sent a message here, and so expects a reply. */
function addPermissionRequest(startListening, notifications) {
  startListening({
    predicate: (action, state) =>
      matchFrames('message:new')(action) &&
      action.payload.message.conversationId === selectActiveConversationId(state) &&
      action.payload.message.senderId === selectCurrentUser(state).id,
    async effect(action, {unsubscribe}) {
      unsubscribe();
      if ((await notifications.getPermission()) === 'undetermined') {
        await notifications.requestPermission();
      }
    },
  });
}

/** Shows socket frames and pushes as system notifications. Returns the cleanup function. */
export function startAlerts() {
  return (dispatch, getState, {notifications, pushService}) => {
    const presenter = createAlertPresenter(
      notifications,
      path => path === getConversationPath(selectActiveConversationId(getState())),
    );

    const unsubscribeFunctions = pushService ? [pushService.onMessage(presenter.showAlert)] : [];
    const startListening = options => unsubscribeFunctions.push(dispatch(addListener(options)));
    addMessageListeners(startListening, presenter, notifications);
    addInboxListeners(startListening, presenter);
    addPermissionRequest(startListening, notifications);

    return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
  };
}
