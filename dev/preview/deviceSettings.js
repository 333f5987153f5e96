// The simulated device's system settings. They are in localStorage so that they survive a reload.

export function readSetting(name, defaultValue) {
  return JSON.parse(localStorage.getItem(`lapel.device.${name}`)) ?? defaultValue;
}

export function writeSetting(name, value) {
  localStorage.setItem(`lapel.device.${name}`, JSON.stringify(value));
}

/** @param {'camera' | 'library' | 'contacts' | 'notifications'} name */
export function getPermission(name) {
  return readSetting(`permission.${name}`, 'undetermined');
}

export function setPermission(name, status) {
  writeSetting(`permission.${name}`, status);
}

/** The simulated user accepts every prompt. */
export function requestPermission(name) {
  if (getPermission(name) === 'undetermined') {
    setPermission(name, 'granted');
  }
  return getPermission(name);
}

export function hasCamera() {
  return readSetting('hasCamera', true);
}

export function setHasCamera(value) {
  writeSetting('hasCamera', value);
}
