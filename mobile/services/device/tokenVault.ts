import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'nightlife.token';
// The iOS keychain outlives an uninstall and this marker does not.
const SAVED_BY_THIS_INSTALL = 'nightlife.tokenSaved';

export const tokenVault = {
  async read(): Promise<string | null> {
    if (await AsyncStorage.getItem(SAVED_BY_THIS_INSTALL)) {
      return SecureStore.getItemAsync(TOKEN_KEY);
    }
    await SecureStore.deleteItemAsync(TOKEN_KEY);
    return null;
  },
  async write(token: string): Promise<void> {
    await SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(SAVED_BY_THIS_INSTALL, 'yes');
  },
  erase: (): Promise<void> => SecureStore.deleteItemAsync(TOKEN_KEY),
};
