import axios from 'axios';

import {requestTimedOut, serverReachabilityChanged} from '../../store/connectivitySlice';
import {selectToken, sessionExpired} from '../../store/sessionSlice';
import {SECOND_MS} from '../../utils/dates';
import {ABORT_ERROR, createResponseError, OFFLINE_ERROR, TIMEOUT_ERROR} from '../../utils/errors';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const httpClient = axios.create({
  validateStatus: () => true,
  paramsSerializer: {indexes: null},
  transitional: {clarifyTimeoutError: true},
});

/** A reverse proxy answers for a stopped server, without the server's JSON error body. */
function isProxyFailure({status, data}) {
  return (status === 502 || status === 503) && !data?.code;
}

export function getAuthorizationHeaders(token) {
  return token ? {Authorization: `Bearer ${token}`} : {};
}

/**
 * Sends one request as the signed-in user, bypassing every cache. `axiosOptions` holds `url`,
 * `method`, `params`, `signal` and so on. Resolves with the body, or rejects with an ApiError.
 */
export function sendRequest({body, timeout = REQUEST_TIMEOUT_MS, ...axiosOptions}) {
  return async (dispatch, getState, {serverUrl}) => {
    const token = selectToken(getState());

    function reportReachability(isReachable) {
      if (getState().connectivity.isServerReachable !== isReachable) {
        dispatch(serverReachabilityChanged(isReachable));
      }
    }

    const startTime = Date.now();
    let response;
    try {
      response = await httpClient.request({
        ...axiosOptions,
        baseURL: serverUrl,
        headers: {...axiosOptions.headers, ...getAuthorizationHeaders(token)},
        data: body,
        timeout,
      });
    } catch (error) {
      if (axios.isCancel(error)) {
        throw ABORT_ERROR;
      }
      // On Android, React Native reports an expired `timeout` as a network error.
      if (error.code === 'ETIMEDOUT' || Date.now() - startTime >= timeout) {
        dispatch(requestTimedOut());
        throw TIMEOUT_ERROR;
      }
      reportReachability(false);
      throw OFFLINE_ERROR;
    }

    if (isProxyFailure(response)) {
      reportReachability(false);
      throw OFFLINE_ERROR;
    }
    reportReachability(true);
    if (response.status === 401 && token && token === selectToken(getState())) {
      dispatch(sessionExpired());
    }
    if (response.status >= 400) {
      throw createResponseError(response.status, response.data);
    }
    return response.data;
  };
}
