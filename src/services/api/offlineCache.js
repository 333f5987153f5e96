// RTK Query's own state is not persisted, because invalidation and eviction delete its entries.
import {selectCacheDirectory, selectCurrentUser} from '../../store/sessionSlice';

// The session stores the account, and an older copy must not replace it.
const UNSTORED_ENDPOINTS = ['getAccount'];

function getStorageKey(state, queryCacheKey) {
  return `${selectCacheDirectory(state)}/responses/${queryCacheKey}`;
}

export function readStoredResponse(queryCacheKey) {
  return async (dispatch, getState, {storage}) =>
    JSON.parse(await storage.getItem(getStorageKey(getState(), queryCacheKey)));
}

/** Stores a query's current data: the first page of a list, and never a search result. */
export function storeResponse(queryCacheKey) {
  return async (dispatch, getState, {storage}) => {
    const state = getState();
    const {data, endpointName, originalArgs} = state.api.queries[queryCacheKey] ?? {};
    const isExcluded = UNSTORED_ENDPOINTS.includes(endpointName) || originalArgs?.query;

    if (data && selectCurrentUser(state) && !isExcluded) {
      const response = data.pageParams ? data.pages[0] : data;
      await storage.setItem(getStorageKey(state, queryCacheKey), JSON.stringify(response));
    }
  };
}

export function deleteStoredResponse(queryCacheKey) {
  return (dispatch, getState, {storage}) =>
    storage.removeItem(getStorageKey(getState(), queryCacheKey));
}
