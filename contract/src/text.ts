import { countGraphemes } from 'unicode-segmenter/grapheme';
import { limits } from './limits';

/** What a reader sees as characters. Hermes has no `Intl.Segmenter`, so both sides use this. */
export const textLength = (text: string): number => countGraphemes(text);

export function fitsLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  const maxBytes = maxLength * limits.bytesPerGrapheme;
  return new TextEncoder().encode(text).length <= maxBytes && textLength(text) <= maxLength;
}

const INVISIBLE = /^[\s\u00ad\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]*$/;

export const looksEmpty = (text: string): boolean => INVISIBLE.test(text);

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** PostgreSQL text holds neither NUL nor half a surrogate pair. */
export const isStorable = (text: string): boolean =>
  !text.includes('\0') && !/[\ud800-\udfff]/.test(text.replace(SURROGATE_PAIRS, ''));

/** The zero of each script whose digits phone keyboards type. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xbe6, 0xe50, 0x1040, 0xff10];

export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\uff19]/g, (character) => {
    const point = character.charCodeAt(0);
    const zero = ZEROS.find((each) => point >= each && point <= each + 9);
    return zero === undefined ? character : String(point - zero);
  });
}
