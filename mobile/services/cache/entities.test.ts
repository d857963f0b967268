import { InfiniteQueryObserver } from '@tanstack/react-query';
import { findEntity, patchEntity, removeEntity } from './entities';
import { queryClient } from './queryClient';

const venue = (id, followerCount = 0) => ({ id, name: id, followerCount });
const ref = { id: 'a', has: 'followerCount' };
const addFollower = (cached) => ({ ...cached, followerCount: cached.followerCount + 1 });

beforeEach(() => queryClient.clear());

test('a patch reaches every copy of one shape, and nothing else changes identity', () => {
  const [other, post] = [venue('b'), { id: 'p', author: { id: 'a', name: 'a' } }];
  queryClient.setQueryData(['list'], { pages: [{ items: [venue('a'), other] }] });
  queryClient.setQueryData(['detail'], venue('a'));
  queryClient.setQueryData(['post'], post);

  patchEntity(ref, addFollower);

  const { items } = queryClient.getQueryData(['list']).pages[0];
  expect(items[0].followerCount).toBe(1);
  expect(items[1]).toBe(other);
  expect(queryClient.getQueryData(['post'])).toBe(post);
  expect(findEntity(ref)).toEqual(venue('a', 1));
});

test('a removed entity leaves lists, fields and its own detail', () => {
  queryClient.setQueryData(['list'], { items: [venue('a'), venue('b')], cover: venue('a') });
  queryClient.setQueryData(['detail'], venue('a'));
  removeEntity('a');
  expect(queryClient.getQueryData(['list'])).toEqual({ items: [venue('b')], cover: null });
  expect(queryClient.getQueryData(['detail'])).toBeUndefined();
});

test('a patch made while the next page loads is still there, once, when it arrives', async () => {
  let deliver;
  const list = new InfiniteQueryObserver(queryClient, {
    queryKey: ['list'],
    initialPageParam: 0,
    getNextPageParam: () => 1,
    queryFn: ({ pageParam }) =>
      pageParam ? new Promise((resolve) => (deliver = resolve)) : [venue('a')],
  });
  await list.refetch();
  const loading = list.fetchNextPage();
  await new Promise(setImmediate);

  patchEntity(ref, addFollower);
  deliver([venue('b')]);
  await loading;

  expect(queryClient.getQueryData(['list']).pages).toEqual([[venue('a', 1)], [venue('b')]]);
});

test('a reply that left before a removal does not bring the entity back', async () => {
  let deliver;
  const loading = queryClient.fetchQuery({
    queryKey: ['list'],
    queryFn: () => new Promise((resolve) => (deliver = resolve)),
  });
  removeEntity('a');
  deliver([venue('a'), venue('b')]);
  await loading;
  expect(queryClient.getQueryData(['list'])).toEqual([venue('b')]);
});
