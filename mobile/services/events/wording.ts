import {
  eventPhase,
  nightOf,
  type EventBrief,
  type NightEvent,
  type TicketType,
} from '@nightlife/contract';
import { formatDateTime, formatTime } from '@/services/format';
import { i18n } from '@/services/i18n';
import { availableOf, typesOnSale } from '@/utils/basket';
import { formatMoney } from './money';

export type Scheduled = Pick<EventBrief, 'status' | 'startsAt' | 'endsAt' | 'timeZone'>;

/** On now · until 4:00 AM, Tonight · 10:00 PM, or Fri, Jan 8 · 10:00 PM, in the venue's time. */
export function whenText(event: Scheduled, now: Date): string {
  const { startsAt, endsAt, timeZone } = event;
  const phase = eventPhase(event, now);
  const isTonight = (instant: string) =>
    nightOf(new Date(instant), timeZone) === nightOf(now, timeZone);
  if (phase === 'on_now') {
    const endsWithinADay = Date.parse(endsAt) - now.getTime() < 24 * 3_600_000;
    const time = (endsWithinADay ? formatTime : formatDateTime)(endsAt, timeZone);
    return i18n.t('events.untilTime', { time });
  }
  if (phase !== 'upcoming' || !isTonight(startsAt)) return formatDateTime(startsAt, timeZone);
  return i18n.t('common.time.dateAndTime', {
    date: i18n.t('events.tonight'),
    time: formatTime(startsAt, timeZone),
  });
}

export const priceText = ({ priceMinor, currency }: Pick<TicketType, 'priceMinor' | 'currency'>) =>
  priceMinor === 0
    ? i18n.t('events.price.free')
    : formatMoney(priceMinor, currency, { short: true });

export function stockText(type: TicketType): string {
  if (!type.onSale) return i18n.t('events.price.salesEnded');
  const count = availableOf(type);
  return count > 0 ? i18n.t('events.detail.left', { count }) : i18n.t('events.price.soldOut');
}

/** The lowest price that can be bought now, or why none can. */
export function admissionText(event: NightEvent): string {
  const { ticketTypes } = event;
  if (ticketTypes.length === 0) return i18n.t('events.price.rsvpOnly');
  const [cheapest, ...others] = typesOnSale(event).sort((a, b) => a.priceMinor - b.priceMinor);
  if (!cheapest) {
    const stillOpen = ticketTypes.some((type) => type.onSale);
    return i18n.t(stillOpen ? 'events.price.soldOut' : 'events.price.salesEnded');
  }
  const price = priceText(cheapest);
  const isOnlyPrice = others.every((type) => type.priceMinor === cheapest.priceMinor);
  return isOnlyPrice || cheapest.priceMinor === 0 ? price : i18n.t('events.price.from', { price });
}

/** Los Angeles, for America/Los_Angeles */
export const zoneName = (timeZone: string) => timeZone.replace(/.*\//, '').replace(/_/g, ' ');
