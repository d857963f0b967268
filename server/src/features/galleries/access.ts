import { sql } from 'drizzle-orm';
import type { ViewerContext } from '../../core/context';
import { isoInstant, statement } from '../../core/database/statement';
import { found, notAllowed, Refusal } from '../../core/refusal';
import { isOnEventTeam, managesEvent } from '../../rules/permissions';
import { eventHosts } from '../../rules/visibility/events';
import { galleryVisible } from '../../rules/visibility/gallery';

/** The event behind a gallery, and where the viewer stands with it. */
export interface GalleryAccess {
  eventId: string;
  title: string;
  venueName: string;
  startsAt: string;
  timeZone: string;
  cancelled: boolean;
  onTeam: boolean;
  manages: boolean;
}

const selectAccess = statement<{ eventId: string; viewerId: string }, GalleryAccess>(
  ({ eventId, viewerId }) => sql`
    select e.id as "eventId", e.title, v.name as "venueName", v.time_zone as "timeZone",
      ${isoInstant(sql`e.starts_at`)} as "startsAt", e.status = 'cancelled' as cancelled,
      ${isOnEventTeam(viewerId, eventHosts('e'))} as "onTeam",
      ${managesEvent(viewerId, eventHosts('e'))} as manages
    from events e join venues v on v.id = e.venue_id
    where e.id = ${eventId} and ${galleryVisible(sql`e.id`)}`,
);

export async function readAccess({ db, viewer }: ViewerContext, eventId: string) {
  const [access] = await selectAccess(db, { eventId, viewerId: viewer.id });
  return found(access, 'event');
}

const notOnTeam = () => notAllowed("Only this event's managers and photographers can do this.");

export async function requireTeam(ctx: ViewerContext, eventId: string) {
  const access = await readAccess(ctx, eventId);
  if (!access.onTeam) throw notOnTeam();
  return access;
}

/** Why the viewer may not add to this gallery now, if anything stops them. */
export function uploadRefusal(access: GalleryAccess, now: Date): Refusal | undefined {
  if (!access.onTeam) return notOnTeam();
  if (access.cancelled) {
    return new Refusal('gallery_cancelled', 'A cancelled event takes no photos or videos.');
  }
  if (now < new Date(access.startsAt)) {
    return new Refusal('gallery_not_open', 'Photos and videos can be added once the event starts.');
  }
  return undefined;
}

export async function requireUploader(ctx: ViewerContext, eventId: string) {
  const access = await readAccess(ctx, eventId);
  const refusal = uploadRefusal(access, ctx.now);
  if (refusal) throw refusal;
  return access;
}

/** Managers edit and delete any item, and a photographer their own. */
export const mayEdit = (access: GalleryAccess, viewerId: string, uploaderId: string | null) =>
  access.manages || (access.onTeam && uploaderId === viewerId);
