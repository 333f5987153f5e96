import {createEmitter} from '../../dev/createEmitter';

export function createTestNetwork() {
  const changes = createEmitter();
  let isOnline = true;

  return {
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },

    setIsOnline(value) {
      isOnline = value;
      changes.emit(value);
    },
  };
}
