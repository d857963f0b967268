import { isOpen, openingAt, type Venue } from '@nightlife/contract';

/** A cached venue with what has since lapsed put right, so that an old copy never says "open". */
export function venueAsOf<Shape extends Venue>(venue: Shape, now: Date): Shape {
  const hasPassed = (instant?: string | null) => !!instant && Date.parse(instant) <= now.getTime();
  const opening = openingAt(venue, now);
  const newNight = opening.night > venue.opening.night;
  let current = venue;
  if (newNight || hasPassed(venue.opening.changesAt)) {
    current = { ...current, opening, openNow: isOpen(opening) };
  }
  if (newNight) current = { ...current, goingCount: 0, viewer: { ...venue.viewer, going: false } };
  return hasPassed(venue.special?.endsAt) ? { ...current, special: null } : current;
}
