// Pinned to a release from before it had types: 1.6 crashes Node 20 on import.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean;
}
