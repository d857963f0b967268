import type { Database } from '../../core/database/database';
import type { Places } from '../../core/ports/places';
import { askGazetteer } from './gazetteerThread';
import { searchImported } from './importedPlaces';
import { bestOf, readingsOf } from './matching';

const POSTCODE = /\b(?:\d{4,6}|[a-z]{1,2}\d[a-z\d]? ?\d[a-z][a-z\d])\b/gi;
const MAX_ADDRESS_PARTS = 4;

/** No street is known, so a whole address is found by its postcode, or else by its town. */
function partsOfAddress(typed: string): string[] {
  const [, ...afterStreet] = typed.split(',', MAX_ADDRESS_PARTS);
  const postcode = afterStreet.join().match(POSTCODE)?.at(-1) ?? [];
  const towns = afterStreet.map((_, from) => afterStreet.slice(from).join().replace(POSTCODE, ''));
  const afterPostcode = typed.replace(POSTCODE, '');
  return [...new Set([typed, postcode, towns, afterPostcode].flat())];
}

/** The world's cities, US and Canadian postcodes, and whatever the operator has imported. */
export const localPlaces = (db: Database): Places => ({
  async search(typed, limit) {
    for (const part of partsOfAddress(typed)) {
      const readings = readingsOf(part);
      if (!readings.length) continue;
      const matches = await Promise.all([
        askGazetteer('search', { readings, limit }),
        searchImported(db, readings),
      ]);
      const best = bestOf(matches.flat(), limit);
      if (best.length) return best.map(({ place }) => place);
    }
    return [];
  },
  townsAt: (positions) => askGazetteer('townsAt', positions),
});
