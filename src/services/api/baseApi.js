import {createApi} from '@reduxjs/toolkit/query/react';

import {readStoredResponse} from './offlineCache';
import {sendRequest} from './request';

export const MAX_FRESH_AGE_SECONDS = 5;

/** Answers a query's first load from the offline cache, which `cacheListeners` then revalidates. */
async function runBaseQuery(request, {dispatch, getState, forced, queryCacheKey}) {
  const isFirstLoad = queryCacheKey && getState().api.queries[queryCacheKey]?.data === undefined;
  if (isFirstLoad && !forced) {
    const storedResponse = await dispatch(readStoredResponse(queryCacheKey));
    if (storedResponse) {
      return {data: storedResponse, meta: {isStored: true}};
    }
  }

  try {
    return {data: await dispatch(sendRequest(request))};
  } catch (error) {
    return {error};
  }
}

export const baseApi = createApi({
  baseQuery: runBaseQuery,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnMountOrArgChange: MAX_FRESH_AGE_SECONDS,
  refetchOnReconnect: true,
});
