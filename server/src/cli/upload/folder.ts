import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join, sep } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { limits } from '@nightlife/contract';
import { OperatorError } from '../../core/operatorError';

const PHOTO_NAME = /\.(jpe?g|png|webp|hei[cf]|hif|avif|gif)$/i;
const VIDEO_NAME = /\.(mp4|m4v|mov|webm)$/i;
const MB = 1024 * 1024;

export interface Shot {
  /** Relative to the folder. */
  name: string;
  path: string;
}

/** Hidden folders hold editors' previews, and `._IMG_1.jpg` is macOS's note about a photo. */
const isHidden = (name: string) => name.split(sep).some((part) => part.startsWith('.'));

/** The photos and videos in a folder and below it, in name order, and the names of the rest. */
export async function readFolder(folder: string): Promise<{ shots: Shot[]; skipped: string[] }> {
  const names = await readdir(folder, { recursive: true }).catch(() => {
    throw new OperatorError(`Cannot read the folder ${folder}.`);
  });
  const shots: Shot[] = [];
  const skipped: string[] = [];
  for (const name of names.sort(new Intl.Collator('en', { numeric: true }).compare)) {
    const path = join(folder, name);
    const entry = await stat(path).catch(() => undefined);
    if (entry?.isDirectory()) continue;
    const isMedia = PHOTO_NAME.test(name) || VIDEO_NAME.test(name);
    if (entry?.isFile() && isMedia && !isHidden(name)) shots.push({ name, path });
    else skipped.push(name);
  }
  return { shots, skipped };
}

/** The SHA-256 by which a gallery knows a file. One past the size limit is refused unread. */
export async function fingerprint({ path }: Shot): Promise<string> {
  const [kind, limit] = VIDEO_NAME.test(basename(path))
    ? ['video', limits.videoBytes]
    : ['photo', limits.photoBytes];
  if ((await stat(path)).size > limit) throw new Error(`A ${kind} is at most ${limit / MB} MB.`);
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}
