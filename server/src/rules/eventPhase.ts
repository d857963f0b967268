import { eventPhase } from '@nightlife/contract';
import { Refusal } from '../core/refusal';

const REFUSALS = {
  draft: ['event_not_published', 'This event is not published.'],
  cancelled: ['event_cancelled', 'This event was cancelled.'],
  ended: ['event_ended', 'This event has ended.'],
} as const;

type ClosedPhase = keyof typeof REFUSALS;

/** Refuses an event that is in one of these phases. For SQL, see `visibility/events`. */
export function refuseWhen(
  phases: ClosedPhase[],
  event: Parameters<typeof eventPhase>[0],
  now: Date,
): void {
  const phase = phases.find((each) => each === eventPhase(event, now));
  if (!phase) return;
  const [code, message] = REFUSALS[phase];
  throw new Refusal(code, message);
}
