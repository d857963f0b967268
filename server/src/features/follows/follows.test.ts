import { expect, test } from 'vitest';
import { deactivate, reactivate, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import { cancelEvent, createEvent } from '../../../test/builders/events';
import { createPromoter } from '../../../test/builders/teams';
import { createVenue } from '../../../test/builders/venues';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { HOUR, MINUTE } from '../../core/clock';

const server = await startTestServer();
const organiser = await signUpOrganiser(server);

test.each([
  ['Venue', createVenue],
  ['Promoter', createPromoter],
])("one of a %s's 4 followers deactivates, then returns: 3, then 4", async (kind, create) => {
  const params = { id: (await create(organiser)).id };
  const count = async () => (await organiser.api[`get${kind}`]({ params })).followerCount;
  const fans = await Promise.all([1, 2, 3, 4].map(() => signUp(server)));
  await Promise.all([...fans, ...fans].map(({ api }) => api[`follow${kind}`]({ params })));
  await deactivate(fans[0]);
  expect(await count()).toBe(3);
  await reactivate(server, fans[0]);
  expect(await count()).toBe(4);
  await Promise.all([1, 2].map(() => fans[1].api[`unfollow${kind}`]({ params })));
  expect(await count()).toBe(3);
});

test('a venue cannot be followed as a promoter', async () => {
  const { id } = await createVenue(organiser);
  expect((await refusalOf(organiser.api.followPromoter({ params: { id } }))).status).toBe(404);
});

test('favourites page from the latest follow, each once', async () => {
  const fan = await signUp(server);
  const ids = [];
  for (const wait of [0, 0, 0, MINUTE]) {
    await server.advanceClock(wait);
    const { id } = await createVenue(organiser);
    await fan.api.followVenue({ params: { id } });
    ids.push(id);
  }
  const first = await fan.api.listFollowedVenues({ query: { limit: 2 } });
  const rest = await fan.api.listFollowedVenues({ query: { cursor: first.nextCursor } });
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual([
    ids[3],
    ...ids.slice(0, 3).sort().reverse(),
  ]);
});

test('a favourite names the event that is on or next, never a draft or a cancelled one', async () => {
  const fan = await signUp(server);
  const [venue, promoter] = [await createVenue(organiser), await createPromoter(organiser)];
  const hosts = { venueId: venue.id, promoterId: promoter.id };
  await fan.api.followVenue({ params: { id: venue.id } });
  await fan.api.followPromoter({ params: { id: promoter.id } });
  await createEvent(organiser, { ...hosts, inHours: 1, status: 'draft' });
  await cancelEvent(organiser, await createEvent(organiser, { ...hosts, inHours: 1 }));
  const { id } = await createEvent(organiser, hosts);
  const next = async () => {
    const lists = [await fan.api.listFollowedVenues(), await fan.api.listFollowedPromoters()];
    return lists.map(({ items }) => items[0].nextEvent);
  };

  expect(await next()).toMatchObject(Array(2).fill({ id, onNow: false }));
  await server.advanceClock(3 * HOUR);
  expect(await next()).toMatchObject(Array(2).fill({ id, onNow: true }));
  await server.advanceClock(5 * HOUR);
  expect(await next()).toEqual([null, null]);
});

test('a favourite promoter has all that its profile has', async () => {
  const fan = await signUp(server);
  const params = { id: (await createPromoter(organiser)).id };
  for (const { api } of [fan, organiser]) {
    await api.followPromoter({ params });
    const { items } = await api.listFollowedPromoters();
    expect(items).toEqual([{ ...(await api.getPromoter({ params })), nextEvent: null }]);
  }
});
