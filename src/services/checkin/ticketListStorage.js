import {selectCacheDirectory} from '../../store/sessionSlice';
import {selectTicketList, ticketListChanged} from '../../store/ticketListSlice';
import {EMPTY_TICKET_LIST, mergeTickets} from './ticketList';

function getDirectory(state, eventId) {
  return `${selectCacheDirectory(state)}/checkin/${eventId}`;
}

async function readTicketList(fileSystem, directory) {
  try {
    const snapshotFile = JSON.parse(await fileSystem.readTextFile(`${directory}/snapshot.json`));
    const changesFile = JSON.parse(await fileSystem.readTextFile(`${directory}/changes.json`));
    const baseList = snapshotFile ?? EMPTY_TICKET_LIST;
    return changesFile?.snapshotTime === baseList.snapshotTime
      ? {...baseList, ...changesFile}
      : snapshotFile;
  } catch {
    // The next download replaces an unreadable file.
    return null;
  }
}

/** Resolves with the event's list, which is read from its files if it is not in the store yet. */
export function loadTicketList(eventId) {
  return async (dispatch, getState, {fileSystem}) => {
    const directory = getDirectory(getState(), eventId);
    const getList = () => selectTicketList(getState(), eventId);

    if (!getList()) {
      const storedList = await readTicketList(fileSystem, directory);
      // A download may have finished, or the session ended, during the read.
      if (storedList && !getList() && directory === getDirectory(getState(), eventId)) {
        dispatch(ticketListChanged(storedList));
      }
    }
    return getList();
  };
}

/** Merges `tickets` into `list`, and writes the result to the store and to one of its files. */
export function storeTickets(list, tickets) {
  return async (dispatch, getState, {fileSystem}) => {
    const newList = mergeTickets(list, tickets);
    dispatch(ticketListChanged(newList));

    const {snapshot, ...listWithoutSnapshot} = newList;
    const [fileName, content] =
      snapshot === list.snapshot
        ? ['changes.json', listWithoutSnapshot]
        : ['snapshot.json', newList];
    const path = `${getDirectory(getState(), list.event.id)}/${fileName}`;
    // With a full disk, scanning continues from the store.
    await Promise.allSettled([fileSystem.writeTextFile(path, JSON.stringify(content))]);
  };
}
