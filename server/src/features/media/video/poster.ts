import { VideoSampleSink } from 'mediabunny';
import sharp from 'sharp';
import { writePreviews } from '../photo/sizes';
import { damagedFile } from '../refusals';
import { createColourConverter } from './colour';
import type { Probe } from './probe';

/** The very first frame is often black or out of focus. */
const POSTER_SECONDS = 0.3;

/** Writes the poster's sizes and gives its thumbhash. */
export async function writePoster({ video, width, height, colours }: Probe, folder: string) {
  const moment = Math.max(0, await video.getFirstTimestamp()) + POSTER_SECONDS;
  const frame = await new VideoSampleSink(video).getSample(moment);
  if (!frame) throw damagedFile();
  const upright = await frame.transform({ width, height, fit: 'fill' });
  const shown = await createColourConverter(colours)(upright);
  const pixels = Buffer.alloc(shown.allocationSize({ format: 'RGBA' }));
  await shown.copyTo(pixels, { format: 'RGBA' });
  return writePreviews(sharp(pixels, { raw: { width, height, channels: 4 } }), folder);
}
