import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { openEmbeddedStore, openMemoryStore } from '../adapters/database/embedded';
import { openPostgresStore } from '../adapters/database/postgres';
import type { Dependencies } from '../app';
import { createClock } from '../core/clock';
import type { Store } from '../core/database/database';
import { fixStoreFact } from '../core/database/storeFacts';
import { loggerOptions } from '../core/http/logging';
import { OperatorError } from '../core/operatorError';
import { serverPath } from '../core/paths';
import type { Mode, Settings } from '../core/settings';
import type { Environment } from './environment';
import { choosePorts } from './ports';

export const dataDirOf = (mode: Mode, { DATA_DIR }: Environment) =>
  resolve(DATA_DIR ?? join('data', mode));

function connect(mode: Mode, environment: Environment, dataDir: string): Promise<Store> {
  if (environment.DATABASE_URL) {
    return openPostgresStore(environment.DATABASE_URL, environment.DATABASE_POOL_SIZE).catch(
      (error: NodeJS.ErrnoException) => {
        const name = mode === 'serve' ? 'DATABASE_URL' : 'STAND_IN_DATABASE_URL';
        const { message, code } =
          error.cause instanceof Error ? (error.cause as typeof error) : error;
        throw new OperatorError(`${name}: the database could not be opened (${message || code}).`);
      },
    );
  }
  if (mode === 'stand-in') return openMemoryStore();
  const folder = join(dataDir, 'database');
  // Said aloud, because a mistyped DATA_DIR otherwise looks like lost data.
  if (!existsSync(folder)) console.error(`Making a new store in ${dataDir}…`);
  return openEmbeddedStore(folder);
}

/** Anyone can sign in to a demo or stand-in as anyone, so a store never changes its mode. */
async function openStore(mode: Mode, environment: Environment, dataDir: string): Promise<Store> {
  const store = await connect(mode, environment, dataDir);
  const madeBy = await fixStoreFact(store.db, 'mode', mode);
  if (madeBy === mode) return store;
  await store.close();
  throw new OperatorError(
    `This store was made by "nightlife ${madeBy}", so "nightlife ${mode}" will not open it. ` +
      `Name another ${environment.DATABASE_URL ? 'database' : 'DATA_DIR'}.`,
  );
}

function settingsOf(mode: Mode, environment: Environment, dataDir: string): Settings {
  const { ANDROID_PACKAGE: packageName, ANDROID_FINGERPRINTS: fingerprints } = environment;
  const webRoot = serverPath('../mobile/dist');
  return {
    mode,
    publicUrl: environment.PUBLIC_URL,
    scratchDir: join(dataDir, 'scratch'),
    webRoot: existsSync(webRoot) ? webRoot : undefined,
    trustedProxies: environment.TRUSTED_PROXIES,
    crashReportOrigin:
      environment.EXPO_PUBLIC_SENTRY_DSN && new URL(environment.EXPO_PUBLIC_SENTRY_DSN).origin,
    contactEmail: environment.CONTACT_EMAIL,
    appleAppIds: environment.APPLE_APP_IDS,
    androidApp: packageName && fingerprints ? { packageName, fingerprints } : undefined,
    callsPerMinute: environment.CALLS_PER_MINUTE,
  };
}

/** All that the app needs, as the settings choose it. The caller closes the store. */
export async function openInstallation(
  mode: Mode,
  environment: Environment,
  dataDir: string,
): Promise<Dependencies> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 }).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`DATA_DIR: ${dataDir} could not be made (${error.code}).`);
  });
  const store = await openStore(mode, environment, dataDir);
  const logLevel = environment.LOG_LEVEL ?? (mode === 'serve' ? 'info' : 'warn');
  return {
    store,
    clock: createClock(),
    ports: choosePorts(mode, environment, store.db, join(dataDir, 'files')),
    settings: settingsOf(mode, environment, dataDir),
    logger: loggerOptions(logLevel, process.stderr),
  };
}
