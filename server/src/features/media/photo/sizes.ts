import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

export const PHOTO_SIZES = {
  // Optimised coding would double the time and memory that this size takes, to save about 1%.
  'photo.jpg': { edge: 4096, quality: 85, optimiseCoding: false },
  'display.jpg': { edge: 1600, quality: 80 },
  'thumb.jpg': { edge: 640, quality: 75 },
};

const THUMBHASH_EDGE = 48;

// Each file is read once, so a cache would only hold memory and keep scratch files open.
sharp.cache(false);

const within = (image: Sharp, edge: number) =>
  image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });

/** sharp converts to sRGB and writes no metadata unless it is asked to. */
export function writeSize(
  image: Sharp,
  folder: string,
  name: keyof typeof PHOTO_SIZES,
  { isGraphic = false } = {},
) {
  const { edge, ...encoding } = PHOTO_SIZES[name];
  return within(image, edge)
    .flatten({ background: 'white' })
    .jpeg({ ...encoding, chromaSubsampling: isGraphic ? '4:4:4' : '4:2:0' })
    .toFile(join(folder, name));
}

/** Writes the two smaller sizes, each from the one before, and gives the thumbhash. */
export async function writePreviews(image: Sharp, folder: string, { isGraphic = false } = {}) {
  await writeSize(image, folder, 'display.jpg', { isGraphic });
  await writeSize(sharp(join(folder, 'display.jpg')), folder, 'thumb.jpg', { isGraphic });
  const { data, info } = await within(sharp(join(folder, 'thumb.jpg')), THUMBHASH_EDGE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}
