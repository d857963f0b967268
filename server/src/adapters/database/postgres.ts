import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Store } from '../../core/database/database';
import { serverPath } from '../../core/paths';

export async function openPostgresStore(connectionString: string): Promise<Store> {
  const pool = new pg.Pool({ connectionString });
  const db = drizzle({ client: pool, casing: 'snake_case' });
  await migrate(db, { migrationsFolder: serverPath('migrations') });
  const subscriber = await pool.connect();
  return {
    db,
    listen: async (channel, listener) => {
      subscriber.on('notification', (message) => {
        if (message.channel === channel) listener.onMessage(message.payload ?? '');
      });
      await subscriber.query(`listen ${channel}`);
    },
    close: async () => {
      subscriber.release();
      await pool.end();
    },
  };
}
