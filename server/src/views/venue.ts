import { isOpen, NIGHT_STARTS_AT_HOUR, openingAt, type Venue } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { isoInstant, type Operand } from '../core/database/statement';
import { notReported } from '../rules/visibility/people';
import { mediaView, type StoredMedia } from './media';
import { shareUrl } from './shareUrl';
import { shortened } from './shortened';

// The SQL here reads the venue as `v`.

export interface Asking {
  viewerId: Operand<string>;
  now: Operand<Date>;
}

type Derived = 'openNow' | 'opening' | 'cover' | 'photoUrls' | 'ratingAvg' | 'shareUrl' | 'viewer';

export type StoredVenue = Omit<Venue, Derived> & {
  photos: StoredMedia[];
  ratingSum: number;
  following: boolean;
};

/** The venue's night at an instant, as a date. */
export const venueNight = (instant: Operand<Date>) => sql`(
  (${instant}::timestamptz at time zone v.time_zone)
  - interval '${sql.raw(String(NIGHT_STARTS_AT_HOUR))} hours')::date`;

export const goingTonight = (now: Operand<Date>) => sql`coalesce((
  select _n.going_count from venue_nights _n
  where _n.venue_id = v.id and _n.night = ${venueNight(now)}), 0)`;

const SPECIAL_EXCERPT = 200;

const liveSpecial = ({ viewerId, now }: Asking) => sql`(
  select json_build_object('postId', _p.id, 'text', _p.text,
    'endsAt', ${isoInstant(sql`_p.promo_ends_at`)})
  from posts _p
  where _p.author_id = v.id and _p.is_promotion and _p.promo_ends_at > ${now}
    and ${notReported(viewerId, sql`_p.id`)}
  order by _p.promo_ends_at limit 1)`;

/** The select list of a `StoredVenue`. */
export const venueColumns = (asking: Asking) => sql`
  v.id, v.owner_id as "ownerId", v.name, v.description, v.address, v.lat, v.lng,
  v.time_zone as "timeZone", v.hours, v.hour_exceptions as "hourExceptions",
  v.temporarily_closed as "temporarilyClosed", to_json(v.mood_tags) as "moodTags", v.photos,
  v.price_level as "priceLevel", v.rating_count as "ratingCount", v.rating_sum as "ratingSum",
  v.follower_count as "followerCount", ${goingTonight(asking.now)} as "goingCount",
  ${liveSpecial(asking)} as special,
  (select true from follows _f where _f.user_id = ${asking.viewerId} and _f.target_id = v.id)
    is not null as following`;

export function venueView({ origin, now }: Context, stored: StoredVenue): Venue {
  const opening = openingAt(stored, now);
  const photos = stored.photos.map((photo) => mediaView(origin, photo));
  return {
    id: stored.id,
    ownerId: stored.ownerId,
    name: stored.name,
    description: stored.description,
    address: stored.address,
    lat: stored.lat,
    lng: stored.lng,
    timeZone: stored.timeZone,
    hours: stored.hours,
    hourExceptions: stored.hourExceptions,
    temporarilyClosed: stored.temporarilyClosed,
    openNow: isOpen(opening),
    opening,
    moodTags: stored.moodTags,
    cover: photos[0] ?? null,
    photoUrls: photos.map((photo) => photo.url),
    priceLevel: stored.priceLevel,
    ratingAvg: stored.ratingCount ? stored.ratingSum / stored.ratingCount : 0,
    ratingCount: stored.ratingCount,
    followerCount: stored.followerCount,
    goingCount: stored.goingCount,
    special: stored.special && {
      ...stored.special,
      text: shortened(stored.special.text, SPECIAL_EXCERPT),
    },
    shareUrl: shareUrl(origin, 'venue', stored.id),
    viewer: { following: stored.following },
  };
}
