import {isFulfilled, isRejectedWithValue} from '@reduxjs/toolkit';

import {baseApi} from '../services/api/baseApi';
import {isInaccessible} from '../utils/errors';
import {deleteStoredResponse, storeResponse} from '../services/api/offlineCache';

function isQueryAction(action) {
  return Boolean(action.meta?.arg?.queryCacheKey);
}

/** Keeps the offline cache equal to what the screens last showed. */
export function addCacheListeners(startListening) {
  startListening({
    predicate: action => isQueryAction(action) && isFulfilled(action),
    async effect({meta}, {delay, dispatch}) {
      const {endpointName, originalArgs, queryCacheKey} = meta.arg;
      if (!meta.baseQueryMeta?.isStored) {
        await dispatch(storeResponse(queryCacheKey));
        return;
      }
      // A refetch in the same tick would join the request that is just finishing.
      await delay(0);
      const options = {forceRefetch: true, subscribe: false};
      dispatch(baseApi.endpoints[endpointName].initiate(originalArgs, options));
    },
  });

  startListening({
    actionCreator: baseApi.internalActions.queryResultPatched,
    effect: ({payload}, {dispatch}) => dispatch(storeResponse(payload.queryCacheKey)),
  });

  startListening({
    predicate: action =>
      isQueryAction(action) && isRejectedWithValue(action) && isInaccessible(action.payload),
    effect: ({meta}, {dispatch}) => dispatch(deleteStoredResponse(meta.arg.queryCacheKey)),
  });
}
