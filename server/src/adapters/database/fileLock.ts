import { closeSync, openSync } from 'node:fs';
import { tryLock } from 'fs-native-extensions';

/**
 * Takes the operating system's lock on a file, which ends with the process however that ends.
 * Gives the way to release it, or nothing if it is taken.
 */
export function lockFile(path: string): (() => void) | undefined {
  const descriptor = openSync(path, 'a');
  if (tryLock(descriptor)) return () => closeSync(descriptor);
  closeSync(descriptor);
  return undefined;
}
