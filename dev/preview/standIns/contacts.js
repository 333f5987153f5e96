import {deviceLog} from '../deviceLog';
import {requestPermission} from '../deviceSettings';

export const contacts = {
  async saveContact(contact) {
    if (requestPermission('contacts') === 'denied') {
      return 'denied';
    }
    deviceLog.savedContacts.push(contact);
    return 'saved';
  },
};
