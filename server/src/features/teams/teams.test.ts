import { describe, expect, test } from 'vitest';
import { deactivate, nextMobile, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import { addTeamMember, approvePromoter, createPromoter } from '../../../test/builders/teams';
import { createVenue } from '../../../test/builders/venues';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { DAY, MINUTE } from '../../core/clock';

const server = await startTestServer();

async function venueWithOwner() {
  const owner = await signUpOrganiser(server, { name: 'Olive' });
  const { id } = await createVenue(owner);
  const invite = (mobile, role = 'manager', by = owner) =>
    by.api.inviteToTeam({ params: { id }, body: { mobile, role } });
  const hire = async (role, name = role) =>
    addTeamMember(owner, id, await signUp(server, { name }), role);
  const team = (viewer = owner) => viewer.api.getTeam({ params: { id } });
  const remove = (by, member) => by.api.removeTeamMember({ params: { id, userId: member.id } });
  return { owner, id, invite, hire, team, remove };
}

const rolesOf = ({ members }) => members.map(({ person, role }) => [person.name, role]);

describe('an invitation', () => {
  test('gives nothing until it is accepted, and only by the number that it names', async () => {
    const { id, invite, team } = await venueWithOwner();
    const [max, stranger] = [await signUp(server, { name: 'Max' }), await signUp(server)];
    const params = { id: (await invite(max.mobile)).id };
    expect((await refusalOf(team(max))).status).toBe(403);
    expect((await refusalOf(stranger.api.acceptInvitation({ params }))).status).toBe(404);
    expect((await max.api.listMyInvitations()).items).toMatchObject([{ host: { id } }]);

    await max.api.acceptInvitation({ params });
    expect(rolesOf(await team(max))).toEqual([
      ['Olive', 'owner'],
      ['Max', 'manager'],
    ]);
    expect((await max.api.listMyHosts()).items).toMatchObject([{ id, canManage: true }]);
    expect((await max.api.getMe()).roles).toContain('organiser');
  });

  test('looks the same for a member, a stranger and a number with no account', async () => {
    const { invite, hire, team } = await venueWithOwner();
    const numbers = [(await hire('manager')).mobile, (await signUp(server)).mobile, nextMobile()];
    for (const mobile of numbers) {
      expect(await invite(mobile)).toEqual({
        id: expect.any(String),
        maskedMobile: `••• ${mobile.slice(-4)}`,
        role: 'manager',
        createdAt: server.clock.now().toISOString(),
      });
    }
    expect((await team()).invitations).toHaveLength(3);
  });

  test('waits for its number to sign up, and a second one replaces the first', async () => {
    const { invite } = await venueWithOwner();
    const mobile = nextMobile();
    await invite(mobile, 'manager');
    await invite(mobile, 'photographer');
    const { api } = await signUp(server, { mobile });
    expect((await api.listMyInvitations()).items).toMatchObject([{ role: 'photographer' }]);
  });

  test('can be declined or withdrawn', async () => {
    const { owner, invite, team } = await venueWithOwner();
    const max = await signUp(server);
    for (const by of [max, owner]) {
      const params = { id: (await invite(max.mobile)).id };
      await by.api.deleteInvitation({ params });
      expect((await refusalOf(max.api.acceptInvitation({ params }))).status).toBe(404);
    }
    expect((await team()).invitations).toEqual([]);
  });

  test('past the fiftieth unanswered is refused', async () => {
    const { invite } = await venueWithOwner();
    await Promise.all(Array.from({ length: 50 }, () => invite(nextMobile())));
    expect(await refusalOf(invite(nextMobile()))).toMatchObject({
      code: 'too_many_invitations',
      details: { limit: 50 },
    });
  });
});

describe('a team', () => {
  test('loses a manager only to the owner or by their own wish', async () => {
    const { owner, hire, team, remove } = await venueWithOwner();
    const [ann, bob, cy] = [await hire('manager'), await hire('manager'), await hire('manager')];
    const photographer = await hire('photographer');
    for (const [by, member] of [
      [ann, bob],
      [ann, owner],
      [owner, owner],
      [photographer, ann],
    ]) {
      expect((await refusalOf(remove(by, member))).status).toBe(403);
    }
    await remove(ann, photographer);
    await remove(owner, ann);
    await remove(owner, ann);
    await remove(cy, cy);
    expect((await team()).members.map(({ person }) => person.id)).toEqual([owner.id, bob.id]);
    expect((await ann.api.getMe()).roles).toEqual(['socialite']);
  });

  test("drops a removed manager's open invitations", async () => {
    const { owner, invite, hire, team, remove } = await venueWithOwner();
    const ann = await hire('manager');
    await invite(nextMobile(), 'manager', ann);
    await remove(owner, ann);
    expect((await team()).invitations).toEqual([]);
  });

  test('passes to its longest-serving manager when the owner is erased', async () => {
    const { owner, hire, team } = await venueWithOwner();
    const [kept, orphan] = [await createPromoter(owner), await createPromoter(owner)];
    await addTeamMember(owner, orphan.id, await hire('photographer', 'Pia'), 'photographer');
    const zed = await addTeamMember(owner, kept.id, await hire('manager', 'Zed'));
    await server.advanceClock(MINUTE);
    await hire('manager', 'Ann');
    await deactivate(owner);
    await server.advanceClock(30 * DAY);

    expect(rolesOf(await team(zed))).toEqual([
      ['Zed', 'owner'],
      ['Ann', 'manager'],
      ['Pia', 'photographer'],
    ]);
    expect((await zed.api.listPromoters()).items).toMatchObject([{ id: kept.id, ownerId: zed.id }]);
  });
});

test('an approval shows on both sides until it is withdrawn', async () => {
  const { owner, id } = await venueWithOwner();
  const rival = await signUpOrganiser(server);
  const promoter = await createPromoter(rival);
  const partnersOf = async (by, hostId) =>
    (await by.api.listApprovals({ params: { id: hostId } })).items.map((host) => host.id);
  expect((await refusalOf(approvePromoter(rival, id, promoter.id))).status).toBe(403);
  expect((await refusalOf(approvePromoter(owner, id, id))).status).toBe(404);

  await approvePromoter(owner, id, promoter.id);
  await approvePromoter(owner, id, promoter.id);
  expect(await partnersOf(owner, id)).toEqual([promoter.id]);
  expect(await partnersOf(rival, promoter.id)).toEqual([id]);
  await owner.api.withdrawApproval({ params: { id, promoterId: promoter.id } });
  expect(await partnersOf(rival, promoter.id)).toEqual([]);
});
