import { Linking } from 'react-native';

/** Opens this app's page in the system settings, where a refused permission can be granted. */
export function openSettings(): void {
  void Linking.openSettings();
}
