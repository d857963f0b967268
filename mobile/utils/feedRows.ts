import type { FeedFilter, FeedPost, Post, PostComment } from '@nightlife/contract';

export interface Marker {
  id: 'caughtUp' | 'nearby' | 'suggestions';
}

export type FeedRow = Post | Marker;

export const isPost = (row: FeedRow): row is Post => 'author' in row;

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

const CAUGHT_UP: Marker = { id: 'caughtUp' };
const NEARBY: Marker = { id: 'nearby' };
const SUGGESTIONS: Marker = { id: 'suggestions' };

/** Pinned posts, then the feed without them, marked where followed posts grow old and nearby begin. */
export function feedRows(pinned: Post[], posts: FeedPost[], filter: FeedFilter, now: Date) {
  const pinnedIds = new Set(pinned.map(({ id }) => id));
  const rest = posts.filter(({ id }) => !pinnedIds.has(id));
  const weekAgo = new Date(now.getTime() - WEEK_MS).toISOString();
  const firstOld = rest.find((post) => post.section === 'following' && post.createdAt < weekAgo);
  const firstNearby = rest.find((post) => post.section === 'nearby');
  const rows: FeedRow[] = [...pinned];
  for (const post of rest) {
    if (post === firstOld && filter === 'all') rows.push(CAUGHT_UP);
    if (post === firstNearby && filter !== 'nearby') rows.push(NEARBY);
    rows.push(post);
  }
  return rows;
}

/** Venues to follow go below the first post, which so stays on the first screen. */
export function withSuggestions(rows: FeedRow[]): FeedRow[] {
  const at = rows.findIndex(isPost) + 1;
  return at === 0 ? rows : [...rows.slice(0, at), SUGGESTIONS, ...rows.slice(at)];
}

/** Puts comments that were just written at the end of their threads, unless already loaded. */
export function withOwnComments(loaded: PostComment[], own: PostComment[]): PostComment[] {
  const rows = [...loaded];
  for (const comment of own) {
    if (rows.some(({ id }) => id === comment.id)) continue;
    const threads = rows.map((row) => row.parentId ?? row.id);
    const last = comment.parentId ? threads.lastIndexOf(comment.parentId) : -1;
    rows.splice(last < 0 ? rows.length : last + 1, 0, comment);
  }
  return rows;
}
