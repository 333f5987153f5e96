const MAX_HANDLED_ID_COUNT = 200;

/**
 * Shows each alert once, although the socket and a push can both deliver it, and keeps only the
 * latest alert of a path. `isPathOnScreen(path)` suppresses an alert.
 *
 * @param {import('../types').Notifications} notifications
 */
export function createAlertPresenter(notifications, isPathOnScreen) {
  const displayedIdsByPath = new Map();
  let handledIds = [];

  async function cancelPathAlert(path) {
    const id = displayedIdsByPath.get(path);
    displayedIdsByPath.delete(path);
    if (id) {
      await notifications.cancelNotification(id);
    }
  }

  async function showAlert(alert) {
    if (handledIds.includes(alert.id)) {
      return;
    }
    handledIds = [...handledIds, alert.id].slice(-MAX_HANDLED_ID_COUNT);
    const {path} = alert.data;
    if (!isPathOnScreen(path)) {
      const cancellation = cancelPathAlert(path);
      displayedIdsByPath.set(path, alert.id);
      // A refusal by the system is ignored, because the badges do not depend on alerts.
      await Promise.allSettled([cancellation, notifications.displayNotification(alert)]);
    }
  }

  return {showAlert, cancelPathAlert};
}
