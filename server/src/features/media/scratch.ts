import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR } from '../../core/clock';
import type { Context } from '../../core/context';
import { storageFault } from './refusals';

const PREFIX = 'media-';
/** Longer than any upload or conversion may take. */
const ABANDONED_AFTER = 3 * HOUR;

const removeFolder = (path: string) => rm(path, { recursive: true, force: true, maxRetries: 3 });

export async function inScratchFolder<Result>(
  ctx: Context,
  work: (folder: string) => Promise<Result>,
): Promise<Result> {
  const { scratchDir } = ctx.settings;
  const folder = await mkdir(scratchDir, { recursive: true, mode: 0o700 })
    .then(() => mkdtemp(join(scratchDir, PREFIX)))
    .catch((error: unknown) => Promise.reject(storageFault(ctx, error)));
  return work(folder).finally(() => removeFolder(folder));
}

/** Clears what a killed server left. File times come from the system's clock, not the injected one. */
export async function sweepScratch({ settings: { scratchDir } }: Context): Promise<void> {
  const names = await readdir(scratchDir).catch(() => []);
  for (const name of names.filter((each) => each.startsWith(PREFIX))) {
    const path = join(scratchDir, name);
    const changedAt = await stat(path).then(({ mtimeMs }) => mtimeMs, Date.now);
    if (Date.now() - changedAt > ABANDONED_AFTER) await removeFolder(path);
  }
}
