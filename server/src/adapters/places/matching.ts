import { kmBetween, toAsciiDigits, type Place } from '@nightlife/contract';
import { foldForSearch } from '../../core/searchText';

export interface Candidate extends Place {
  /** The name or postcode, folded. */
  key: string;
  countryCode: string;
  regionCode?: string;
  /** Roughly how many people live there. */
  size: number;
}

export interface Match {
  place: Place;
  score: number;
}

/** One way to read what was typed: "paris tx" is `paristx`, or `paris` somewhere called `tx`. */
export interface Reading {
  key: string;
  within: string[];
  /** Cut from something longer, so that only an equal key will do. */
  whole: boolean;
}

const MAX_WORDS = 8;

const SPELLINGS: [RegExp, string][] = [
  [/\bst\b/i, 'saint'],
  [/\bsaint\b/i, 'st'],
  [/\bft\b/i, 'fort'],
  [/\bmt\b/i, 'mount'],
];

/** The lists hold only the first part of a ZIP+4, Canadian or British postcode. */
const LONG_POSTCODE =
  /^(?:(\d{5})\d{4}|([a-z]\d[a-z])\d[a-z]?\d?|([a-z]{1,2}\d[a-z\d]?)\d[a-z]{2})$/;

export function readingsOf(typed: string): Reading[] {
  const text = toAsciiDigits(typed);
  const spellings = new Set([text, ...SPELLINGS.map(([from, to]) => text.replace(from, to))]);
  return [...spellings].flatMap((spelling) => {
    const words = spelling.split(/[\s,]+/, MAX_WORDS).flatMap((word) => foldForSearch(word) || []);
    return words.flatMap((_, last) => {
      const [key, within] = [words.slice(0, last + 1).join(''), words.slice(last + 1)];
      const district = LONG_POSTCODE.exec(key)?.slice(1).find(Boolean);
      const reading = { key, within, whole: false };
      return district ? [reading, { key: district, within, whole: true }] : [reading];
    });
  });
}

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

export const countryName = (code: string) => countryNames.of(code) ?? code;

const COUNTRY_NICKNAMES: Record<string, string> = { US: 'usa', GB: 'uk', AE: 'uae' };

function liesWithin({ region, country, regionCode, countryCode }: Candidate, words: string[]) {
  if (!words.length) return true;
  const names = [region, country, regionCode, countryCode, COUNTRY_NICKNAMES[countryCode]]
    .flatMap((name) => name?.split(/[\s-]+/) ?? [])
    .map(foldForSearch);
  return words.every((word) => names.some((name) => name.startsWith(word)));
}

/** A name typed in full beats a longer one, unless that place is far larger. */
const WHOLE_NAME_WEIGHT = 10;

export function matchOf(candidate: Candidate, readings: Reading[]): Match | undefined {
  const reading = readings.findLast(
    ({ key, within, whole }) =>
      (whole ? candidate.key === key : candidate.key.startsWith(key)) &&
      liesWithin(candidate, within),
  );
  if (!reading) return undefined;
  const weight = candidate.key === reading.key ? WHOLE_NAME_WEIGHT : 1;
  return { place: placeOf(candidate), score: (candidate.size + 1) * weight };
}

export const placeOf = ({ name, region, country, lat, lng }: Candidate): Place => ({
  name,
  region,
  country,
  lat,
  lng,
});

const SAME_PLACE_KM = 25;

const isSame = (a: Place, b: Place) =>
  a.name === b.name && a.country === b.country && kmBetween(a, b) < SAME_PLACE_KM;

export function bestOf(matches: Match[], limit: number): Match[] {
  const best: Match[] = [];
  for (const match of matches.sort((a, b) => b.score - a.score)) {
    if (best.length === limit) break;
    if (!best.some(({ place }) => isSame(place, match.place))) best.push(match);
  }
  return best;
}
