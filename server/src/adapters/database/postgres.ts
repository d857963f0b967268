import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SECOND } from '../../core/clock';
import type { Store } from '../../core/database/database';
import { serverPath } from '../../core/paths';
import { createSubscriber } from './subscriber';

const DEFAULT_POOL_SIZE = 10;

/** A lost connection also fails the query that was using it, which is where it is reported. */
const ignoreLoss = () => {};

/** Servers that start together take turns. The lock ends with its connection. */
async function migrateOnce(connection: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(connection).on('error', ignoreLoss);
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('nightlife migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: serverPath('migrations') });
  } finally {
    await client.end();
  }
}

/**
 * Drizzle never gives back a connection on which `begin` failed, so every restart of the database
 * would shrink the pool for good.
 */
function reclaimDeadConnections(pool: pg.Pool): void {
  const lent = new WeakSet<pg.PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_, client) => lent.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (lent.has(client)) client.release(true);
      client.release = ignoreLoss;
    }),
  );
}

export async function openPostgresStore(
  connectionString: string,
  poolSize = DEFAULT_POOL_SIZE,
): Promise<Store> {
  const connection = {
    connectionString,
    application_name: 'nightlife',
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
  };
  await migrateOnce(connection);
  const pool = new pg.Pool({
    ...connection,
    max: poolSize,
    // A new connection must parse and plan every statement again.
    idleTimeoutMillis: 600 * SECOND,
    statement_timeout: 30 * SECOND,
    // Compiling a query takes far longer than running any of ours.
    options: '-c jit=off -c timezone=UTC',
  });
  pool.on('error', ignoreLoss).on('connect', (client) => client.on('error', ignoreLoss));
  reclaimDeadConnections(pool);
  const subscriber = createSubscriber(connection);
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }),
    listen: subscriber.listen,
    close: async () => {
      await subscriber.close();
      await pool.end();
    },
  };
}
