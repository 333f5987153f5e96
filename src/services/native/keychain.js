import * as Keychain from 'react-native-keychain';

const SERVICE = 'org.lapel.app.session';

export const keychain = {
  async getToken() {
    const credentials = await Keychain.getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    await Keychain.setGenericPassword('bearer', token, {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async deleteToken() {
    await Keychain.resetGenericPassword({service: SERVICE});
  },
};
