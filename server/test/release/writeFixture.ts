// Writes this release's fixture: a data folder, its backup, and what the API answered from it.
// Run it once for each release, and never again for one that has shipped.
import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { endpoints } from '@nightlife/contract';
import { openEmbeddedStore } from '../../src/adapters/database/embedded';
import { serverPath } from '../../src/core/paths';
import { sampleRequests } from '../samples/requests';
import { buildScene } from '../samples/scene';
import { runCommand } from '../serverProcess';
import { openApp, replay } from './replies';

const folder = await mkdtemp(join(tmpdir(), 'nightlife-fixture-'));
const dataDir = join(folder, 'data');
await mkdir(dataDir);
const store = await openEmbeddedStore(join(dataDir, 'database'));
const world = await openApp(store, dataDir, '2027-03-06T04:00:00Z');
const scene = await buildScene(world);

// Every write goes first, so that every table that can have rows has some.
const reads = [];
for (const [name, sample] of Object.entries(sampleRequests(scene))) {
  const { method, produces, access } = endpoints[name];
  const [account, request] = await sample();
  if (method !== 'GET') await (account?.api ?? world.connect())[name](request);
  else if (name === 'getMediaFile' || (!produces && access !== 'public')) {
    reads.push({ name, token: account?.token, request });
  }
}
await world.connect().setClock({ body: { now: scene.now } });
const answers = { now: scene.now, reads: await replay(world, reads) };
await world.close();
await writeFile(join(folder, 'answers.json'), JSON.stringify(answers, null, 2));

const backup = await runCommand(['backup', join(folder, 'backup')], { DATA_DIR: dataDir });
if (backup.exitCode !== 0) throw new Error(backup.stderr);

// A window this wide sees that PostgreSQL's three databases are much alike.
const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
const archive = execFileSync('tar', ['-c', '.'], { cwd: folder, maxBuffer: Infinity });
const { version } = JSON.parse(await readFile(serverPath('../package.json'), 'utf8'));
const path = serverPath('test/release', `${version}.tar.br`);
await writeFile(path, brotliCompressSync(archive, { params }));
await rm(folder, { recursive: true });
console.log(`Wrote ${path}`);
