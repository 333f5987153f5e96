import {useEffect, useEffectEvent, useReducer, useState} from 'react';
import {useDispatch} from 'react-redux';

import {useIsOnline} from './useIsOnline';

/**
 * Dispatches `createThunk(abortSignal)`, which must be memoized, and returns `{data, error, reload}`.
 * File URIs cannot go through RTK Query, whose results are persisted: iOS changes them on update.
 */
export function useThunkResult(createThunk) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [attemptCount, reload] = useReducer(count => count + 1, 0);
  const [outcome, setOutcome] = useState({});

  useEffect(() => {
    const controller = new AbortController();
    const storeResult = result =>
      !controller.signal.aborted && setOutcome({result, createThunk, attemptCount});

    dispatch(createThunk(controller.signal)).then(
      data => storeResult({data}),
      error => storeResult({error}),
    );
    return () => controller.abort();
  }, [attemptCount, createThunk, dispatch]);

  const isCurrent = outcome.createThunk === createThunk && outcome.attemptCount === attemptCount;
  const {data, error} = isCurrent ? outcome.result : {};

  const retryFailure = useEffectEvent(() => error && reload());
  useEffect(() => {
    if (isOnline) {
      retryFailure();
    }
  }, [isOnline]);

  return {data, error, reload};
}
