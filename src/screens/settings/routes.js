import ChangeEmailScreen from './ChangeEmailScreen';
import ChangePasswordScreen from './ChangePasswordScreen';
import SettingsScreen from './SettingsScreen';
import VerifyEmailScreen from './VerifyEmailScreen';

export const settingsRoutes = {
  Settings: {component: SettingsScreen, path: 'settings'},
};

// These are also available during profile setup.
export const credentialRoutes = {
  ChangeEmail: {component: ChangeEmailScreen},
  ChangePassword: {component: ChangePasswordScreen, path: 'settings/password'},
  VerifyEmail: {component: VerifyEmailScreen},
};
