import { join } from 'node:path';
import { registerMediabunnyServer } from '@mediabunny/server';
import { isPlausible } from '../captureTime';
import { SOURCE, type Prepared } from '../prepared';
import { serveJob } from '../workerProcess';
import { writePoster } from './poster';
import { probe } from './probe';
import { writeMp4 } from './writeMp4';

/** The folder holds the upload as `SOURCE`, and takes what is made from it. */
export interface VideoJob {
  task: 'prepare' | 'convert';
  folder: string;
}

registerMediabunnyServer({ hardwareContext: null });

/** Does what is quick enough to wait for. A video that needs re-encoding is left for later. */
async function prepare(folder: string): Promise<Prepared> {
  const source = await probe(join(folder, SOURCE));
  const { input, width, height, durationMs, isPlayable } = source;
  const { date, creationTime } = await input.getMetadataTags();
  const thumbhash = await writePoster(source, folder);
  if (isPlayable) await writeMp4(source, join(folder, 'video.mp4'));
  return {
    kind: 'video',
    status: isPlayable ? 'ready' : 'processing',
    width,
    height,
    durationMs,
    thumbhash,
    capturedAt: [date, creationTime].find(isPlausible)?.toISOString(),
    files: [isPlayable ? 'video.mp4' : SOURCE, 'display.jpg', 'thumb.jpg'],
  };
}

const convert = async (folder: string) =>
  writeMp4(await probe(join(folder, SOURCE)), join(folder, 'video.mp4'));

serveJob(({ task, folder }: VideoJob) => (task === 'prepare' ? prepare(folder) : convert(folder)));
