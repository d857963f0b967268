import type { Ticket } from '@nightlife/contract';

/** A valid ticket whose event is over reads as `unused`. */
export type Standing = Ticket['status'] | 'unused';

export const standingOf = ({ status, event }: Ticket, now: Date): Standing =>
  status === 'valid' && new Date(event.endsAt) <= now ? 'unused' : status;

/** The tickets of one order that stand alike, which the wallet shows as one card. */
export interface Pass {
  first: Ticket;
  tickets: Ticket[];
  standing: Standing;
}

/** Those that still get one in, soonest first; then the rest, latest first. */
export function sortIntoPasses(tickets: Ticket[], now: Date): Record<'upcoming' | 'used', Pass[]> {
  const passes = new Map<string, Pass>();
  for (const ticket of tickets) {
    const standing = standingOf(ticket, now);
    const key = `${ticket.orderId} ${standing}`;
    const pass = passes.get(key) ?? { first: ticket, tickets: [], standing };
    pass.tickets.push(ticket);
    passes.set(key, pass);
  }
  const startOf = (pass: Pass) => Date.parse(pass.first.event.startsAt);
  const soonestFirst = [...passes.values()].sort((a, b) => startOf(a) - startOf(b));
  return {
    upcoming: soonestFirst.filter((pass) => pass.standing === 'valid'),
    used: soonestFirst.filter((pass) => pass.standing !== 'valid').reverse(),
  };
}

export function countByType(tickets: Ticket[]): { name: string; quantity: number }[] {
  const names = tickets.map((ticket) => ticket.ticketType);
  return [...new Set(names)].map((name) => ({
    name,
    quantity: names.filter((each) => each === name).length,
  }));
}
