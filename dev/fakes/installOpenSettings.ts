import { Linking } from 'react-native';

/** react-native-web has no Linking.openSettings, because a page cannot open the browser's settings. */
export function installOpenSettings(): void {
  Linking.openSettings = async () => alert('On a phone, this opens the settings of the app.');
}
