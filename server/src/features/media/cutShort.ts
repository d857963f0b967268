import { open } from 'node:fs/promises';

/** Others may be a maker's trailer that only looks like a box. */
const ESSENTIAL_BOXES = ['mdat', 'meta', 'moov'];
const MOST_BOXES = 100;
const HEADER_BYTES = 8;

/**
 * Whether a HEIC, AVIF, MP4 or MOV ends inside one of its boxes. The HEIC decoder would accept
 * such a file, and leave the missing tiles blank. False for every other format.
 */
export async function isCutShort(path: string, fileBytes: number): Promise<boolean> {
  const file = await open(path);
  try {
    for (let start = 0, count = 0; start < fileBytes && count < MOST_BOXES; count++) {
      const { buffer } = await file.read(Buffer.alloc(2 * HEADER_BYTES), { position: start });
      const type = buffer.toString('latin1', 4, HEADER_BYTES);
      const stated = buffer.readUInt32BE(0);
      // A length of 1 means that a 64-bit one follows, and 0 that the box runs to the end.
      const length = stated === 1 ? Number(buffer.readBigUInt64BE(HEADER_BYTES)) : stated;
      if (length < HEADER_BYTES || (start === 0 && type !== 'ftyp')) return false;
      start += length;
      if (start > fileBytes) return ESSENTIAL_BOXES.includes(type);
    }
    return false;
  } finally {
    await file.close();
  }
}
