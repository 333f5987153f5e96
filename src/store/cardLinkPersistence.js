// The system may stop the app while its signed-out user reads the sign-in mail. A card link that is
// still pending then is restored at the next start.
import {linkHandled, linkOpened} from './linkSlice';

const STORAGE_KEY = 'links/pendingCardPath';

const isCardPath = path => path.startsWith('/cards/');

export function addCardLinkPersistence(startListening) {
  startListening({
    predicate: action => linkOpened.match(action) && isCardPath(action.payload),
    effect: ({payload: path}, {extra: {storage}}) => storage.setItem(STORAGE_KEY, path),
  });

  startListening({
    predicate: action => linkHandled.match(action) && isCardPath(action.payload),
    effect: (action, {extra: {storage}}) => storage.removeItem(STORAGE_KEY),
  });
}

export function restoreCardLink() {
  return async (dispatch, getState, {storage}) => {
    const path = await storage.getItem(STORAGE_KEY);
    if (path) {
      dispatch(linkOpened(path));
    }
  };
}
