import { expect, test } from 'vitest';
import { deactivate, reactivate, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import { uploadPhoto } from '../../../test/builders/media';
import { addTeamMember, createPromoter } from '../../../test/builders/teams';
import { refusalOf, startTestServer } from '../../../test/testServer';

const server = await startTestServer();
const owner = await signUpOrganiser(server);

test('only an organiser creates a promoter', async () => {
  expect((await refusalOf(createPromoter(await signUp(server)))).status).toBe(403);
});

test("a manager edits the profile and may keep the owner's photo", async () => {
  const avatarId = (await uploadPhoto(owner)).id;
  const promoter = await createPromoter(owner, { avatarId });
  const { api } = await addTeamMember(owner, promoter.id, await signUp(server));
  const params = { id: promoter.id };
  const edited = await api.updatePromoter({ params, body: { bio: 'Disco.', avatarId } });
  expect(edited).toEqual({ ...promoter, bio: 'Disco.' });
  await api.updatePromoter({ params, body: { avatarId: null } });
  expect((await server.app.inject(promoter.avatarUrl)).statusCode).toBe(404);
});

test('one of four followers deactivates, then returns: 3, then 4', async () => {
  const params = { id: (await createPromoter(owner)).id };
  const fans = await Promise.all([1, 2, 3, 4].map(() => signUp(server)));
  await Promise.all(fans.map(({ api }) => api.followPromoter({ params })));
  const count = async () => (await owner.api.getPromoter({ params })).followerCount;
  await deactivate(fans[0]);
  expect(await count()).toBe(3);
  await reactivate(server, fans[0]);
  expect(await count()).toBe(4);
});

test('search ignores case and accents, takes % as text, and pages through equal names', async () => {
  for (const name of ['Café 100%', 'Café 100%', 'CAFE Noir']) await createPromoter(owner, { name });
  const search = (query) => owner.api.listPromoters({ query });
  expect((await search({ q: '%' })).items).toHaveLength(2);
  const first = await search({ q: 'cafe', limit: 2 });
  const second = await search({ q: 'cafe', limit: 2, cursor: first.nextCursor });
  expect([...first.items, ...second.items]).toEqual((await search({ q: 'CAFÉ' })).items);
  expect([second.items.length, second.nextCursor]).toEqual([1, null]);
});
