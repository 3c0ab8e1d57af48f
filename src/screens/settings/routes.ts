import { AboutScreen } from './about/AboutScreen';
import { DeleteAccountScreen } from './data/DeleteAccountScreen';
import { ExportAccountScreen } from './data/ExportAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { HomeLocationScreen } from './HomeLocationScreen';
import { ChangePasswordScreen } from './security/ChangePasswordScreen';
import { SecurityScreen } from './security/SecurityScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: SettingsScreen,
  EditProfile: EditProfileScreen,
  HomeLocation: HomeLocationScreen,
  Security: SecurityScreen,
  ChangePassword: ChangePasswordScreen,
  ExportAccount: ExportAccountScreen,
  DeleteAccount: DeleteAccountScreen,
  About: AboutScreen,
};
