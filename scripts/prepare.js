// npm runs this before it packs the project, also for an install from a git URL. It runs it after
// an install in the checkout too, where building can wait for `npm start`.
import { execSync } from 'node:child_process';
import { relative } from 'node:path';
import { root } from './project.js';

const isInstall = ['install', 'ci', 'update'].includes(process.env.npm_command ?? '');
const isInCheckout = !relative(root, process.env.INIT_CWD ?? root).startsWith('..');

if (!(isInstall && isInCheckout)) {
  execSync('node scripts/ensure.js packages server web', { cwd: root, stdio: 'inherit' });
}
