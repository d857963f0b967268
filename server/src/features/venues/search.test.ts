import { moods } from '@nightlife/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { signUp, signUpOrganiser } from '../../../test/builders/accounts';
import { createVenue, everyDay } from '../../../test/builders/venues';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { DAY, HOUR } from '../../core/clock';

const server = await startTestServer();
const organiser = await signUpOrganiser(server);
const guest = await signUp(server);

const list = (query) => guest.api.listVenues({ query });
const names = async (query) => (await list(query)).items.map(({ name }) => name);

async function allPages(query) {
  const found = [];
  let cursor;
  do {
    const page = await list({ ...query, cursor });
    found.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return found;
}

function haversineKm(a, b) {
  const half = (degrees) => Math.sin((degrees * Math.PI) / 360) ** 2;
  const cos = (degrees) => Math.cos((degrees * Math.PI) / 180);
  const h = half(a.lat - b.lat) + cos(a.lat) * cos(b.lat) * half(a.lng - b.lng);
  return 2 * 6371.0088 * Math.asin(Math.sqrt(h));
}

test.each([
  ['the date line', -16.8, 180, 0.5],
  ['the equator at Greenwich', 0, 0, 0.5],
  ['Svalbard', 78.2, 15.6, 2],
  ['the South Pole', -90, 0, 180],
])('the radius search equals brute force around %s', async (_, lat, lng, lngSpread) => {
  const share = fc.noBias(fc.integer({ min: -1e4, max: 1e4 })).map((n) => n / 1e4);
  const position = fc.tuple(share, share).map(([north, east]) => ({
    lat: lat === -90 ? lat + Math.abs(north) / 2 : lat + north / 2,
    lng: ((lng + east * lngSpread + 540) % 360) - 180,
  }));
  const someMoods = fc.subarray([...moods]);
  const venues = [];
  for (const [at, moodTags] of fc.sample(fc.tuple(position, someMoods), { seed: 4, numRuns: 25 })) {
    venues.push(await createVenue(organiser, { ...at, moodTags }));
  }
  const radius = fc.noBias(fc.integer({ min: 1, max: 50 }));
  await fc.assert(
    fc.asyncProperty(position, radius, someMoods, async (centre, radiusKm, mood) => {
      const expected = venues
        .filter((venue) => !mood.length || venue.moodTags.some((tag) => mood.includes(tag)))
        .map((venue) => ({ id: venue.id, km: haversineKm(centre, venue) }))
        .filter(({ km }) => km <= radiusKm)
        .sort((a, b) => a.km - b.km);
      const query = { ...centre, radiusKm, mood };
      expect(await allPages({ ...query, limit: 6 })).toMatchObject(
        expected.map(({ id, km }) => ({ id, distanceKm: expect.closeTo(km, 5) })),
      );
      const pins = await guest.api.listVenuePins({ query });
      expect(pins.items.map(({ id }) => id)).toEqual(expected.map(({ id }) => id));
    }),
    { seed: 4, numRuns: 15 },
  );
});

test.each(['distance', 'rating', 'popular'])(
  'by %s, venues in one building each come once',
  async (sort) => {
    const building = { lat: 10 + sort.length, lng: 100 };
    const ids = [];
    for (let count = 0; count < 7; count += 1)
      ids.push((await createVenue(organiser, building)).id);
    const found = await allPages({ ...building, sort, limit: 2 });
    expect(found.map(({ id }) => id)).toEqual(ids.sort());
  },
);

describe('in one town', async () => {
  const town = { lat: 34.05, lng: -118.24 };
  const kmNorth = (km) => ({ ...town, lat: town.lat + km / 111.2 });
  const make = (name, km, more) => createVenue(organiser, { name, ...kmNorth(km), ...more });
  const cafe = await make('Café Ørsted', 1, {
    moodTags: ['chill'],
    hours: everyDay('08:00', '17:00'),
  });
  const club = await make('Клуб «Ёлка» 100%', 2, { moodTags: ['dance'] });
  const roof = await make("O'Malley's Roof", 3, { moodTags: ['rooftop', 'lounge'] });
  await make('Far Barn', 22, { moodTags: ['live_music'] });

  test.each([
    ['CAFE orsted', cafe],
    ['  ørsted   café ', cafe],
    ['елка', club],
    ['omalleys', roof],
    ['O’Malley', roof],
  ])('the name search %j ignores case, accents and punctuation', async (q, venue) => {
    expect(await names({ ...town, q })).toEqual([venue.name]);
  });

  test.each(['%', '_', '\\'])('%s is no wildcard', async (q) => {
    expect(await names({ ...town, q })).toEqual([]);
  });

  test('filters apply before the page is cut', async () => {
    const page = await list({ ...town, openNow: true, mood: 'chill,lounge', limit: 1 });
    expect(page).toMatchObject({ items: [{ id: roof.id }], nextCursor: null });
  });

  test.each([
    [{ mood: ['live_music'] }, { drop: [], radiusKm: 25 }],
    [
      { mood: ['chill'], openNow: true },
      { drop: ['openNow'], radiusKm: null },
    ],
    [
      { mood: ['chill'], q: 'roof' },
      { drop: ['mood'], radiusKm: null },
    ],
    [{ q: 'nowhere' }, { drop: ['q'], radiusKm: null }],
    [{ lng: -140 }, null],
  ])('the empty search %j suggests %j', async (filters, remedy) => {
    expect(await list({ ...town, ...filters })).toEqual({ items: [], nextCursor: null, remedy });
  });

  test('a card carries a Special only while it runs', async () => {
    const promoEndsAt = new Date(server.clock.now().getTime() + HOUR).toISOString();
    const post = await organiser.api.createPost({
      body: {
        authorType: 'venue',
        authorId: cafe.id,
        text: '2 for 1',
        isPromotion: true,
        promoEndsAt,
      },
    });
    const special = async () => (await list(town)).items[0].special;
    expect(await special()).toEqual({ postId: post.id, text: '2 for 1', endsAt: promoEndsAt });
    await server.advanceClock(HOUR);
    expect(await special()).toBeNull();
  });

  test("sorts by tonight's going count, then by ratings weighed by their number", async () => {
    const crowd = await Promise.all([1, 2, 3, 4].map(() => signUp(server)));
    const visits = [[crowd[0], club, 5], ...crowd.map((person, n) => [person, roof, n ? 5 : 4])];
    for (const [person, { id }] of visits) await person.api.attendVenue({ params: { id } });
    expect(await names({ ...town, sort: 'popular' })).toEqual([roof.name, club.name, cafe.name]);

    await server.advanceClock(DAY);
    expect(await names({ ...town, sort: 'popular' })).toEqual([cafe.name, club.name, roof.name]);
    for (const [person, { id }, stars] of visits) {
      await person.api.rateVenue({ params: { id }, body: { stars } });
    }
    const byRating = await allPages({ ...town, sort: 'rating', limit: 1 });
    expect(byRating.map(({ ratingAvg }) => ratingAvg)).toEqual([4.75, 5, 0]);
  });

  test.each([
    [{}, 'lat'],
    [{ ...town, radiusKm: 51 }, 'radiusKm'],
    [{ ...town, mood: 'polka' }, 'mood'],
    [{ ...town, cursor: 'nonsense' }, 'cursor'],
  ])('%j is refused for its %s', async (query, field) => {
    expect((await refusalOf(list(query))).details.fields).toHaveProperty(field);
  });
});
