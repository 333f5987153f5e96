import {getStateFromPath, StackActions} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {shallowEqual, useSelector, useStore} from 'react-redux';

import {linkHandled, selectPendingLinkPaths} from '../store/linkSlice';
import {LINK_PATHS_BY_ROUTE_NAME} from './routes';

function findLinkedRoute(path) {
  try {
    return getStateFromPath(path, {screens: LINK_PATHS_BY_ROUTE_NAME})?.routes[0];
  } catch {
    // `path` has malformed percent-encoding.
    return undefined;
  }
}

function pushRoute(navigationRef, {name, params}) {
  const currentRoute = navigationRef.getCurrentRoute();
  if (currentRoute.name !== name || !shallowEqual(currentRoute.params, params)) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

/**
 * Opens each link and notification as soon as its screen is in the navigator, so that it survives a
 * cold start, sign-in and profile setup. Returns the callback for the navigator's state changes.
 */
export function usePendingLinks(navigationRef) {
  const store = useStore();
  const pendingPaths = useSelector(selectPendingLinkPaths);

  const openPendingLinks = useCallback(() => {
    if (!navigationRef.isReady()) {
      return;
    }
    for (const path of selectPendingLinkPaths(store.getState())) {
      const route = findLinkedRoute(path);
      if (!route) {
        store.dispatch(linkHandled(path));
      } else if (navigationRef.getRootState().routeNames.includes(route.name)) {
        store.dispatch(linkHandled(path));
        pushRoute(navigationRef, route);
      }
    }
  }, [navigationRef, store]);

  useEffect(openPendingLinks, [openPendingLinks, pendingPaths]);

  return openPendingLinks;
}
