import {
  Conversion,
  FilePathTarget,
  Mp4OutputFormat,
  Output,
  Quality,
  type ConversionVideoOptions,
} from 'mediabunny';
import { unsupportedFile } from '../refusals';
import { createColourConverter } from './colour';
import type { Probe } from './probe';

const reencoding = ({ width, height, colours }: Probe): ConversionVideoOptions => ({
  codec: 'avc',
  width,
  height,
  fit: 'fill',
  quality: new Quality('high'),
  keyFrameInterval: 2,
  allowTransformationMetadata: false,
  process: createColourConverter(colours),
});

/** H.264 and AAC with the index first. Tags and data tracks, which hold the location, stay behind. */
export async function writeMp4(source: Probe, path: string): Promise<void> {
  const conversion = await Conversion.init({
    input: source.input,
    output: new Output({
      format: new Mp4OutputFormat({ fastStart: 'reserve' }),
      target: new FilePathTarget(path),
    }),
    tracks: 'primary',
    tags: {},
    video: source.isPlayable ? { codec: 'avc' } : reencoding(source),
    audio: { codec: 'aac' },
    showWarnings: false,
  });
  // Better a refusal than a video that has silently lost its sound.
  if (!conversion.isValid || conversion.discardedTracks.length) throw unsupportedFile();
  await conversion.execute();
}
