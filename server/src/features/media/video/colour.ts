import { AvFrameVideoSampleResource, toAvFrame } from '@mediabunny/server';
import { VideoSample } from 'mediabunny';
import { FilterAPI, Frame, Rational } from 'node-av';
import { damagedFile } from '../refusals';

export interface ColourSpace {
  matrix?: string | null;
  transfer?: string | null;
}

const HDR_TRANSFERS = ['hlg', 'pq'];

export const isHdr = ({ transfer }: ColourSpace) => HDR_TRANSFERS.includes(transfer ?? '');

/** To linear light with HDR's reference white (203 nits) at 1, roll off what is above, and back. */
const FROM_HDR = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=limited',
];

function filtersFor(source: ColourSpace, sample: VideoSample): string {
  // mediabunny's resizing turns any stated matrix into BT.601 and then leaves it unstated.
  const assumed = source.matrix ? 'bt470bg' : 'bt709';
  const restate = sample.colorSpace.matrix ? [] : [`setparams=colorspace=${assumed}`];
  return [...restate, ...(isHdr(source) ? FROM_HDR : []), 'format=yuv420p'].join();
}

/** Gives 8-bit frames in the ordinary range. Phones record HDR, which looks washed out as it is. */
export function createColourConverter(source: ColourSpace) {
  let filter: FilterAPI | undefined;
  return async (sample: VideoSample): Promise<VideoSample> => {
    const { timestamp, duration } = sample;
    filter ??= FilterAPI.create(filtersFor(source, sample));
    const frame = new Frame();
    frame.alloc();
    await toAvFrame(sample, frame);
    frame.timeBase = new Rational(1, 1e6);
    const [converted] = await filter.processAll(frame).finally(() => frame.free());
    if (!converted) throw damagedFile();
    return new VideoSample(new AvFrameVideoSampleResource(converted), { timestamp, duration });
  };
}
