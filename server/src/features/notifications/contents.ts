import { sql } from 'drizzle-orm';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { storedAuthor } from '../../views/author';

const SUBJECT_LENGTH = 120;

/** The sender and subject of a row of `announcements`, as they stand now. */
export const contentColumns = {
  from: storedAuthor(sql`announcements.from_type`, sql`announcements.from_id`),
  subject: sql<string>`coalesce(
    (select _c.text from comments _c where _c.id = announcements.comment_id),
    (select _p.text from posts _p where _p.id = announcements.post_id),
    (select _e.title from events _e where _e.id = announcements.event_id), '')`,
};

/** One line, cut between characters as a reader counts them. */
export function excerpt(text: string): string {
  const characters = [...splitGraphemes(text.replace(/\s+/g, ' '))];
  const start = characters.slice(0, SUBJECT_LENGTH).join('');
  return characters.length > SUBJECT_LENGTH ? `${start.trimEnd()}…` : start;
}
