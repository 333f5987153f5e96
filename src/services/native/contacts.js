import {PermissionsAndroid, Platform} from 'react-native';
import Contacts from 'react-native-contacts';

async function requestAccess() {
  if (Platform.OS === 'ios') {
    return ['authorized', 'limited'].includes(await Contacts.requestPermission());
  }
  // `addContact` reads the new contact back, so it needs both permissions.
  const {READ_CONTACTS, WRITE_CONTACTS} = PermissionsAndroid.PERMISSIONS;
  const results = await PermissionsAndroid.requestMultiple([READ_CONTACTS, WRITE_CONTACTS]);
  return Object.values(results).every(result => result === PermissionsAndroid.RESULTS.GRANTED);
}

function splitName(name) {
  const words = name.trim().split(/\s+/);
  const familyName = words.length > 1 ? words.pop() : '';
  return {givenName: words.join(' '), familyName};
}

export const contacts = {
  async saveContact({name, title, company, email, phone}) {
    if (!(await requestAccess())) {
      return 'denied';
    }
    await Contacts.addContact({
      ...splitName(name),
      jobTitle: title ?? '',
      company: company ?? '',
      emailAddresses: email ? [{label: 'work', email}] : [],
      phoneNumbers: phone ? [{label: 'work', number: phone}] : [],
    });
    return 'saved';
  },
};
