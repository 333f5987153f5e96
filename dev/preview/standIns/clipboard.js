import {deviceLog} from '../deviceLog';

export const clipboard = {
  copyText(text) {
    deviceLog.copiedTexts.push(text);
    // A headless browser denies clipboard access; `deviceLog` still has the text.
    navigator.clipboard?.writeText(text).catch(() => {});
  },
};
