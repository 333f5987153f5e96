// RTK Query's own state is not persisted, because invalidation and eviction delete its entries.
import {selectCacheDirectory, selectCurrentUser} from '../../store/sessionSlice';

// The session stores the account, and an older copy must not replace it.
const UNSTORED_ENDPOINTS = ['getAccount'];
const FULLY_STORED_LISTS = ['listConnections'];

function getStorageKey(state, queryCacheKey) {
  return `${selectCacheDirectory(state)}/responses/${queryCacheKey}`;
}

export function readStoredResponse(queryCacheKey) {
  return async (dispatch, getState, {storage}) =>
    JSON.parse(await storage.getItem(getStorageKey(getState(), queryCacheKey)));
}

/** Returns the first page, or for `FULLY_STORED_LISTS` all loaded pages as one. */
function buildStoredPage(endpointName, pages) {
  return FULLY_STORED_LISTS.includes(endpointName)
    ? {items: pages.flatMap(page => page.items), nextCursor: pages.at(-1).nextCursor}
    : pages[0];
}

/** Stores a query's current data, unless it is a search result. */
export function storeResponse(queryCacheKey) {
  return async (dispatch, getState, {storage}) => {
    const state = getState();
    const {data, endpointName, originalArgs} = state.api.queries[queryCacheKey] ?? {};
    const isExcluded = UNSTORED_ENDPOINTS.includes(endpointName) || originalArgs?.query;

    if (data && selectCurrentUser(state) && !isExcluded) {
      const response = data.pageParams ? buildStoredPage(endpointName, data.pages) : data;
      await storage.setItem(getStorageKey(state, queryCacheKey), JSON.stringify(response));
    }
  };
}

export function deleteStoredResponse(queryCacheKey) {
  return (dispatch, getState, {storage}) =>
    storage.removeItem(getStorageKey(getState(), queryCacheKey));
}
