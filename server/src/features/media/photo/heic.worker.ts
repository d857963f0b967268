import { readFile, writeFile } from 'node:fs/promises';
import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { serveJob } from '../workerProcess';

export interface HeicJob {
  source: string;
  target: string;
}

const SEGMENT_LABEL = Buffer.from('ICC_PROFILE\0\x01\x01', 'latin1');
const MAX_SEGMENT_BYTES = 0xffff;

/** sharp can convert to a profile, but cannot be told that raw pixels are already in one. */
function withProfile(jpeg: Buffer, profile: Buffer | undefined): Buffer[] {
  const length = 2 + SEGMENT_LABEL.length + (profile?.length ?? 0);
  if (!profile || length > MAX_SEGMENT_BYTES) return [jpeg];
  const marker = Buffer.from([0xff, 0xe2, length >> 8, length & 0xff]);
  return [jpeg.subarray(0, 2), marker, SEGMENT_LABEL, profile, jpeg.subarray(2)];
}

// sharp reads a HEIC's header but has no decoder for it. This one also turns the picture upright.
serveJob(async ({ source, target }: HeicJob) => {
  const { icc } = await sharp(source).metadata();
  const { data, width, height } = await decodeHeic({ buffer: await readFile(source) });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  await writeFile(target, withProfile(jpeg, icc));
});
