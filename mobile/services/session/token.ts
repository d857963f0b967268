import { tokenVault } from '@/services/device/tokenVault';

let token: string | null = null;

export const isSignedIn = () => token !== null;

export function authHeaders(): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

export async function restoreToken(): Promise<void> {
  // A keychain that cannot be read, as after a restore from backup, means signing in again.
  token = await tokenVault.read().catch(() => null);
}

export async function saveToken(value: string): Promise<void> {
  await tokenVault.write(value);
  token = value;
}

export async function forgetToken(): Promise<void> {
  token = null;
  await tokenVault.erase();
}
