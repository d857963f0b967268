import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { root } from './project.js';

const source = join(root, 'server/src');

const workers = readdirSync(source, { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.worker.ts'))
  .map((path) => ({ in: join(source, path), out: basename(path, '.ts') }));

await build({
  entryPoints: [{ in: join(source, 'cli/main.ts'), out: 'main' }, ...workers],
  outdir: join(root, 'server/dist'),
  absWorkingDir: root,
  bundle: true,
  packages: 'external',
  // The contract is TypeScript source and is never published alone, so it goes into the bundle.
  alias: { '@nightlife/contract': './contract/src/index.ts' },
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  logLevel: 'warning',
});
