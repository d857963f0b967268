import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'nightlife.token';

/** A browser has no keychain; the token is kept in the site's own storage. */
export const tokenVault = {
  read: () => AsyncStorage.getItem(TOKEN_KEY),
  write: (token: string) => AsyncStorage.setItem(TOKEN_KEY, token),
  erase: () => AsyncStorage.removeItem(TOKEN_KEY),
};
