import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { deactivate, reactivate, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import { buyTickets, cancelEvent, createEvent } from '../../../test/builders/events';
import { addTeamMember } from '../../../test/builders/teams';
import { createVenue } from '../../../test/builders/venues';
import { refusalOf, START, startTestServer } from '../../../test/testServer';
import { onPostgres } from '../../../test/testStore';
import { DAY, HOUR } from '../../core/clock';

const server = await startTestServer();
const organiser = await signUpOrganiser(server);

let params;
beforeEach(async () => {
  await server.setClock(START);
  params = { id: (await createVenue(organiser)).id };
});

const see = (account = organiser) => account.api.getVenue({ params });
const rate = (account, stars) => account.api.rateVenue({ params, body: { stars } });
const people = (count) => Promise.all(Array.from({ length: count }, () => signUp(server)));

async function pastVisitors(count) {
  const visitors = await people(count);
  for (const { api } of visitors) await api.attendVenue({ params });
  await server.advanceClock(DAY);
  return visitors;
}

test('going counts once, lasts past midnight until 06:00, and can be undone', async () => {
  const [ana, ben] = await people(2);
  await ana.api.attendVenue({ params });
  await server.setClock('2027-03-06T01:30-08:00');
  for (const { api } of [ana, ben]) await api.attendVenue({ params });
  expect(await see(ana)).toMatchObject({ goingCount: 2, viewer: { going: true, canRate: false } });

  await ben.api.unattendVenue({ params });
  await ben.api.unattendVenue({ params });
  await server.setClock('2027-03-06T05:59-08:00');
  expect(await see(ben)).toMatchObject({ goingCount: 1, viewer: { going: false } });

  await server.setClock('2027-03-06T06:00-08:00');
  expect(await see(ana)).toMatchObject({ goingCount: 0, viewer: { going: false, canRate: true } });
  expect((await see(ben)).viewer.canRate).toBe(false);
});

test('ratings 5, 5 and 1 become 5.0 from 2 when the 1 is removed', async () => {
  const [ana, ben, cy] = await pastVisitors(3);
  await rate(ana, 3);
  for (const [person, stars] of [
    [ana, 5],
    [ben, 5],
    [cy, 1],
  ])
    await rate(person, stars);
  expect(await see(cy)).toMatchObject({ ratingSpread: [1, 0, 0, 0, 2], viewer: { rating: 1 } });
  await cy.api.unrateVenue({ params });
  await cy.api.unrateVenue({ params });
  expect(await see(cy)).toMatchObject({ ratingAvg: 5, ratingCount: 2, viewer: { rating: null } });
  expect((await refusalOf(rate(cy, 6))).status).toBe(422);
});

describe('who may rate', () => {
  const canRate = (...accounts) =>
    Promise.all(accounts.map(async (account) => (await see(account)).viewer.canRate));

  test('a ticket or an RSVP from before the start, once the event has started', async () => {
    const [buyer, early, late, stranger] = await people(4);
    const event = await createEvent(organiser, { venueId: params.id });
    await buyTickets(buyer, event);
    await early.api.rsvp({ params: { id: event.id } });
    expect(await canRate(buyer, early)).toEqual([false, false]);

    await server.advanceClock(3 * HOUR);
    await late.api.rsvp({ params: { id: event.id } });
    expect(await canRate(buyer, early, late, stranger)).toEqual([true, true, false, false]);
    expect(await refusalOf(rate(late, 1))).toMatchObject({ status: 403, code: 'not_eligible' });

    await cancelEvent(organiser, event);
    expect(await canRate(buyer, early)).toEqual([false, false]);
  });

  test("never the venue's own team", async () => {
    const photographer = await addTeamMember(
      organiser,
      params.id,
      await signUp(server),
      'photographer',
    );
    for (const { api } of [organiser, photographer]) await api.attendVenue({ params });
    await server.advanceClock(DAY);
    for (const member of [organiser, photographer]) {
      expect((await refusalOf(rate(member, 5))).code).toBe('not_eligible');
      expect((await member.api.getRatingPrompt()).venue).toBeNull();
    }
  });
});

test('the day after a night out asks for a rating, once', async () => {
  const [rater, decliner, forgetter] = await people(3);
  const asked = async ({ api }) => (await api.getRatingPrompt()).venue?.id === params.id;
  const event = await createEvent(organiser, { venueId: params.id });
  await rater.api.rsvp({ params: { id: event.id } });
  for (const { api } of [decliner, forgetter]) await api.attendVenue({ params });
  await server.advanceClock(5 * HOUR);
  expect([await asked(rater), await asked(decliner)]).toEqual([false, false]);

  await server.advanceClock(10 * HOUR);
  expect([await asked(rater), await asked(decliner)]).toEqual([true, true]);
  await rate(rater, 4);
  await rater.api.unrateVenue({ params });
  await decliner.api.dismissRatingPrompt({ params });
  expect([await asked(rater), await asked(decliner)]).toEqual([false, false]);

  await server.advanceClock(3 * DAY);
  expect(await asked(forgetter)).toBe(false);
});

test('insights count each week of follows, going and ratings', async () => {
  const [ana, ben] = await pastVisitors(2);
  await server.advanceClock(6 * DAY);
  await ana.api.followVenue({ params });
  await rate(ana, 5);
  await rate(ben, 2);
  const { weeks } = await organiser.api.getVenueInsights({ params });
  expect(weeks).toHaveLength(8);
  expect(weeks.slice(-2)).toEqual([
    { firstNight: '2027-02-27', newFollowers: 0, going: 2, ratings: 0, ratingAvg: null },
    { firstNight: '2027-03-06', newFollowers: 1, going: 0, ratings: 2, ratingAvg: 3.5 },
  ]);
});

const ACTS = ['followVenue', 'unfollowVenue', 'attendVenue', 'unattendVenue', 'unrateVenue'];

const act = (person, what) =>
  ACTS.includes(what) ? person.api[what]({ params }) : rate(person, what);

async function expectCountsToMatch(accounts) {
  const own = await Promise.all(accounts.map(async (account) => (await see(account)).viewer));
  const stars = own.flatMap(({ rating }) => rating ?? []);
  expect(await see()).toMatchObject({
    followerCount: own.filter(({ following }) => following).length,
    goingCount: own.filter(({ going }) => going).length,
    ratingCount: stars.length,
    ratingAvg: stars.length && stars.reduce((sum, each) => sum + each) / stars.length,
    ratingSpread: [1, 2, 3, 4, 5].map((n) => stars.filter((each) => each === n).length),
  });
}

const someActs = (accounts, numRuns) =>
  fc.sample(fc.noBias(fc.tuple(fc.nat(accounts - 1), fc.constantFrom(...ACTS, 1, 3, 5))), {
    seed: 4,
    numRuns,
  });

test('stored counts equal a recount through any acts, deactivations and returns', async () => {
  const visitors = await pastVisitors(4);
  for (const [turn, [who, what]] of someActs(4, 60).entries()) {
    await act(visitors[who], what);
    if (turn % 6) continue;
    await deactivate(visitors[who]);
    await expectCountsToMatch(visitors.toSpliced(who, 1));
    server.clock.stopAt(new Date(server.clock.now().getTime() + HOUR / 2));
    visitors[who] = await reactivate(server, visitors[who]);
    await expectCountsToMatch(visitors);
  }
});

test.runIf(onPostgres)('ratings, follows and going all at once leave exact counts', async () => {
  const visitors = await pastVisitors(10);
  await Promise.all(someActs(10, 200).map(([who, what]) => act(visitors[who], what)));
  await expectCountsToMatch(visitors);
});
