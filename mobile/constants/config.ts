import Constants from 'expo-constants';

const DEFAULT_PORT = 4000;

/** A development build looks for the server on the computer that serves its JavaScript. */
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** The server's address, without a trailing slash. */
export const apiUrl = (
  process.env.EXPO_PUBLIC_API_URL || `http://${developmentHost}:${DEFAULT_PORT}`
).replace(/\/+$/, '');
