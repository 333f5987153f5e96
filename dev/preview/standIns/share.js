import {deviceLog} from '../deviceLog';

export const share = {
  async shareLink(link) {
    deviceLog.sharedLinks.push(link);
  },

  async shareFile({uri, mimeType, fileName}) {
    const text = await (await fetch(uri)).text();
    deviceLog.sharedFiles.push({mimeType, fileName, text});
    Object.assign(document.createElement('a'), {href: uri, download: fileName}).click();
  },
};
