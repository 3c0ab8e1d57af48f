import { AboutScreen } from './about/AboutScreen';
import { DeleteAccountScreen } from './data/DeleteAccountScreen';
import { ExportAccountScreen } from './data/ExportAccountScreen';
import { HomeLocationScreen } from './HomeLocationScreen';
import { ProfileEditorScreen } from './ProfileEditorScreen';
import { ChangePasswordScreen } from './security/ChangePasswordScreen';
import { SecurityScreen } from './security/SecurityScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: SettingsScreen,
  ProfileEditor: ProfileEditorScreen,
  HomeLocation: HomeLocationScreen,
  Security: SecurityScreen,
  ChangePassword: ChangePasswordScreen,
  ExportAccount: ExportAccountScreen,
  DeleteAccount: DeleteAccountScreen,
  About: AboutScreen,
};
