/** What the app has passed to the simulated device since the page loaded, oldest first. */
export const deviceLog = {
  sharedLinks: [],
  sharedFiles: [],
  copiedTexts: [],
  openedUrls: [],
  openedMaps: [],
  savedContacts: [],
  displayedNotifications: [],
  vibrations: [],
  settingsOpenCount: 0,
  badgeCount: 0,
};
