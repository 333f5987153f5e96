import './mockNativeLibraries';

import {PermissionsAndroid, Platform} from 'react-native';
import Contacts from 'react-native-contacts';

import {contacts} from '../../../src/services/native/contacts';

const mockPermission = Platform.select({
  ios: isGranted => Contacts.requestPermission.mockResolvedValue(isGranted ? 'limited' : 'denied'),
  android: isGranted =>
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      [PermissionsAndroid.PERMISSIONS.WRITE_CONTACTS]: 'granted',
      [PermissionsAndroid.PERMISSIONS.READ_CONTACTS]: isGranted ? 'granted' : 'never_ask_again',
    }),
});

test('saveContact writes every field of the card', async () => {
  mockPermission(true);

  await contacts.saveContact({
    name: 'Ana María Ruiz',
    title: 'Treasurer',
    company: 'Northbank',
    email: 'ana@example.org',
    phone: '+1 555 0100',
  });

  expect(Contacts.addContact).toHaveBeenCalledWith({
    givenName: 'Ana María',
    familyName: 'Ruiz',
    jobTitle: 'Treasurer',
    company: 'Northbank',
    emailAddresses: [{label: 'work', email: 'ana@example.org'}],
    phoneNumbers: [{label: 'work', number: '+1 555 0100'}],
  });
});

test('saveContact passes no null to the native module', async () => {
  mockPermission(true);

  await contacts.saveContact({
    name: 'Sukarno',
    title: null,
    company: null,
    email: null,
    phone: null,
  });

  expect(Contacts.addContact).toHaveBeenCalledWith({
    givenName: 'Sukarno',
    familyName: '',
    jobTitle: '',
    company: '',
    emailAddresses: [],
    phoneNumbers: [],
  });
});

test('saveContact is denied without the permission', async () => {
  mockPermission(false);

  expect(await contacts.saveContact({name: 'Ana Ruiz'})).toBe('denied');
});
