import { limits } from '@nightlife/contract';
import {
  EncodedPacketSink,
  FilePathSource,
  Input,
  MATROSKA,
  MP4,
  QTFF,
  WEBM,
  type InputVideoTrack,
} from 'mediabunny';
import { SECOND } from '../../../core/clock';
import { damagedFile, tooManyPixels, unsupportedFile, videoOverLimit } from '../refusals';
import { isHdr, type ColourSpace } from './colour';

const LONG_EDGE = 1920;
const SHORT_EDGE = 1080;
/** Baseline, Main and High: the profiles that every phone and browser decodes. */
const PLAYABLE_H264 = /^avc1\.(42|4d|64)/i;

export interface Probe {
  input: Input;
  video: InputVideoTrack;
  durationMs: number;
  /** As it will be served and displayed. */
  width: number;
  height: number;
  /** The picture can be copied as it is, with no decoding. */
  isPlayable: boolean;
  colours: ColourSpace;
}

const even = (length: number) => Math.max(2, 2 * Math.round(length / 2));

/** A cut file still has the index or the length that was written for the whole of it. */
async function isWhole(input: Input, video: InputVideoTrack, seconds: number): Promise<boolean> {
  const stated = (await input.getDurationFromMetadata()) ?? seconds;
  const last = await new EncodedPacketSink(video).getPacket(Infinity);
  return last !== null && last.data.length > 0 && stated - seconds < Math.max(1, stated / 10);
}

export async function probe(path: string): Promise<Probe> {
  const input = new Input({
    source: new FilePathSource(path),
    formats: [MP4, QTFF, WEBM, MATROSKA],
  });
  if (!(await input.getTracks()).length) throw damagedFile();
  const video = await input.getPrimaryVideoTrack();
  if (!video) throw unsupportedFile();

  const width = await video.getDisplayWidth();
  const height = await video.getDisplayHeight();
  if (width * height > limits.photoPixels) throw tooManyPixels(limits.photoPixels);
  const audio = await input.getPrimaryAudioTrack();
  if (!(await video.canDecode()) || (audio && !(await audio.canDecode()))) throw unsupportedFile();

  const seconds = await input.computeDuration();
  const durationMs = Math.round((seconds - Math.max(0, await input.getFirstTimestamp())) * SECOND);
  if (durationMs > limits.galleryVideoMs + limits.videoSlackMs) throw videoOverLimit();
  if (!(await isWhole(input, video, seconds))) throw damagedFile();

  const scale = Math.min(
    1,
    LONG_EDGE / Math.max(width, height),
    SHORT_EDGE / Math.min(width, height),
  );
  const colours = await video.getColorSpace();
  const isPlayable =
    scale === 1 &&
    PLAYABLE_H264.test((await video.getCodecParameterString()) ?? '') &&
    !isHdr(colours);
  const size = isPlayable
    ? { width, height }
    : { width: even(width * scale), height: even(height * scale) };
  return { input, video, durationMs, isPlayable, colours, ...size };
}
