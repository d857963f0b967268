import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/testServer';
import { selectRows } from '../../core/database/statement';

const { db } = await startTestServer();

// A reference that cascades declares its own fate: the row is erased with the user. Every other
// column that could name a person must be listed here, with what erasure does to it.

const outlivesTheUser = {
  'announcements.actor_id': "a venue's or promoter's news stays",
  'comments.user_id': 'their own are deleted; an answer given for a venue or promoter stays',
  'gallery_items.uploader_id': 'the item stays with its event, without their name',
  'media.uploader_id': 'deleted with its files, unless a venue, promoter or event still shows it',
  'orders.user_id': 'the order and its receipt stay, anonymous',
  'promoters.owner_id': 'passes to a manager, or the promoter is unlisted',
  'scan_logs.scanner_id': 'the scan stays, anonymous',
  'tickets.holder_id': 'the ticket stays, anonymous',
  'venues.owner_id': 'passes to a manager, or the venue is unlisted',
};

const NO_PERSON = 'never names a person';

const unconstrained = {
  'announcements.from_id': 'deleted with their comment',
  'comment_bars.host_id': NO_PERSON,
  'comments.author_id': 'their comments are deleted',
  'follow_changes.host_id': NO_PERSON,
  'follows.target_id': NO_PERSON,
  'organiser_grants.mobile': 'deleted when the number signs up',
  'post_removals.author_id': 'their rows are deleted',
  'post_removals.post_id': NO_PERSON,
  'posts.author_id': 'their posts are deleted',
  'reports.target_id': 'reports about them are deleted',
  'scanner_assignments.mobile': 'the row is erased with its user',
  'team_invitations.host_id': NO_PERSON,
  'team_invitations.mobile': 'the row is erased with its user',
  'team_members.host_id': NO_PERSON,
};

const columnsWhere = async (condition) => {
  const rows = await selectRows(
    db,
    sql`select t.relname || '.' || a.attname as name
      from pg_attribute a
      join pg_class t on t.oid = a.attrelid and t.relkind = 'r' and t.relnamespace = 'public'::regnamespace
      left join pg_constraint k on k.contype = 'f' and k.conrelid = t.oid and a.attnum = any (k.conkey)
      where a.attnum > 0 and not a.attisdropped and ${condition}`,
  );
  return rows.map(({ name }) => name).sort();
};

const refersToUsers = sql`k.confrelid = 'users'::regclass`;

test('no reference to a user stands in the way of erasure', async () => {
  expect(await columnsWhere(sql`${refersToUsers} and k.confdeltype not in ('c', 'n')`)).toEqual([]);
});

test('every row that outlives its user has a declared fate', async () => {
  const nulled = await columnsWhere(sql`${refersToUsers} and k.confdeltype = 'n'`);
  expect(nulled).toEqual(Object.keys(outlivesTheUser).sort());
});

test('every id or contact detail with no foreign key has a declared fate', async () => {
  const loose = await columnsWhere(sql`k.oid is null and t.relname <> 'users' and (
    (a.atttypid in ('uuid'::regtype, 'uuid[]'::regtype) and a.attname <> 'id')
    or a.attname ~ 'mobile|email')`);
  expect(loose).toEqual(Object.keys(unconstrained).sort());
});
