// Brings the named steps up to date, and does nothing for one whose inputs have not changed.
// It runs before anything is installed, so it uses only Node.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { root } from './project.js';

/** @typedef {{ doing: string, command: string, inputs: string[], output: string }} Step */

/** @type {Record<string, Step>} */
const steps = {
  packages: {
    doing: 'Installing packages (a minute or two)',
    command: 'npm install --no-save --ignore-scripts --include=dev --loglevel=error',
    inputs: ['package-lock.json'],
    output: 'node_modules/esbuild',
  },
  server: {
    doing: 'Building the server',
    command: 'node scripts/buildServer.js',
    inputs: ['package-lock.json', 'scripts', 'contract', 'server'],
    output: 'server/dist/main.js',
  },
  web: {
    doing: 'Building the web app (a minute or two)',
    command: 'npm run -s export:web -w mobile',
    inputs: ['package-lock.json', 'contract', 'mobile'],
    output: 'mobile/dist/index.html',
  },
};

const NOT_AN_INPUT = /^(\..*|node_modules|dist|android|ios|coverage|test|.*\.test\.tsx?)$/;

/** @param {string} path @returns {string[]} */
function filesAt(path) {
  if (path.endsWith('.json')) return [path];
  return readdirSync(path, { withFileTypes: true })
    .filter(({ name }) => !NOT_AN_INPUT.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesAt(join(path, entry.name)) : [join(path, entry.name)],
    );
}

/** @param {Step} step */
function fingerprintOf({ inputs }) {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap((input) => filesAt(join(root, input))).sort()) {
    hash.update(relative(root, file)).update(readFileSync(file));
  }
  // Expo compiles these into the app.
  const publicSettings = Object.entries(process.env).filter(([name]) => /^EXPO_PUBLIC_/.test(name));
  return hash.update(inputs.includes('mobile') ? String(publicSettings.sort()) : '').digest('hex');
}

const stamps = join(root, 'node_modules/.cache/nightlife');

for (const name of process.argv.slice(2)) {
  const step = steps[name];
  if (!step) throw new Error(`No step is called ${name}`);
  const stamp = join(stamps, name);
  const fingerprint = fingerprintOf(step);
  const isBuilt = existsSync(join(root, step.output)) && existsSync(stamp);
  if (isBuilt && readFileSync(stamp, 'utf8') === fingerprint) continue;

  console.error(`${step.doing}…`);
  const { status } = spawnSync(step.command, {
    cwd: root,
    shell: true,
    // Standard output is left to the command that follows.
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  if (status !== 0) {
    console.error(`"${step.command}" failed.`);
    process.exit(1);
  }
  mkdirSync(stamps, { recursive: true });
  writeFileSync(stamp, fingerprint);
}
