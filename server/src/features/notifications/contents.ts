import { sql } from 'drizzle-orm';
import { storedAuthor } from '../../views/author';
import { shortened } from '../../views/shortened';

const SUBJECT_LENGTH = 120;

/** The sender and subject of a row of `announcements`, as they stand now. */
export const contentColumns = {
  from: storedAuthor(sql`announcements.from_type`, sql`announcements.from_id`),
  subject: sql<string>`coalesce(
    (select _c.text from comments _c where _c.id = announcements.comment_id),
    (select _p.text from posts _p where _p.id = announcements.post_id),
    (select _e.title from events _e where _e.id = announcements.event_id), '')`,
};

export const excerpt = (text: string) => shortened(text.replace(/\s+/g, ' '), SUBJECT_LENGTH);
