import { toAsciiDigits, type Position } from '@nightlife/contract';

const NUMBER = String.raw`(-?\d{1,3}(?:\.\d+)?)`;

/** A shared map link holds its pin after `!3d`, and otherwise its centre after `@` or `=`. */
const IN_LINK = [`!3d${NUMBER}!4d${NUMBER}`, String.raw`[@=:]${NUMBER}(?:,|%2C)[\s+]?${NUMBER}`];

const ANGLE = String.raw`${NUMBER}\s*(?:°\s*(?:([\d.]+)['′’]\s*(?:([\d.]+)(?:"|″|”|''))?)?)?\s*([NSEW])?`;
const PAIR = new RegExp(String.raw`^\(?\s*${ANGLE}\s*[,;\s]\s*${ANGLE}\s*\)?$`, 'i');

function angleOf([degrees = '', minutes = '0', seconds = '0', side = '']: (string | undefined)[]) {
  const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return degrees.startsWith('-') || /[sw]/i.test(side) ? -size : size;
}

function readPair(text: string): number[] {
  if (/^[a-z]+:/i.test(text)) {
    const found = IN_LINK.map((pattern) => new RegExp(pattern, 'i').exec(text)).find(Boolean);
    return found?.slice(1).map(Number) ?? [];
  }
  const withCommas = /^(-?\d+),(\d+)[,;]?\s+(-?\d+),(\d+)$/;
  const parts = PAIR.exec(text.replace(withCommas, '$1.$2 $3.$4'));
  // Two bare whole numbers are likelier the start of a postcode than a position.
  if (!parts || !/[.°,]/.test(text)) return [];
  const pair = [angleOf(parts.slice(1, 5)), angleOf(parts.slice(5))];
  return /[ew]/i.test(parts[4] ?? '') ? pair.reverse() : pair;
}

/** A position as maps apps copy it: decimal, in degrees and minutes, or inside a link. */
export function parseCoordinates(typed: string): Position | null {
  const [lat = NaN, lng = NaN] = readPair(
    toAsciiDigits(typed)
      .replace(/\u2212/g, '-')
      .trim(),
  );
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

export const formatCoordinates = ({ lat, lng }: Position) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
