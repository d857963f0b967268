import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const serverRoot = dirname(createRequire(import.meta.url).resolve('#package'));

/** A path below `server/`, the same from the source and from the bundle. */
export const serverPath = (...parts: string[]) => join(serverRoot, ...parts);

/** The built form of `NAME.worker.ts`, to run as a thread or child process. */
export const workerPath = (name: string) => serverPath('dist', `${name}.worker.js`);
