import {deviceLog} from './deviceLog';
import {setHasCamera, setPermission} from './deviceSettings';
import {setFontScale} from './fontScale';
import {openLink} from './standIns/linking';
import {setIsOnline} from './standIns/network';
import {getScheduledNotifications, pressNotification} from './standIns/notifications';
import {pushService} from './standIns/pushService';

/** `window.lapelDevice`: controls the simulated device from Playwright or the browser console. */
export const deviceControls = {
  setPermission,
  setHasCamera,
  setFontScale,
  setIsOnline,
  openLink,
  pressNotification,
  emitPush: pushService.emitMessage,
  getScheduledNotifications,
  log: deviceLog,
};
