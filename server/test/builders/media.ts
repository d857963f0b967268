import sharp from 'sharp';
import { encodeClip } from '../../src/demo/encodeClip';

let filesMade = 0;

/** Far enough apart that no two files come out alike, which a gallery would take for one. */
function nextColour() {
  const index = filesMade++;
  return { r: 8 + (index % 30) * 8, g: 8 + (Math.floor(index / 30) % 30) * 8, b: 140 };
}

/** A JPEG. `takenAt` is as a camera writes it: `2027-03-05T23:10:00`, with or without an offset. */
export function makePhoto({ width = 64, height = 48, colour = nextColour(), takenAt = '' } = {}) {
  const IFD2 = takenAt && {
    DateTimeOriginal: takenAt.slice(0, 19).replaceAll('-', ':').replace('T', ' '),
    ...(takenAt.length > 19 && { OffsetTimeOriginal: takenAt.slice(19).replace('Z', '+00:00') }),
  };
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .withExif(IFD2 ? { IFD2 } : {})
    .jpeg()
    .toBuffer();
}

/** An MP4 that is ready as soon as it is uploaded, unless `codec` is another than H.264. */
export function makeVideo({
  seconds = 1,
  width = 64,
  height = 48,
  colour = nextColour(),
  ...rest
} = {}) {
  const { r, g, b } = colour;
  const frame = Buffer.alloc(width * height * 4, Buffer.from([r, g, b, 255]));
  const frames = Array.from({ length: Math.round(seconds * 2) }, () => frame);
  return encodeClip({ width, height, framesPerSecond: 2, frames, ...rest });
}

export function uploadFile(account, bytes, name = 'upload') {
  const body = new FormData();
  body.append('file', new Blob([bytes]), name);
  return account.api.uploadMedia({ body });
}

export const uploadPhoto = async (account, options?) =>
  uploadFile(account, await makePhoto(options), 'photo.jpg');

export const uploadVideo = async (account, options?) =>
  uploadFile(account, await makeVideo(options), 'clip.mp4');
