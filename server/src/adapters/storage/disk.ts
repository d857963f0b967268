import { randomUUID } from 'node:crypto';
import {
  constants,
  copyFile,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  rmdir,
  stat,
} from 'node:fs/promises';
import { dirname, join, relative, resolve, sep } from 'node:path';
import type { Storage } from '../../core/ports/storage';

const PARTIAL = '.partial';

function nullIfAbsent(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

async function sync(path: string, flags: 'r' | 'r+'): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

/** A new name lasts through a power cut only once its folder is synced. Windows has no such call. */
const syncFolder = (path: string) => (process.platform === 'win32' ? undefined : sync(path, 'r'));

export function diskStorage(folder: string): Storage {
  const root = resolve(folder);

  function pathOf(key: string): string {
    const path = join(root, key);
    if (!path.startsWith(root + sep)) throw new Error('A storage key points outside the store');
    return path;
  }

  async function* filesIn(path: string): AsyncIterable<string> {
    for (const entry of (await readdir(path, { withFileTypes: true }).catch(nullIfAbsent)) ?? []) {
      const child = join(path, entry.name);
      if (entry.isDirectory()) yield* filesIn(child);
      else if (!child.endsWith(PARTIAL)) yield relative(root, child).replaceAll(sep, '/');
    }
  }

  return {
    async write(key, localPath) {
      const path = pathOf(key);
      const partial = `${path}.${randomUUID()}${PARTIAL}`;
      const created = await mkdir(dirname(path), { recursive: true });
      try {
        await copyFile(localPath, partial, constants.COPYFILE_FICLONE);
        await sync(partial, 'r+');
        await rename(partial, path);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await Promise.all([syncFolder(dirname(path)), created && syncFolder(root)]);
    },

    async read(key, range) {
      const handle = await open(pathOf(key)).catch(nullIfAbsent);
      if (!handle) return null;
      const length = range ? range.end - range.start + 1 : (await handle.stat()).size;
      return { body: handle.createReadStream(range), length };
    },

    sizeOf: (key) => stat(pathOf(key)).then(({ size }) => size, nullIfAbsent),

    async remove(key) {
      const path = pathOf(key);
      // A crash may have left partial copies beside the file.
      for (const name of (await readdir(dirname(path)).catch(nullIfAbsent)) ?? []) {
        const each = join(dirname(path), name);
        const isPartialCopy = each.startsWith(`${path}.`) && each.endsWith(PARTIAL);
        if (each === path || isPartialCopy) await rm(each, { force: true });
      }
      // Fails, as it should, while the folder still holds other files.
      if (dirname(path) !== root) await rmdir(dirname(path)).catch(() => undefined);
    },

    list: () => filesIn(root),
  };
}
