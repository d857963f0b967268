import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createClient } from '@nightlife/contract';
import { expect, onTestFinished, test } from 'vitest';
import { serverPath } from '../../src/core/paths';
import { signIn } from '../builders/accounts';
import { uploadVideo } from '../builders/media';
import { fileFrom, temporaryFolder } from '../installation';
import { httpTransport, startListener } from '../serverProcess';

const checkout = serverPath('..');

/** Without Vitest's NODE_ENV, under which Expo would build something else. */
const env = { ...process.env, NODE_ENV: undefined };

const run = async (cwd, command, ...args) =>
  (await promisify(execFile)(command, args, { cwd, env, maxBuffer: Infinity })).stdout.trim();

const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).filter((path) => /\.\w+$/.test(path));

async function expectDemoFrom(source) {
  const folder = await temporaryFolder();
  await writeFile(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--no-audit', '--prefer-offline', source);
  expect(await run(folder, 'npx', '--no', '--', 'nightlife', '--help')).toContain('stand-in');

  const command = join(folder, 'node_modules/.bin/nightlife');
  const server = await startListener([command, 'demo'], { DATA_DIR: join(folder, 'data') });
  onTestFinished(() => server.stop().then(() => {}));
  const world = { connect: (token?) => createClient(httpTransport(server.url, token)) };

  const { demo } = await world.connect().getHealth();
  const visitor = await signIn(world, demo.accounts[0].mobile);
  const query = { lat: demo.city.lat, lng: demo.city.lng };
  expect((await visitor.api.listVenues({ query })).items).not.toHaveLength(0);

  // These reach for the packages and workers that are loaded late.
  await fileFrom(server, (await uploadVideo(visitor)).thumbUrl);
  await visitor.api.getShareFont({ params: { name: 'bold.ttf' } });
  expect((await visitor.api.searchPlaces({ query: { q: 'Lisbon' } })).items).not.toHaveLength(0);

  const page = await (await fetch(server.url)).text();
  await fileFrom(server, server.url + /<script src="([^"]+)"/.exec(page)[1]);
  return filesIn(join(folder, 'node_modules/nightlife/mobile/dist'));
}

const options = { timeout: 1_200_000 };

test('the tarball, installed elsewhere, serves the demo and the web app', options, async () => {
  const folder = await temporaryFolder();
  await run(checkout, 'npm', 'pack', '--pack-destination', folder);
  const webFiles = await expectDemoFrom(join(folder, readdirSync(folder)[0]));
  expect(webFiles.sort()).toEqual(filesIn(join(checkout, 'mobile/dist')).sort());
});

// It installs and builds the whole project again, so it runs only when asked for.
test.runIf(process.env.TRY_GIT_INSTALL)('so does an install from a git URL', options, async () => {
  expect(await expectDemoFrom(`git+file://${checkout}`)).toContain('index.html');
});
