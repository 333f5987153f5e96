import {entryQueued} from '../../store/outboxSlice';
import {SECOND_MS} from '../../utils/dates';
import {sendAcknowledgedFrame} from './acknowledgedFrames';
import {applyLocalRead} from './conversationCache';

/** `readMarker` is `{conversationId, sequenceNumber}`. */
export function queueReadMarker(readMarker) {
  return dispatch => {
    const queueKey = `readMarker/${readMarker.conversationId}`;
    dispatch(entryQueued({type: 'readMarker', queueKey, payload: readMarker}));
    dispatch(applyLocalRead(readMarker));
  };
}

/** An `unread` frame with an older marker follows a new message, and is no reply. */
function isReply(frame, {conversationId, sequenceNumber}) {
  if (frame.conversationId !== conversationId) {
    return false;
  }
  if (frame.type === 'unread') {
    return frame.lastReadSequenceNumber >= Math.min(sequenceNumber, frame.lastSequenceNumber);
  }
  return frame.type === 'error' && !frame.clientMessageId;
}

/** @type {import('../../store/outboxHandlers').OutboxHandler} */
export const readMarkerOutboxHandler = {
  batchSize: Infinity,
  // Every reader of a busy room would otherwise send a frame for each message.
  intervalMs: 2 * SECOND_MS,
  sendEntries(entries) {
    const {id, payload: readMarker} = entries.at(-1);
    return sendAcknowledgedFrame(id, {type: 'read', ...readMarker}, frame =>
      isReply(frame, readMarker),
    );
  },
};
