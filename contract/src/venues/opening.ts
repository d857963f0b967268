import * as z from 'zod';
import { instantSchema } from '../fields';
import { NIGHT_STARTS_AT_HOUR } from '../nights';
import { weekdays, type HourException, type Hours, type Interval, type Weekday } from './hours';
import {
  dateOfDay,
  dayOfDate,
  instantOfWallMinute,
  MINUTES_A_DAY,
  wallMinuteAt,
} from './wallClock';

export interface Schedule {
  hours: Hours;
  hourExceptions: HourException[];
}

export const openingSchema = z.object({
  /** `open_all_day` means that it does not close in the next 24 hours. */
  state: z.enum(['open', 'open_all_day', 'closed', 'temporarily_closed', 'unknown']),
  /** When it next closes or opens, if that is within two weeks. */
  changesAt: instantSchema.nullable(),
  /** Known to stay shut until this night ends. */
  closedTonight: z.boolean(),
  /** The night under way at the venue. */
  night: z.string(),
});
export type Opening = z.infer<typeof openingSchema>;

/** Wall minutes from `start` up to, but not including, `end`. */
export type Span = [start: number, end: number];

const DAYS_AHEAD = 14;
const NIGHT_START = NIGHT_STARTS_AT_HOUR * 60;

/** Day 0, 1 January 1970, was a Thursday. */
export const weekdayOfDay = (day: number) => weekdays[(((day + 3) % 7) + 7) % 7] as Weekday;

export function intervalsOn({ hours, hourExceptions }: Schedule, day: number): Interval[] {
  const exception = hourExceptions.find(({ date }) => dayOfDate(date) === day);
  return exception?.intervals ?? hours[weekdayOfDay(day)] ?? [];
}

export const hasWeeklyHours = (hours: Hours) => weekdays.some((day) => hours[day]?.length);

const minuteOfDay = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** The spans that begin on a day, earliest first. They may overlap, and run into the next day. */
export function spansOn(schedule: Schedule, day: number): Span[] {
  return intervalsOn(schedule, day)
    .map(({ open, close }): Span => {
      const [start, end] = [minuteOfDay(open), minuteOfDay(close)];
      const midnight = day * MINUTES_A_DAY;
      return [midnight + start, midnight + end + (end <= start ? MINUTES_A_DAY : 0)];
    })
    .sort((a, b) => a[0] - b[0]);
}

/** The unbroken stretch of opening that is under way or next, with no end if none is in sight. */
function nextStretch(schedule: Schedule, minute: number): Span | undefined {
  const today = Math.floor(minute / MINUTES_A_DAY);
  let stretch: Span | undefined;
  for (let day = today - 1; day <= today + DAYS_AHEAD; day += 1) {
    for (const [start, end] of spansOn(schedule, day)) {
      if (end <= minute) continue;
      if (stretch && start > stretch[1]) return stretch;
      stretch = stretch ? [stretch[0], Math.max(stretch[1], end)] : [start, end];
    }
    if (stretch && stretch[1] < (day + 1) * MINUTES_A_DAY) return stretch;
  }
  return stretch && [stretch[0], Infinity];
}

export function openingAt(
  venue: Schedule & { timeZone: string; temporarilyClosed: boolean },
  now: Date,
): Opening {
  const minute = wallMinuteAt(now, venue.timeZone);
  const nightDay = Math.floor((minute - NIGHT_START) / MINUTES_A_DAY);
  const opening = (state: Opening['state'], closedTonight: boolean, changes = Infinity) => ({
    state,
    changesAt: changes === Infinity ? null : instantOfWallMinute(changes, venue.timeZone),
    closedTonight,
    night: dateOfDay(nightDay),
  });

  if (venue.temporarilyClosed) return opening('temporarily_closed', true);
  const stretch = nextStretch(venue, minute);
  if (!stretch) {
    return hasWeeklyHours(venue.hours) ? opening('closed', true) : opening('unknown', false);
  }
  const [start, end] = stretch;
  const nightEnd = (nightDay + 1) * MINUTES_A_DAY + NIGHT_START;
  if (start > minute) return opening('closed', start >= nightEnd, start);
  return opening(end - minute >= MINUTES_A_DAY ? 'open_all_day' : 'open', false, end);
}

export const isOpen = ({ state }: Opening) => state === 'open' || state === 'open_all_day';
