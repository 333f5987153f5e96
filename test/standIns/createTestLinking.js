import {createEmitter} from '../../dev/createEmitter';

export function createTestLinking() {
  const incomingLinks = createEmitter();

  return {
    openUrl: async () => {},
    openSettings: async () => {},
    openMap: async () => {},
    getInitialUrl: async () => null,
    subscribe: incomingLinks.subscribe,
    emitUrl: incomingLinks.emit,
  };
}
