import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { inject } from 'vitest';
import { openMemoryStore } from '../src/adapters/database/embedded';
import { openPostgresStore } from '../src/adapters/database/postgres';

const clusterUrl = process.env.TEST_DATABASE_URL;

/** Races show only here: the embedded database runs one transaction at a time. */
export const onPostgres = Boolean(clusterUrl);

async function administer(command) {
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

export async function createTestDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  return { url, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function openTestStore() {
  if (!onPostgres) return openMemoryStore(new Blob([await readFile(inject('template'))]));
  const { url, drop } = await createTestDatabase();
  const store = await openPostgresStore(url);
  return { ...store, close: () => store.close().then(drop) };
}
