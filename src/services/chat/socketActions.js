import {addListener, createAction} from '@reduxjs/toolkit';

/** @typedef {import('../api/generated/schema').SocketProtocol['serverFrame']} ServerFrame */

export const frameReceived = createAction('socket/frameReceived');
export const socketClosed = createAction('socket/socketClosed');
/** The frame is dropped while the socket is disconnected. */
export const sendFrame = createAction('socket/sendFrame');

/** Returns a matcher of the `frameReceived` actions whose frame has one of `frameTypes`. */
export function matchFrames(...frameTypes) {
  return action => frameReceived.match(action) && frameTypes.includes(action.payload.type);
}

/**
 * Dispatching the result returns the function that unsubscribes.
 *
 * @param {(frame: ServerFrame) => void} onFrame
 */
export function subscribeToFrames(onFrame) {
  return addListener({actionCreator: frameReceived, effect: action => onFrame(action.payload)});
}
