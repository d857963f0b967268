import { getRandomBytes } from 'expo-crypto';

/** Make one per intention and reuse it for each retry, so that a lost reply never acts twice. */
export function newIdempotencyKey(): string {
  // Browsers offer randomUUID only over HTTPS, and a demo on the local network is plain HTTP.
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
