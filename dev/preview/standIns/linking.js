import {createEmitter} from '../../createEmitter';
import {deviceLog} from '../deviceLog';

const incomingLinks = createEmitter();

export const openLink = incomingLinks.emit;

// Outgoing links are only logged, so that a test never leaves the preview.
export const linking = {
  getInitialUrl: async () => new URLSearchParams(window.location.search).get('link'),
  subscribe: incomingLinks.subscribe,

  async openUrl(url) {
    deviceLog.openedUrls.push(url);
  },

  async openMap(venue) {
    deviceLog.openedMaps.push(venue);
  },

  async openSettings() {
    deviceLog.settingsOpenCount += 1;
  },
};
