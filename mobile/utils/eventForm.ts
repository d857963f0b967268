import {
  amountText,
  newEventSchema,
  parseAmount,
  ticketTypeOfferSchema,
  toAsciiDigits,
  type Mood,
  type NightEvent,
} from '@nightlife/contract';
import { DateTime } from 'luxon';
import * as z from 'zod';

// Fields bear the request's names, so that a problem from either side lands beside its field.

export interface TicketTypeForm {
  /** Not `id`, which react-hook-form takes for its own key. */
  typeId?: string;
  name: string;
  /** As typed, in whole units. */
  priceMinor: string;
  capacity: string;
  /** Null sells until the event ends. */
  salesEndAt: string | null;
  /** Sold or held. */
  taken: number;
}

export interface EventForm {
  venueId: string;
  promoterId: string | null;
  title: string;
  description: string;
  startsAt: string;
  endsAt: string;
  moodTags: Mood[];
  flyer: { id: string; url: string; displayUrl: string } | null;
  currency: string;
  ticketTypes: TicketTypeForm[];
}

export const blankTicketType: TicketTypeForm = {
  name: '',
  priceMinor: '',
  capacity: '',
  salesEndAt: null,
  taken: 0,
};

export const blankEventForm = (hosts: Partial<EventForm>, currency: string): EventForm => ({
  venueId: hosts.venueId ?? '',
  promoterId: hosts.promoterId ?? null,
  title: '',
  description: '',
  startsAt: '',
  endsAt: '',
  moodTags: [],
  flyer: null,
  currency,
  ticketTypes: [],
});

export const formOfEvent = (event: NightEvent, usualCurrency: string): EventForm => ({
  venueId: event.venueId,
  promoterId: event.promoterId,
  title: event.title,
  description: event.description,
  startsAt: event.startsAt,
  endsAt: event.endsAt,
  moodTags: event.moodTags,
  flyer: event.flyer,
  currency: event.ticketTypes[0]?.currency ?? usualCurrency,
  ticketTypes: event.ticketTypes.map((type) => ({
    typeId: type.id,
    name: type.name,
    priceMinor: amountText(type.priceMinor, type.currency),
    capacity: String(type.capacity),
    salesEndAt: type.salesEndAt === event.endsAt ? null : type.salesEndAt,
    taken: type.capacity - type.remaining,
  })),
});

/** The same night of the week and hour at the venue, the next time that it comes round. */
export function formOfCopy(event: NightEvent, usualCurrency: string, now: Date): EventForm {
  const atVenue = (instant: string) => DateTime.fromISO(instant, { zone: event.timeZone });
  const weeksPast = DateTime.fromJSDate(now, { zone: event.timeZone }).diff(
    atVenue(event.startsAt),
    'weeks',
  ).weeks;
  const weeks = Math.max(1, Math.floor(weeksPast) + 1);
  const moved = (instant: string) => atVenue(instant).plus({ weeks }).toJSDate().toISOString();
  const form = formOfEvent(event, usualCurrency);
  return {
    ...form,
    startsAt: moved(form.startsAt),
    endsAt: moved(form.endsAt),
    ticketTypes: form.ticketTypes.map((type) => ({
      ...type,
      typeId: undefined,
      taken: 0,
      salesEndAt: type.salesEndAt && moved(type.salesEndAt),
    })),
  };
}

/** Left empty it is missing, and unreadable it is invalid. */
const typedNumber = (typed: string, read: (text: string) => number | null) =>
  typed.trim() === '' ? undefined : (read(typed) ?? NaN);

function wholeNumber(typed: string): number | null {
  const digits = toAsciiDigits(typed).trim();
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

function requestOf({ flyer, currency, ticketTypes, ...fields }: EventForm): unknown {
  const code = currency.trim().toUpperCase();
  return {
    ...fields,
    flyerId: flyer?.id ?? null,
    ticketTypes: ticketTypes.map(({ typeId, name, priceMinor, capacity, salesEndAt }) => ({
      id: typeId,
      name,
      currency: code,
      priceMinor: typedNumber(priceMinor, (text) => parseAmount(text, code)),
      capacity: typedNumber(capacity, wholeNumber),
      salesEndAt,
    })),
  };
}

const currencyIsKnown = ({ currency, ticketTypes }: EventForm) =>
  ticketTypes.length === 0 || ticketTypeOfferSchema.shape.currency.safeParse(currency).success;

/** Turns what was typed into the request, under the contract's own rules. */
export const eventFormSchema = z
  .custom<EventForm>()
  .refine(currencyIsKnown, { path: ['currency'], error: 'unknown_currency' })
  .transform(requestOf)
  .pipe(newEventSchema);

export type EventRequest = z.output<typeof eventFormSchema>;
