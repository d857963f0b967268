import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import * as SecureStore from 'expo-secure-store';
import { api } from '@/services/api';
import { http, onTokenRevoked } from '@/services/api/transport';
import { queryClient } from '@/services/cache';
import { clearImageCache } from '@/services/device/imageCache';
import { onSignOut } from '@/services/session/signOutTasks';
import { authHeaders, isSignedIn, restoreToken } from '@/services/session/token';
import { store } from './index';
import { signIn, signOut } from './sessionActions';

jest.mock('@/services/device/imageCache');
jest.mock('@/services/device/links', () => ({ forgetOpeningLink: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const inKeychain = () => SecureStore.getItemAsync('nightlife.token');
const refusal = { status: 401, data: { code: 'not_signed_in', message: '' } };

beforeEach(() => signIn({ token: 'secret', user: { id: 'ann' } }));
afterEach(() => jest.restoreAllMocks());

test('the token is kept in the keychain alone and comes back after a restart', async () => {
  await restoreToken();
  expect(authHeaders()).toEqual({ Authorization: 'Bearer secret' });
  expect(await inKeychain()).toBe('secret');
  expect(JSON.stringify(AsyncStorage.__INTERNAL_MOCK_STORAGE__)).not.toContain('secret');
});

test('a token left in the keychain by an earlier install is erased', async () => {
  await AsyncStorage.clear();
  await restoreToken();
  expect(isSignedIn()).toBe(false);
  expect(await inKeychain()).toBeNull();
});

test('signing out clears everything, even with no signal and a clean-up that fails', async () => {
  jest.spyOn(http, 'request').mockRejectedValue(new AxiosError('Network Error', 'ERR_NETWORK'));
  const seen = [];
  const leaveTasks = [
    onSignOut(() => Promise.reject(new Error('Failed'))),
    onSignOut(() => seen.push(isSignedIn())),
  ];

  await signOut();

  leaveTasks.forEach((leave) => leave());
  expect(seen).toEqual([true]);
  expect(await inKeychain()).toBeNull();
  expect(queryClient.getQueryCache().getAll()).toEqual([]);
  expect(store.getState().session.signedIn).toBe(false);
  expect(clearImageCache).toHaveBeenCalled();
});

test('a 401 ends the sign-in that it was sent with, and no later one', async () => {
  const revoked = jest.fn();
  onTokenRevoked(revoked);
  let answer;
  jest
    .spyOn(http, 'request')
    .mockReturnValueOnce(new Promise((resolve) => (answer = resolve)))
    .mockResolvedValue(refusal);

  const late = api.getMe();
  await signIn({ token: 'newer', user: { id: 'bo' } });
  answer(refusal);
  await expect(late).rejects.toMatchObject({ code: 'not_signed_in' });
  expect(revoked).not.toHaveBeenCalled();

  await expect(api.getMe()).rejects.toMatchObject({ status: 401 });
  expect(revoked).toHaveBeenCalledTimes(1);
});
