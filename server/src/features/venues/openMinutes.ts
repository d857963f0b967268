import {
  dayOfDate,
  MINUTES_A_DAY,
  minutesToRead,
  spansOn,
  type Schedule,
  type Span,
} from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import { MINUTE } from '../../core/clock';
import type { Operand } from '../../core/database/statement';

const MINUTES_A_WEEK = sql.raw(String(7 * MINUTES_A_DAY));

/** The first week of 1970, and the day before it, which may run past midnight. */
const MODEL_WEEK = [-1, 0, 1, 2, 3, 4, 5, 6];

const multirange = (spans: Span[]) => `{${spans.map((span) => `[${span.join()})`).join()}}`;

/**
 * The hours as sets of wall minutes, so that SQL filters by "open now" without knowing the rules.
 * An exception bears on its own day and the next; `datedOpen` answers for those days.
 */
export function openMinutes(schedule: Schedule) {
  const weekly = { ...schedule, hourExceptions: [] };
  const days = schedule.hourExceptions.map(({ date }) => dayOfDate(date));
  return {
    weeklyOpen: multirange(MODEL_WEEK.flatMap((day) => spansOn(weekly, day))),
    datedScope: multirange(days.map((day) => [day * MINUTES_A_DAY, (day + 2) * MINUTES_A_DAY])),
    datedOpen: multirange(
      days.flatMap((day) => [day - 1, day, day + 1]).flatMap((day) => spansOn(schedule, day)),
    ),
  };
}

export const clockReadings = (now: Date) =>
  minutesToRead(now).map((minute) => new Date(minute * MINUTE).toISOString());

/** Whether the venue `v` is open, given `clockReadings(now)`. */
export function openAt(readings: Operand<string[]>) {
  const shown = minutesToRead(new Date(0)).map(
    (_, index) =>
      sql`(select (${readings}::timestamptz[])[${sql.raw(String(index + 1))}])
        at time zone v.time_zone`,
  );
  return sql`(not v.temporarily_closed and (
    select case when v.dated_scope @> minute then v.dated_open @> minute
      else v.weekly_open @> (minute % ${MINUTES_A_WEEK}) end
    from (select (date_part('epoch', greatest(${sql.join(shown, sql`,`)})) / 60)::int as minute
      offset 0) wall))`;
}
