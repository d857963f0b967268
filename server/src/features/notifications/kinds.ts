import type { NotificationKind, NotificationTopic } from '@nightlife/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { announcements } from '../../core/database/schema';
import { teamOf } from '../../rules/permissions';

export type Announcement = typeof announcements.$inferSelect;

interface Kind {
  /** The toggle that silences it. What needs an answer has none. */
  topic?: NotificationTopic;
  /** A query for the ids of those who are told. */
  audience(about: Announcement): SQL;
  path(about: Announcement): string;
  /** The text of a push, under the sender's name. The app words its own list. */
  pushText(subject: string): string;
}

const followersOf = (hostId: string | SQL) =>
  sql`select user_id from follows where target_id = ${hostId}`;

/** A person themselves, or the managers of a venue or promoter. */
const peopleBehind = (authorId: SQL) => sql`(
  select ${authorId}
  union select user_id from ${teamOf(authorId)} team where role <> 'photographer')`;

const venueOf = ({ eventId }: Announcement) =>
  sql`(select venue_id from events where id = ${eventId})`;

const promoterOf = ({ eventId }: Announcement) =>
  sql`(select promoter_id from events where id = ${eventId})`;

const eventFollowers = (about: Announcement) =>
  sql`${followersOf(venueOf(about))} union ${followersOf(promoterOf(about))}`;

const guestsOf = ({ eventId }: Announcement) => sql`
  select user_id from rsvps where event_id = ${eventId}
  union select user_id from saved_events where event_id = ${eventId}
  union select holder_id from tickets where event_id = ${eventId}`;

const postAuthors = ({ postId }: Announcement) =>
  peopleBehind(sql`(select author_id from posts where id = ${postId})`);

const thoseAnswered = ({ commentId }: Announcement) =>
  peopleBehind(sql`(
    select parent.author_id from comments reply join comments parent on parent.id = reply.parent_id
    where reply.id = ${commentId})`);

const eventPath = ({ eventId }: Announcement) => `event/${eventId}`;
const postPath = ({ postId }: Announcement) => `post/${postId}`;

export const kinds: Record<NotificationKind, Kind> = {
  new_event: {
    topic: 'newEvents',
    audience: eventFollowers,
    path: eventPath,
    pushText: (title) => `New event: ${title}`,
  },
  special: {
    topic: 'specials',
    audience: ({ fromId }) => followersOf(fromId),
    path: postPath,
    pushText: (text) => (text ? `Special: ${text}` : 'Posted a Special'),
  },
  comment: {
    topic: 'comments',
    // An author whose own comment was answered hears of it once, as a reply.
    audience: (about) => sql`${postAuthors(about)} except ${thoseAnswered(about)}`,
    path: postPath,
    pushText: (text) => `Commented: ${text}`,
  },
  reply: {
    topic: 'comments',
    audience: thoseAnswered,
    path: postPath,
    pushText: (text) => `Replied: ${text}`,
  },
  gallery: {
    topic: 'galleries',
    audience: (about) => sql`${guestsOf(about)} union ${eventFollowers(about)}`,
    path: ({ eventId }) => `gallery/${eventId}`,
    pushText: (title) => `Photos from ${title} are up`,
  },
  event_changed: {
    topic: 'eventChanges',
    audience: guestsOf,
    path: eventPath,
    pushText: (title) => `${title} has a new time or place`,
  },
  event_cancelled: {
    topic: 'eventChanges',
    audience: guestsOf,
    path: eventPath,
    pushText: (title) => `${title} is cancelled`,
  },
  invitation: {
    audience: ({ invitationId }) =>
      sql`select user_id from team_invitations where id = ${invitationId}`,
    path: () => 'organiser',
    pushText: () => 'Invited you to join the team',
  },
  removal_request: {
    audience: (about) =>
      sql`${peopleBehind(venueOf(about))} union ${peopleBehind(promoterOf(about))}`,
    path: () => 'removal-requests',
    pushText: (title) => `Someone asked to remove a photo from ${title}`,
  },
};
