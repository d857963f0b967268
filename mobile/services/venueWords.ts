import {
  nightOf,
  type Interval,
  type NextEvent,
  type Place,
  type Venue,
} from '@nightlife/contract';
import {
  deviceLocale,
  formatClockTime,
  formatCount,
  formatDateTime,
  formatDay,
  formatInstant,
  formatTime,
} from './format';
import { i18n } from './i18n';

const HOUR = 3_600_000;
const CLOSING_SOON = HOUR;
/** Beyond this, a weekday's name could mean either of two dates. */
const THIS_WEEK = 6 * 24 * HOUR;

export interface OpeningWords {
  text: string;
  tone: 'success' | 'warning' | 'muted';
}

/** "Open until 04:00", "Opens Fri 22:00" and so on, in the venue's own time. */
export function openingWords(
  { opening, timeZone }: Pick<Venue, 'opening' | 'timeZone'>,
  now: Date,
): OpeningWords {
  const { state, changesAt } = opening;
  if (state === 'open_all_day') return { text: i18n.t('venues.opening.allDay'), tone: 'success' };
  if (state === 'unknown') return { text: i18n.t('venues.opening.unknown'), tone: 'muted' };
  if (state === 'temporarily_closed') {
    return { text: i18n.t('venues.opening.temporarilyClosed'), tone: 'muted' };
  }
  if (!changesAt) return { text: i18n.t('venues.opening.closed'), tone: 'muted' };

  const time = formatTime(changesAt, timeZone);
  const wait = Date.parse(changesAt) - now.getTime();
  if (state === 'open') {
    return wait <= CLOSING_SOON
      ? { text: i18n.t('venues.opening.closesSoon', { time }), tone: 'warning' }
      : { text: i18n.t('venues.opening.until', { time }), tone: 'success' };
  }
  if (!opening.closedTonight) {
    return { text: i18n.t('venues.opening.opensTonight', { time }), tone: 'muted' };
  }
  const day =
    wait < THIS_WEEK
      ? formatInstant(changesAt, { weekday: 'short', timeZone })
      : formatDay(changesAt, timeZone);
  return { text: i18n.t('venues.opening.opens', { day, time }), tone: 'muted' };
}

export function nextEventWords(event: NextEvent, now: Date): string {
  if (!event) return i18n.t('venues.next.none');
  const { title, startsAt, timeZone } = event;
  if (event.onNow) return i18n.t('venues.next.onNow', { title });
  return nightOf(new Date(startsAt), timeZone) === nightOf(now, timeZone)
    ? i18n.t('venues.next.tonight', { title, time: formatTime(startsAt, timeZone) })
    : i18n.t('venues.next.later', { title, when: formatDateTime(startsAt, timeZone) });
}

const ratingFormat = new Intl.NumberFormat(deviceLocale, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

export const formatRating = (average: number) => ratingFormat.format(average);

export const joinFacts = (...facts: (string | false | null | undefined)[]) =>
  facts.filter(Boolean).join(' · ');

export const placeDetail = ({ region, country }: Place) =>
  [region, country].filter(Boolean).join(', ');

export const ratingWords = ({ ratingAvg, ratingCount }: Venue) =>
  ratingCount
    ? i18n.t('venues.rating.brief', {
        average: formatRating(ratingAvg),
        total: formatCount(ratingCount),
      })
    : i18n.t('venues.rating.noneBrief');

export const priceWords = (level: number) =>
  i18n.t('venues.facts.priceLevels', { returnObjects: true })[level - 1] ?? '';

export function intervalWords({ open, close }: Interval): string {
  if (open === close && open === '00:00') return i18n.t('venues.opening.allDay');
  const [from, to] = [formatClockTime(open), formatClockTime(close)];
  return open === close
    ? i18n.t('venues.hours.dayFrom', { from })
    : i18n.t('common.time.range', { from, to });
}

export const dayHoursWords = (intervals: Interval[] = []) =>
  intervals.map(intervalWords).join('\n') || i18n.t('venues.opening.closed');
