import {isAnyOf} from '@reduxjs/toolkit';

import {showToast} from '../components/feedback/toast';
import {addTagTypes as ALL_CACHE_TAGS, api} from '../services/api';
import {hasReconnected} from './connectivitySlice';
import {sendRevocations} from './sessionRevocations';
import {
  selectCacheDirectory,
  selectCurrentUser,
  sessionEnded,
  sessionExpired,
  sessionStarted,
} from './sessionSlice';
import {deleteDeviceData, endSession, storeAccount} from './sessionThunks';

const isAccountResponse = isAnyOf(
  api.endpoints.cancelEmailChange.matchFulfilled,
  api.endpoints.changePassword.matchFulfilled,
  api.endpoints.completeEmailChange.matchFulfilled,
  api.endpoints.deletePhoto.matchFulfilled,
  api.endpoints.getAccount.matchFulfilled,
  api.endpoints.requestEmailChange.matchFulfilled,
  api.endpoints.updateNotificationPreference.matchFulfilled,
  api.endpoints.updateProfile.matchFulfilled,
);

const isSessionChange = isAnyOf(sessionStarted, sessionEnded);

function hasVerifiedNewAddress(action, state, previousState) {
  const user = selectCurrentUser(state);
  const previousUser = selectCurrentUser(previousState);
  if (!user?.isEmailVerified || !previousUser) {
    return false;
  }
  return !previousUser.isEmailVerified || previousUser.email !== user.email;
}

function hasLostStaffRole(action, state, previousState) {
  const user = selectCurrentUser(state);
  return (
    selectCurrentUser(previousState)?.role === 'staff' && user !== null && user.role !== 'staff'
  );
}

export function addSessionListeners(startListening) {
  startListening({
    actionCreator: sessionExpired,
    async effect(action, {dispatch}) {
      showToast({message: 'You were signed out. Sign in again.', tone: 'neutral'});
      await dispatch(endSession({keepsOutbox: true}));
    },
  });

  startListening({
    matcher: isAccountResponse,
    effect: (action, {dispatch}) => dispatch(storeAccount(action.payload)),
  });

  startListening({
    predicate: (action, state, previousState) =>
      isSessionChange(action) || hasReconnected(action, state, previousState),
    effect: (action, {dispatch}) => dispatch(sendRevocations()),
  });

  // The cache holds ticket codes and member lists that only staff may read.
  startListening({
    predicate: hasLostStaffRole,
    async effect(action, {dispatch, getState}) {
      await dispatch(deleteDeviceData([selectCacheDirectory(getState())]));
      dispatch(api.util.invalidateTags(ALL_CACHE_TAGS));
    },
  });

  // Verification activates the tickets, membership and role that were assigned to the address.
  startListening({
    predicate: hasVerifiedNewAddress,
    effect: (action, {dispatch}) => dispatch(api.util.invalidateTags(ALL_CACHE_TAGS)),
  });
}
