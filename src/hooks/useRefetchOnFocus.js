import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {MAX_FRESH_AGE_SECONDS} from '../services/api/baseApi';
import {SECOND_MS} from '../utils/dates';

/** Refetches a stale `query` when the user returns to its screen, which stayed mounted. */
export function useRefetchOnFocus({refetch, fulfilledTimeStamp = 0, isUninitialized}) {
  const navigation = useNavigation();

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const isStale = Date.now() - fulfilledTimeStamp > MAX_FRESH_AGE_SECONDS * SECOND_MS;
        if (isStale && !isUninitialized) {
          refetch();
        }
      }),
    [fulfilledTimeStamp, isUninitialized, navigation, refetch],
  );
}
