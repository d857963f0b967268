import { limits } from '@nightlife/contract';
import { lte, sql } from 'drizzle-orm';
import { before, DAY, HOUR } from '../../core/clock';
import type { Context, ViewerContext } from '../../core/context';
import { uploadLog } from '../../core/database/schema';
import { isoInstant, lockKey, onlyRow, statement } from '../../core/database/statement';
import { tooOften } from '../../core/refusal';
import { isOnAnyTeam } from '../../rules/permissions';

interface Usage {
  isOnATeam: boolean;
  countThisHour: number;
  firstThisHour: string | null;
  bytesToday: number;
  firstToday: string | null;
}

const readUsage = statement<{ userId: string; hourAgo: Date; dayAgo: Date }, Usage>(
  ({ userId, hourAgo, dayAgo }) => sql`
    select ${isOnAnyTeam(userId)} as "isOnATeam",
      (count(*) filter (where created_at > ${hourAgo}))::int as "countThisHour",
      ${isoInstant(sql`(min(created_at) filter (where created_at > ${hourAgo}))`)} as "firstThisHour",
      coalesce(sum(bytes), 0)::float8 as "bytesToday",
      ${isoInstant(sql`min(created_at)`)} as "firstToday"
    from upload_log where user_id = ${userId} and created_at > ${dayAgo}`,
);

const untilItLapses = (first: string | null, windowStart: Date) =>
  first === null ? 0 : Date.parse(first) - windowStart.getTime();

/** Organisers and the members of their teams deliver whole galleries, so they are allowed more. */
export async function checkAllowance({ db, now, viewer }: ViewerContext, bytes: number) {
  const hourAgo = before(now, HOUR);
  const dayAgo = before(now, DAY);
  const usage = onlyRow(await readUsage(db, { userId: viewer.id, hourAgo, dayAgo }));
  const isSocialite = !viewer.isOrganiser && !usage.isOnATeam;

  const perHour = isSocialite ? limits.socialiteUploadsPerHour : limits.uploadsPerHour;
  if (usage.countThisHour >= perHour) {
    throw tooOften('too_many_uploads', `This account uploads at most ${perHour} files an hour.`, {
      limit: perHour,
      waitMs: untilItLapses(usage.firstThisHour, hourAgo),
    });
  }
  const perDay = limits.socialiteUploadBytesPerDay;
  if (isSocialite && usage.bytesToday + bytes > perDay) {
    const message = `This account uploads at most ${perDay / 1024 ** 3} GB a day.`;
    throw tooOften('upload_allowance_used', message, {
      limit: perDay,
      waitMs: untilItLapses(usage.firstToday, dayAgo),
    });
  }
}

export async function spendAllowance(tx: ViewerContext, bytes: number): Promise<void> {
  await lockKey(tx.db, `uploads:${tx.viewer.id}`);
  await checkAllowance(tx, bytes);
  await tx.db.insert(uploadLog).values({ userId: tx.viewer.id, bytes, createdAt: tx.now });
}

export const sweepUploadLog = ({ db, now }: Context) =>
  db.delete(uploadLog).where(lte(uploadLog.createdAt, before(now, DAY)));
