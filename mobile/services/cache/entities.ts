import type { Query } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/**
 * Names a cached object. One id can be cached in several shapes (a venue, and the same venue as a
 * post's author), so `has` names a field that only the wanted shape carries.
 */
export interface EntityRef<Entity> {
  id: string;
  has: keyof Entity & string;
}

type Node = Record<string, unknown>;
type Rewrite = (data: unknown) => unknown;

const REMOVED = Symbol('removed');

const isNode = (value: unknown): value is Node => typeof value === 'object' && value !== null;

/** Visits every object with the id. Untouched branches keep their identity, so rows do not redraw. */
function rewrite(value: unknown, id: string, visit: (node: Node) => unknown): unknown {
  if (!isNode(value)) return value;
  if (Array.isArray(value)) {
    const items = value.map((item) => rewrite(item, id, visit));
    return items.some((item, index) => item !== value[index])
      ? items.filter((item) => item !== REMOVED)
      : value;
  }
  let node = value;
  for (const key in value) {
    const child = rewrite(value[key], id, visit);
    if (child !== value[key]) node = { ...node, [key]: child === REMOVED ? null : child };
  }
  return node.id === id ? visit(node) : node;
}

function applyTo(query: Query, change: Rewrite) {
  const data = change(query.state.data);
  if (data === REMOVED) void queryClient.resetQueries({ queryKey: query.queryKey, exact: true });
  // Unlike setQueryData, this leaves the query as stale or as fresh as it was.
  else if (data !== query.state.data) query.setState({ data });
}

// A request that left before a change comes back without it, so the change is made again.
const replays = new WeakMap<Query, Rewrite[]>();

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  const { action } = event;
  const query = event.query as Query;
  const arrived = action.type === 'success' && !action.manual;
  if (!arrived && action.type !== 'error') return;
  const changes = replays.get(query) ?? [];
  replays.delete(query);
  if (arrived) changes.forEach((change) => applyTo(query, change));
});

function applyEverywhere(change: Rewrite, repeatable: boolean) {
  for (const query of queryClient.getQueryCache().getAll()) {
    const { fetchStatus, fetchMeta } = query.state;
    // Loading a further page puts back the earlier pages as they were when it began.
    if (fetchStatus === 'fetching' && (repeatable || fetchMeta?.fetchMore)) {
      replays.set(query, [...(replays.get(query) ?? []), change]);
    }
    applyTo(query, change);
  }
}

/**
 * Updates an entity in every list and detail that holds it. Pass `repeatable` when making the
 * update twice is harmless ("set liked", not "add one"): it then outlives a refetch in flight.
 */
export function patchEntity<Entity extends { id: string }>(
  { id, has }: EntityRef<Entity>,
  update: (entity: Entity) => Entity,
  { repeatable = false } = {},
): void {
  const visit = (node: Node) => (has in node ? update(node as Entity) : node);
  applyEverywhere((data) => rewrite(data, id, visit), repeatable);
}

/** Drops an id from every list, nulls fields that hold it, and resets its own detail query. */
export function removeEntity(id: string): void {
  applyEverywhere((data) => rewrite(data, id, () => REMOVED), true);
}

/** The most recently fetched copy of an entity, so that a detail screen can open at once. */
export function findEntity<Entity extends { id: string }>({
  id,
  has,
}: EntityRef<Entity>): Entity | undefined {
  let found: Entity | undefined;
  const newestFirst = queryClient
    .getQueryCache()
    .getAll()
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const query of newestFirst) {
    rewrite(query.state.data, id, (node) => {
      if (has in node) found ??= node as Entity;
      return node;
    });
    if (found) break;
  }
  return found;
}
