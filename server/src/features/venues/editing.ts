import type { NewVenue, Position, VenueChanges } from '@nightlife/contract';
import timeZoneAt from '@photostructure/tz-lookup';
import { eq, sql } from 'drizzle-orm';
import { emit, inTransaction, type Context, type ViewerContext } from '../../core/context';
import { venues } from '../../core/database/schema';
import { onlyRow, selectRows } from '../../core/database/statement';
import { invalidField } from '../../core/refusal';
import { foldForSearch } from '../../core/searchText';
import { requireManager, requireOrganiser, successorOf } from '../../rules/permissions';
import { openMinutes } from './openMinutes';
import { setPhotos } from './photos';
import { readVenue } from './profile';

const zoneAt = ({ lat, lng }: Position) => timeZoneAt(lat, lng);

let databaseZones: Map<string, string> | undefined;

/** One venue in a zone that the database lacks would fail every search around it. */
async function knownZone({ db }: Context, timeZone: string): Promise<string> {
  databaseZones ??= new Map(
    (await selectRows<{ name: string }>(db, sql`select name from pg_timezone_names`)).map(
      ({ name }) => [name.toLowerCase(), name],
    ),
  );
  const known = databaseZones.get(timeZone.toLowerCase());
  if (!known) throw invalidField('timeZone', 'invalid', `Choose another zone than ${timeZone}.`);
  return known;
}

export function createVenue(ctx: ViewerContext, { photoIds = [], ...fields }: NewVenue) {
  requireOrganiser(ctx);
  return inTransaction(ctx, async (tx) => {
    const { id } = onlyRow(
      await tx.db
        .insert(venues)
        .values({
          ...fields,
          ...openMinutes({ hours: {}, hourExceptions: [], ...fields }),
          searchName: foldForSearch(fields.name),
          timeZone: await knownZone(tx, fields.timeZone ?? zoneAt(fields)),
          ownerId: tx.viewer.id,
          createdAt: tx.now,
        })
        .returning({ id: venues.id }),
    );
    if (photoIds.length) await setPhotos(tx, id, photoIds);
    return readVenue(tx, id);
  });
}

export function updateVenue(ctx: ViewerContext, id: string, { photoIds, ...fields }: VenueChanges) {
  return inTransaction(ctx, async (tx) => {
    await requireManager(tx, 'venue', id);
    const thisVenue = eq(venues.id, id);
    const before = onlyRow(await tx.db.select().from(venues).where(thisVenue).for('no key update'));
    const after = { ...before, ...fields };
    // A zone that was chosen by hand survives a nudge of the pin.
    const followsPin = zoneAt(after) === zoneAt(before) ? before.timeZone : zoneAt(after);
    const timeZone = await knownZone(tx, fields.timeZone ?? followsPin);
    await tx.db
      .update(venues)
      .set({ ...fields, ...openMinutes(after), searchName: foldForSearch(after.name), timeZone })
      .where(thisVenue);
    if (photoIds) await setPhotos(tx, id, photoIds);
    if (after.lat !== before.lat || after.lng !== before.lng || timeZone !== before.timeZone) {
      await emit(tx, 'venueMoved', { venueId: id });
    }
    return readVenue(tx, id);
  });
}

/** Each venue of an erased owner goes to its longest-serving manager, or else is unlisted. */
export async function passVenuesOn({ db }: Context, { userId }: { userId: string }) {
  const heir = successorOf(sql`venues.id`);
  await db
    .update(venues)
    .set({ ownerId: heir, listed: sql`${heir} is not null` })
    .where(eq(venues.ownerId, userId));
}
