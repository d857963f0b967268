import type { Host, HostType, MyHost, Page, TeamRole } from '@nightlife/contract';
import { sql, type SQL } from 'drizzle-orm';
import type { ViewerContext } from '../../core/context';
import { selectRows, type Operand } from '../../core/database/statement';
import { hostsOf } from '../../rules/permissions';
import { authorView, storedAuthor, type StoredAuthor } from '../../views/author';

export type StoredHost = StoredAuthor & { type: HostType };

export const storedHost = (type: Operand<HostType>, id: Operand<string>) =>
  storedAuthor(type, id) as SQL<StoredHost>;

export const hostView = (origin: string, stored: StoredHost): Host => ({
  ...authorView(origin, stored),
  type: stored.type,
});

/** The lists around a team are short, so each comes whole. */
export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export const byName = (a: { name: string }, b: { name: string }) => a.name.localeCompare(b.name);

export async function listMyHosts({ db, origin, viewer }: ViewerContext): Promise<Page<MyHost>> {
  const rows = await selectRows<{ host: StoredHost; role: TeamRole }>(
    db,
    sql`select ${storedHost(sql`mine.type`, sql`mine.id`)} as host, role from ${hostsOf(viewer.id)} mine`,
  );
  const hosts = rows.map(({ host, role }) => ({
    ...hostView(origin, host),
    role,
    canManage: role !== 'photographer',
  }));
  return wholeList(hosts.sort(byName));
}
