import { nightOf } from '@nightlife/contract';
import { and, eq, sql } from 'drizzle-orm';
import { inTransaction, type Context, type ViewerContext } from '../../core/context';
import { attendances, venueNights } from '../../core/database/schema';
import { requireVenue } from '../../rules/visibility/venues';

type VenueNight = { venueId: string; night: string };

async function addToGoing({ db }: Context, nights: VenueNight[], by: number) {
  if (!nights.length) return;
  await db
    .insert(venueNights)
    .values(nights.map(({ venueId, night }) => ({ venueId, night, goingCount: by })))
    .onConflictDoUpdate({
      target: [venueNights.venueId, venueNights.night],
      set: { goingCount: sql`${venueNights.goingCount} + ${by}` },
    });
}

export function setGoing(ctx: ViewerContext, venueId: string, going: boolean) {
  return inTransaction(ctx, async (tx) => {
    const { timeZone } = await requireVenue(tx, venueId);
    const [userId, night] = [tx.viewer.id, nightOf(tx.now, timeZone)];
    const tonight = and(
      eq(attendances.userId, userId),
      eq(attendances.venueId, venueId),
      eq(attendances.night, night),
    );
    const changed = await (going
      ? tx.db
          .insert(attendances)
          .values({ userId, venueId, night })
          .onConflictDoNothing()
          .returning()
      : tx.db.delete(attendances).where(tonight).returning());
    await addToGoing(tx, changed, going ? 1 : -1);
  });
}

export async function countAttendancesOf(tx: Context, userId: string, by: 1 | -1) {
  const nights = await tx.db
    .select()
    .from(attendances)
    .where(eq(attendances.userId, userId))
    .orderBy(attendances.venueId, attendances.night);
  await addToGoing(tx, nights, by);
}
