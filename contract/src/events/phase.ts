export type EventPhase = 'draft' | 'cancelled' | 'upcoming' | 'on_now' | 'ended';

interface Scheduled {
  status: 'draft' | 'published' | 'cancelled' | 'ended';
  startsAt: Date | string;
  endsAt: Date | string;
}

/** An event's phase follows from its times, so nothing has to run when it starts or ends. */
export function eventPhase({ status, startsAt, endsAt }: Scheduled, now: Date): EventPhase {
  if (status !== 'published') return status;
  if (new Date(endsAt) <= now) return 'ended';
  return new Date(startsAt) <= now ? 'on_now' : 'upcoming';
}

/** Published and not over: it takes RSVPs and orders. */
export const isOpenPhase = (phase: EventPhase): phase is 'upcoming' | 'on_now' =>
  phase === 'upcoming' || phase === 'on_now';
