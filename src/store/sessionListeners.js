import {isAnyOf} from '@reduxjs/toolkit';

import {api} from '../services/api';
import {sessionExpired} from './sessionSlice';
import {endSession, storeAccount} from './sessionThunks';

const {getAccount, updateProfile} = api.endpoints;

export function addSessionListeners(startListening) {
  startListening({
    actionCreator: sessionExpired,
    effect: (action, {dispatch}) => dispatch(endSession({keepsOutbox: true})),
  });

  startListening({
    matcher: isAnyOf(getAccount.matchFulfilled, updateProfile.matchFulfilled),
    effect: (action, {dispatch}) => dispatch(storeAccount(action.payload)),
  });
}
