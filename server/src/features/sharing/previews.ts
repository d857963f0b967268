import { eventPhase, type Author, type Media, type ShareKind } from '@nightlife/contract';
import { sql, type SQL } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Context } from '../../core/context';
import { selectRows } from '../../core/database/statement';
import { eventVisible } from '../../rules/visibility/events';
import { galleryItemVisible, galleryVisible } from '../../rules/visibility/gallery';
import { postReachable, specialRunning } from '../../rules/visibility/posts';
import { venueVisible } from '../../rules/visibility/venues';
import { authorView, storedAuthor, type StoredAuthor } from '../../views/author';
import { storedEventBrief, type StoredEventBrief } from '../../views/event';
import {
  galleryCounts,
  storedGalleryCover,
  type GalleryCounts,
  type StoredCover,
} from '../../views/gallery';
import { mediaView, storedMedia, type StoredMedia } from '../../views/media';
import { postColumns, postView, type StoredPost } from '../../views/post';

/** What a share page shows. Its reader is unknown, so each query has a null viewer. */
export interface Preview {
  /** Also the heading, unless the page is a post. */
  title: string;
  isPost?: boolean;
  author?: Author;
  badge?: string;
  facts?: string[];
  text?: string;
  pictures?: (Media & { altText?: string })[];
  /** Where the buttons lead, if not to the thing itself. */
  leadsTo?: string;
}

type Previewer = (ctx: Context, id: string) => Promise<Preview | undefined>;

const first = async <Row>({ db }: Context, query: SQL) => (await selectRows<Row>(db, query))[0];

const picturesOf = ({ origin }: Context, stored: StoredMedia | null | undefined) =>
  stored ? [mediaView(origin, stored)] : [];

const counted = (count: number, noun: string) =>
  count ? [`${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`] : [];

const startOf = ({ startsAt, timeZone }: StoredEventBrief, format: string) =>
  DateTime.fromISO(startsAt, { zone: timeZone, locale: 'en' }).toFormat(format);

const DATE = 'ccc d LLL yyyy';

const post: Previewer = async (ctx, id) => {
  const row = await first<StoredPost & { isRunning: boolean }>(
    ctx,
    sql`select ${postColumns(null)}, ${specialRunning(ctx.now)} as "isRunning"
      from posts where id = ${id} and ${postReachable(null)}`,
  );
  if (!row) return undefined;
  const { author, text, media, gallery, venue, event, ...view } = postView(ctx.origin, row);
  if (!row.isRunning) {
    const text = `See what else is on from ${author.name}.`;
    return {
      title: 'This Special has ended',
      author,
      text,
      leadsTo: `${author.type}/${author.id}`,
    };
  }
  return {
    title: `${author.name} on Nightlife`,
    isPost: true,
    author,
    badge: view.isPromotion ? 'Special' : undefined,
    text: gallery && event ? `Photos and videos from ${event.title} are up.` : text,
    facts: [
      ...(venue && venue.id !== author.id ? [`At ${venue.name}`] : []),
      ...counted(view.likeCount, 'like'),
      ...counted(view.commentCount, 'comment'),
    ],
    pictures: gallery?.previews ?? media,
  };
};

interface HostRow {
  name: string;
  text: string;
  followers: number;
  picture: StoredMedia | null;
}

const venue: Previewer = async (ctx, id) => {
  const row = await first<HostRow & { address: string; ratings: number; stars: number }>(
    ctx,
    sql`select name, description as text, address, follower_count as followers,
        rating_count as ratings, rating_sum as stars, ${storedMedia(sql`venues.cover_id`)} as picture
      from venues where id = ${id} and ${venueVisible(id)}`,
  );
  return (
    row && {
      title: row.name,
      badge: row.ratings ? `★ ${(row.stars / row.ratings).toFixed(1)}` : undefined,
      facts: [row.address, ...counted(row.followers, 'follower')],
      text: row.text,
      pictures: picturesOf(ctx, row.picture),
    }
  );
};

const promoter: Previewer = async (ctx, id) => {
  const row = await first<HostRow>(
    ctx,
    sql`select name, bio as text, follower_count as followers,
        ${storedMedia(sql`promoters.avatar_id`)} as picture
      from promoters where id = ${id} and listed`,
  );
  return (
    row && {
      title: row.name,
      facts: ['Promoter', ...counted(row.followers, 'follower')],
      text: row.text,
      pictures: picturesOf(ctx, row.picture),
    }
  );
};

interface EventRow {
  event: StoredEventBrief;
  host: StoredAuthor;
}

const eventColumns = sql`${storedEventBrief(sql`events.id`)} as event,
  ${storedAuthor('venue', sql`events.venue_id`)} as host`;

const PHASE_BADGES: Partial<Record<ReturnType<typeof eventPhase>, string>> = {
  cancelled: 'This event was cancelled',
  ended: 'This event has ended',
};

const event: Previewer = async (ctx, id) => {
  const row = await first<EventRow & { text: string }>(
    ctx,
    sql`select ${eventColumns}, description as text from events where id = ${id} and ${eventVisible(null)}`,
  );
  return (
    row && {
      title: row.event.title,
      author: authorView(ctx.origin, row.host),
      badge: PHASE_BADGES[eventPhase(row.event, ctx.now)],
      facts: [startOf(row.event, `${DATE}, h:mm a`), row.event.address],
      text: row.text,
      pictures: picturesOf(ctx, row.event.picture),
    }
  );
};

const gallery: Previewer = async (ctx, id) => {
  const row = await first<EventRow & { counts: GalleryCounts; cover: StoredCover | null }>(
    ctx,
    sql`select ${eventColumns}, ${galleryCounts(null, id)} as counts, ${storedGalleryCover(null, id)} as cover
      from events where id = ${id} and ${eventVisible(null)} and ${galleryVisible(id)}`,
  );
  return (
    row && {
      title: `Photos from ${row.event.title}`,
      author: authorView(ctx.origin, row.host),
      facts: [
        startOf(row.event, DATE),
        ...counted(row.counts.mediaCount - row.counts.videoCount, 'photo'),
        ...counted(row.counts.videoCount, 'video'),
      ],
      pictures: picturesOf(ctx, row.cover?.media ?? row.event.picture),
    }
  );
};

const media: Previewer = async (ctx, id) => {
  const row = await first<EventRow & { picture: StoredMedia }>(
    ctx,
    sql`select ${eventColumns}, ${storedMedia(sql`item.media_id`)} as picture
      from gallery_items item join events on events.id = item.event_id
      where item.id = ${id} and ${galleryItemVisible(null, { id, eventId: sql`events.id` })}`,
  );
  return (
    row && {
      title: `A ${row.picture.kind} from ${row.event.title}`,
      author: authorView(ctx.origin, row.host),
      facts: [startOf(row.event, DATE)],
      pictures: picturesOf(ctx, row.picture),
    }
  );
};

export const previewers: Record<ShareKind, Previewer> = {
  post,
  venue,
  promoter,
  event,
  gallery,
  media,
};
