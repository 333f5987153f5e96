import {createEmitter} from '../../createEmitter';
import {readSetting, writeSetting} from '../deviceSettings';

const changes = createEmitter();

function isOnline() {
  return navigator.onLine && readSetting('isOnline', true);
}

function emitChange() {
  changes.emit(isOnline());
}

window.addEventListener('online', emitChange);
window.addEventListener('offline', emitChange);

/** Changes the reported connectivity only; it does not block requests. */
export function setIsOnline(value) {
  writeSetting('isOnline', value);
  emitChange();
}

export const network = {
  subscribe(listener) {
    listener(isOnline());
    return changes.subscribe(listener);
  },
};
