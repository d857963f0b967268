export type FileFormat = 'photo' | 'heic' | 'video';

export const SNIFFED_BYTES = 64;

const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG\r\n|GIF8[79]a|RIFF.{4}WEBP)/s;
const WEBM_SIGNATURE = '\x1a\x45\xdf\xa3';
const OLD_QUICKTIME_BOXES = ['moov', 'mdat', 'wide'];

/** AVIF, HEIC, MP4 and MOV share one container, and differ in the brands of its first box. */
function formatOfBrands(head: Buffer): FileFormat | undefined {
  const brands = head.toString('latin1', 8, head.readUInt32BE(0)).match(/.{4}/gs) ?? [];
  const has = (pattern: RegExp) => brands.some((brand) => pattern.test(brand));
  if (has(/^avi[fs]$/)) return 'photo';
  if (has(/^(hei[cx]|hev[cx]|m[is]f1)$/)) return 'heic';
  return has(/^crx $/) ? undefined : 'video';
}

/** Judges by content alone, so that no decoder ever sees a format that is not on the list. */
export function sniff(head: Buffer): FileFormat | undefined {
  const text = head.toString('latin1');
  const firstBox = text.slice(4, 8);
  if (PHOTO_SIGNATURE.test(text)) return 'photo';
  if (firstBox === 'ftyp') return formatOfBrands(head);
  if (text.startsWith(WEBM_SIGNATURE)) return 'video';
  return text.startsWith('\0') && OLD_QUICKTIME_BOXES.includes(firstBox) ? 'video' : undefined;
}
