import { join } from 'node:path';
import { limits } from '@nightlife/contract';
import sharp, { type Metadata } from 'sharp';
import { MINUTE } from '../../../core/clock';
import { captureTimeOf } from '../captureTime';
import type { Lanes } from '../lanes';
import type { Prepared } from '../prepared';
import type { ReceivedFile } from '../receive';
import { damagedFile, isDiskFault, tooManyPixels } from '../refusals';
import { runInWorker } from '../workerProcess';
import type { HeicJob } from './heic.worker';
import { writePreviews, writeSize } from './sizes';

/** Past this, a picture that must be decoded whole takes hundreds of megabytes. */
const HEAVY_PIXELS = 16e6;

/** Many phones write files that draw harmless warnings, so only errors count. */
const open = (path: string) =>
  sharp(path, { failOn: 'error', limitInputPixels: false, autoOrient: true });

function refuseUnreadable(error: unknown): never {
  throw isDiskFault(error) ? error : damagedFile();
}

async function writeSizes(path: string, folder: string, { format }: Metadata) {
  const isGraphic = format === 'png' || format === 'gif';
  const { width, height } = await writeSize(open(path), folder, 'photo.jpg', { isGraphic });
  const thumbhash = await writePreviews(sharp(join(folder, 'photo.jpg')), folder, { isGraphic });
  return { width, height, thumbhash };
}

async function decodeHeic(source: string, folder: string): Promise<string> {
  const job: HeicJob = { source, target: join(folder, 'decoded.jpg') };
  await runInWorker('heic', job, { timeoutMs: 2 * MINUTE });
  return job.target;
}

export async function preparePhoto(
  { path, format }: ReceivedFile,
  folder: string,
  lanes: Lanes,
): Promise<Prepared> {
  const header = await open(path).metadata().catch(refuseUnreadable);
  const shrinksOnLoad = header.format === 'jpeg' && !header.isProgressive;
  const limit = shrinksOnLoad ? limits.baselineJpegPixels : limits.photoPixels;
  const pixels = header.width * header.height;
  if (pixels > limit) throw tooManyPixels(limit);

  const lane = !shrinksOnLoad && pixels > HEAVY_PIXELS ? lanes.heavyPhotos : lanes.photos;
  const written = await lane(async () => {
    const isHevc = format === 'heic' && header.compression !== 'av1';
    const readable = isHevc ? await decodeHeic(path, folder) : path;
    return writeSizes(readable, folder, header).catch(refuseUnreadable);
  });
  return {
    ...written,
    kind: 'photo',
    status: 'ready',
    capturedAt: captureTimeOf(header.exif),
    files: ['photo.jpg', 'display.jpg', 'thumb.jpg'],
  };
}
