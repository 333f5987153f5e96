import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';

import {api} from '../services/api';
import {addCacheListeners} from './cacheListeners';
import {addCardLinkPersistence} from './cardLinkPersistence';
import {addConnectivityListeners} from './connectivityListeners';
import {OUTBOX_HANDLERS} from './outboxHandlers';
import {addOutboxPersistence} from './outboxPersistence';
import {addOutboxSender} from './outboxSender';
import {rootReducer} from './rootReducer';
import {addSessionListeners} from './sessionListeners';

/** Thunks receive `services` as their third argument, and listeners as `extra`. */
export function createStore(services, outboxHandlers = OUTBOX_HANDLERS) {
  const {middleware: listenerMiddleware, startListening} = createListenerMiddleware({
    extra: services,
  });
  addSessionListeners(startListening);
  addConnectivityListeners(startListening);
  addCacheListeners(startListening);
  addCardLinkPersistence(startListening);
  addOutboxPersistence(startListening);
  addOutboxSender(startListening, outboxHandlers);

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both checks traverse every cached response on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(api.middleware),
  });
}
