import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { makeTemplate } from '../src/adapters/database/embedded';
import { serverPath } from '../src/core/paths';

/** Made once per schema, which saves every test file an `initdb` and the migrations. */
async function ensureTemplate() {
  const migrations = readMigrationFiles({ migrationsFolder: serverPath('migrations') });
  const schema = createHash('sha1').update(JSON.stringify(migrations)).digest('hex');
  const path = serverPath(`../node_modules/.cache/nightlife/template-${schema}.tar`);
  if (!existsSync(path)) {
    await mkdir(dirname(path), { recursive: true });
    const draft = `${path}.${process.pid}`;
    await writeFile(draft, Buffer.from(await (await makeTemplate()).arrayBuffer()));
    await rename(draft, path);
  }
  return path;
}

export default async function setUp(project) {
  // Workers and the command run from the bundle.
  execFileSync(process.execPath, [serverPath('../scripts/ensure.js'), 'server'], {
    stdio: 'inherit',
  });
  if (!process.env.TEST_DATABASE_URL) project.provide('template', await ensureTemplate());
}
