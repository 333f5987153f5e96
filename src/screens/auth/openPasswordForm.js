import {linkOpened} from '../../store/linkSlice';

/** Sign-in replaces the navigator, so the screen opens as a pending link. */
export function openPasswordForm() {
  return linkOpened('/settings/password');
}
