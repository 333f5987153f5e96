import BlockListScreen from './BlockListScreen';
import ChangeEmailScreen from './ChangeEmailScreen';
import ChangePasswordScreen from './ChangePasswordScreen';
import DeleteAccountScreen from './deletion/DeleteAccountScreen';
import SettingsScreen from './SettingsScreen';
import VerifyEmailScreen from './VerifyEmailScreen';

export const settingsRoutes = {
  BlockList: {component: BlockListScreen, path: 'settings/blocked'},
  Settings: {component: SettingsScreen, path: 'settings'},
  DeleteAccount: {component: DeleteAccountScreen},
};

// These are also available during profile setup.
export const credentialRoutes = {
  ChangeEmail: {component: ChangeEmailScreen},
  ChangePassword: {component: ChangePasswordScreen, path: 'settings/password'},
  VerifyEmail: {component: VerifyEmailScreen},
};
