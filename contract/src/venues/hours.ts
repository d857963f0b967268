import * as z from 'zod';
import { dateField } from '../fields';
import { toAsciiDigits } from '../text';

export const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof weekdays)[number];

export const MAX_INTERVALS_A_DAY = 4;
export const MAX_HOUR_EXCEPTIONS = 60;

const TYPED_TIME = /^(\d{1,2})(?:[:.h]?([0-5]\d))?(?:([ap])\.?m?\.?)?$/;

/** `HH:MM` for a time as people type it (`9:30`, `2200`, `10 pm`, `24:00`), or null. */
export function normaliseTime(typed: string): string | null {
  const match = TYPED_TIME.exec(toAsciiDigits(typed).toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, digits, minutes = '00', half] = match;
  const hour = Number(digits);
  const exists = half ? hour >= 1 && hour <= 12 : hour < 24 || (hour === 24 && minutes === '00');
  if (!exists) return null;
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour % 24;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}

const timeField = z
  .string()
  .min(1)
  .max(16)
  .overwrite((typed) => normaliseTime(typed) ?? typed)
  .refine((time) => normaliseTime(time) !== null, 'invalid_time');

/** A close earlier than its open falls on the next day; equal times mean 24 hours. */
const intervalSchema = z.object({ open: timeField, close: timeField });
export type Interval = z.infer<typeof intervalSchema>;

const intervalsSchema = z.array(intervalSchema).max(MAX_INTERVALS_A_DAY);

/** A missing day is closed. With no interval at all, the hours are unknown. */
export const hoursSchema = z.partialRecord(z.enum(weekdays), intervalsSchema);
export type Hours = z.infer<typeof hoursSchema>;

/** Replaces the intervals that begin on this date. None means closed. */
const hourExceptionSchema = z.object({ date: dateField, intervals: intervalsSchema });
export type HourException = z.infer<typeof hourExceptionSchema>;

export const hourExceptionsSchema = z
  .array(hourExceptionSchema)
  .max(MAX_HOUR_EXCEPTIONS)
  .superRefine((exceptions, context) => {
    exceptions.forEach(({ date }, index) => {
      if (exceptions.findIndex((each) => each.date === date) === index) return;
      context.addIssue({ code: 'custom', path: [index, 'date'], message: 'repeated_date' });
    });
  });
