import type { Post } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import { isoInstant } from '../core/database/statement';
import { eventPublic } from '../rules/visibility/events';
import type { ViewerId } from '../rules/visibility/people';
import { announcedItems, managesPost } from '../rules/visibility/posts';
import { authorView, storedAuthor, type StoredAuthor } from './author';
import { mediaView, storedMedia, type StoredMedia } from './media';
import { shareUrl } from './shareUrl';

const GALLERY_PREVIEWS = sql.raw('4');

type Derived = 'authorType' | 'authorId' | 'mediaUrls' | 'shareUrl';

export type StoredPost = Omit<Post, Derived | 'author' | 'media' | 'gallery' | 'viewer'> &
  Post['viewer'] & {
    author: StoredAuthor;
    attachments: { media: StoredMedia; altText: string }[] | null;
    previews: StoredMedia[] | null;
  };

/** The select list of a `StoredPost`, from the `posts` table under the name `post`. */
export function postColumns(viewerId: ViewerId, post = 'posts') {
  const p = sql.raw(post);
  return sql`${p}.id, ${p}.text, ${p}.is_promotion as "isPromotion",
    ${p}.like_count as "likeCount", ${p}.comment_count as "commentCount",
    ${isoInstant(sql`${p}.promo_ends_at`)} as "promoEndsAt",
    ${isoInstant(sql`${p}.created_at`)} as "createdAt",
    ${isoInstant(sql`${p}.edited_at`)} as "editedAt",
    ${storedAuthor(sql`${p}.author_type`, sql`${p}.author_id`)} as author,
    (select json_agg(json_build_object('media', ${storedMedia(sql`_pm.media_id`)},
        'altText', _pm.alt_text) order by _pm.position)
      from post_media _pm where _pm.post_id = ${p}.id) as attachments,
    (select json_build_object('id', _v.id, 'name', _v.name)
      from venues _v where _v.id = ${p}.venue_id and _v.listed) as venue,
    (select json_build_object('id', _e.id, 'title', _e.title)
      from events _e where _e.id = ${p}.event_id and ${eventPublic('_e')}) as event,
    case when ${p}.announces_gallery then to_json(array(
      select ${storedMedia(sql`_g.media_id`)}::jsonb || jsonb_build_object('id', _g.id)
      ${announcedItems(viewerId, post)}
      order by _g.taken_at, _g.seq limit ${GALLERY_PREVIEWS})) end as previews,
    coalesce((select true from likes _l
      where _l.user_id = ${viewerId} and _l.post_id = ${p}.id), false) as liked,
    ${managesPost(viewerId, post)} is true as "canManage",
    not exists (select from comment_bars _cb
      where _cb.host_id = ${p}.author_id and _cb.user_id = ${viewerId}) as "canComment"`;
}

export function postView(origin: string, stored: StoredPost): Post {
  const { id, author, attachments, previews, liked, canManage, canComment } = stored;
  const media = (attachments ?? []).map((each) => ({
    ...mediaView(origin, each.media),
    altText: each.altText,
  }));
  return {
    id,
    authorType: author.type,
    authorId: author.id,
    author: authorView(origin, author),
    text: stored.text,
    media,
    mediaUrls: media.map(({ url }) => url),
    venue: stored.venue,
    event: stored.event,
    gallery: previews && { previews: previews.map((each) => mediaView(origin, each)) },
    isPromotion: stored.isPromotion,
    promoEndsAt: stored.promoEndsAt,
    likeCount: stored.likeCount,
    commentCount: stored.commentCount,
    createdAt: stored.createdAt,
    editedAt: stored.editedAt,
    shareUrl: shareUrl(origin, 'post', id),
    viewer: { liked, canManage, canComment },
  };
}
