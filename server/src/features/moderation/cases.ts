import type { ReportTargetType } from '@nightlife/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { isoInstant, selectRows } from '../../core/database/statement';
import { removalOverdue } from '../../rules/visibility/gallery';
import { storedAuthor, type StoredAuthor } from '../../views/author';
import { storedMedia, type StoredMedia } from '../../views/media';

export interface Target {
  type: ReportTargetType;
  id: string;
  text: string;
  author: StoredAuthor | null;
  /** Who answers for it: its writer or uploader, or the owner of the venue or promoter. */
  accountId: string | null;
  media: StoredMedia[];
}

/** One target with all that has been said against it. */
export interface Case extends Target {
  since: string;
  reasons: string[];
}

/** A row source with the `Target` of this id, whatever its type; empty once it is deleted. */
const targetWith = (id: SQL) => sql`(
  select 'post' as type, p.id, p.text,
    ${storedAuthor(sql`p.author_type`, sql`p.author_id`)} as author,
    coalesce((select id from users where id = p.author_id),
      (select owner_id from venues where id = p.author_id),
      (select owner_id from promoters where id = p.author_id)) as "accountId",
    to_json(array(select ${storedMedia(sql`pm.media_id`)} from post_media pm
      where pm.post_id = p.id order by pm.position)) as media
  from posts p where p.id = ${id}
  union all
  select 'comment', c.id, c.text, ${storedAuthor(sql`c.author_type`, sql`c.author_id`)},
    c.user_id, '[]'
  from comments c where c.id = ${id}
  union all
  select 'media', g.id, e.title, ${storedAuthor('user', sql`g.uploader_id`)},
    g.uploader_id, json_build_array(${storedMedia(sql`g.media_id`)})
  from gallery_items g join events e on e.id = g.event_id where g.id = ${id}
  union all
  select 'user', u.id, '', ${storedAuthor('user', sql`u.id`)}, u.id,
    to_json(array(select ${storedMedia(sql`u.avatar_id`)} where u.avatar_id is not null))
  from users u where u.id = ${id})`;

export async function findTarget({ db }: Context, id: string): Promise<Target | undefined> {
  return (await selectRows<Target>(db, sql`select * from ${targetWith(sql`${id}`)} target`))[0];
}

/** `complaints` selects `target_id`, `reason` and `created_at`. The longest waiting comes first. */
const casesOf = ({ db }: Context, complaints: SQL) =>
  selectRows<Case>(
    db,
    sql`select target.*, since, reasons from (
        select target_id, ${isoInstant(sql`min(created_at)`)} as since,
          json_agg(reason order by created_at, reason) as reasons
        from (${complaints}) complaints group by target_id) grouped,
      lateral ${targetWith(sql`grouped.target_id`)} target
      order by since, target.id`,
  );

export const openReports = (ctx: Context) =>
  casesOf(ctx, sql`select target_id, reason, created_at from reports where closed_at is null`);

export function overdueRemovals(ctx: Context): Promise<Case[]> {
  const isOverdue = removalOverdue({ createdAt: sql`created_at`, keptAt: sql`kept_at` }, ctx.now);
  return casesOf(
    ctx,
    sql`select item_id as target_id, note as reason, created_at from removal_requests where ${isOverdue}`,
  );
}
