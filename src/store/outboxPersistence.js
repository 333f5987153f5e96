import {
  entriesRemoved,
  entriesRestored,
  entriesUpdated,
  entryQueued,
  selectOutboxEntry,
} from './outboxSlice';
import {selectOutboxDirectory, sessionStarted} from './sessionSlice';

function getStorageKey(state, entryId) {
  return `${selectOutboxDirectory(state)}/${entryId}`;
}

/** Stores each outbox entry under its own key, and restores a user's entries at sign-in. */
export function addOutboxPersistence(startListening) {
  let lastWrite = Promise.resolve();

  // Writes run in order, so that a slow write cannot recreate an entry after its removal.
  function enqueueWrite(write) {
    lastWrite = lastWrite.then(write, write);
    return lastWrite;
  }

  function storeEntry(entryId, {extra: {storage}, getState}) {
    const entry = selectOutboxEntry(getState(), entryId);
    const key = getStorageKey(getState(), entryId);
    return entry && enqueueWrite(() => storage.setItem(key, JSON.stringify(entry)));
  }

  startListening({
    actionCreator: entryQueued,
    effect: ({payload: entry}, listenerApi) => storeEntry(entry.id, listenerApi),
  });

  startListening({
    actionCreator: entriesUpdated,
    async effect({payload: {ids, changes}}, listenerApi) {
      // An entry that was being sent when the app stopped is restored as queued.
      if (changes.status !== 'sending') {
        await Promise.all(ids.map(id => storeEntry(id, listenerApi)));
      }
    },
  });

  startListening({
    actionCreator: entriesRemoved,
    effect({payload: ids}, {extra: {storage}, getState}) {
      const keys = ids.map(id => getStorageKey(getState(), id));
      return enqueueWrite(() => storage.removeMany(keys));
    },
  });

  startListening({
    actionCreator: sessionStarted,
    async effect(action, {dispatch, extra: {storage}, getState}) {
      const directory = selectOutboxDirectory(getState());
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(`${directory}/`));
      const values = Object.values(await storage.getMany(keys)).filter(Boolean);
      if (directory === selectOutboxDirectory(getState())) {
        dispatch(entriesRestored(values.map(value => JSON.parse(value))));
      }
    },
  });
}
