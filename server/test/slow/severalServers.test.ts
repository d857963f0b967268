import { limits } from '@nightlife/contract';
import { expect, test } from 'vitest';
import { hasS3 } from '../bucket';
import { nextMobile } from '../builders/accounts';
import {
  addScanner,
  buyTickets,
  createEvent,
  orderTickets,
  scan,
  ticketType,
} from '../builders/events';
import { createPost } from '../builders/feed';
import { uploadPhoto } from '../builders/media';
import { createVenue, SAN_FRANCISCO } from '../builders/venues';
import {
  bucketSettings,
  eventually,
  fileFrom,
  obtainCode,
  openStream,
  postgresSettings,
  profileFor,
  register,
  registerOrganiser,
  serve,
  temporaryFolder,
} from '../installation';
import { onPostgres } from '../testStore';

const successes = async (calls) =>
  (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled').length;

test.runIf(onPostgres && hasS3)('two servers on one database and bucket act as one', async () => {
  const settings = { ...(await postgresSettings()), ...(await bucketSettings()) };
  // Both find the database empty and set out to migrate it.
  const servers = await Promise.all(
    [1, 2].map(async () => serve({ ...settings, DATA_DIR: await temporaryFolder() })),
  );
  const [first, second] = servers;
  const via = (turn, { token }) => ({ api: servers[turn % 2].connect(token) });
  const turns = (count, call) => Array.from({ length: count }, (_, turn) => call(turn));

  // A code sent by one is good at the other, and the limit counts the sends of both.
  const mobile = nextMobile();
  const body = { mobile, code: await obtainCode(first, mobile), profile: profileFor(mobile) };
  const sam = await second.connect().verifyCode({ body });
  const organiser = await registerOrganiser(() => first, settings);
  const guests = [];
  while (guests.length < 6) guests.push(await register(() => first));
  const sends = turns(12, (turn) => via(turn, {}).api.requestCode({ body: { mobile } }));
  expect(await successes(sends)).toBe(limits.codesPerHour - 1);

  // A post and its photo cross over.
  const stream = await openStream(second, sam, SAN_FRANCISCO);
  const photo = await uploadPhoto(organiser);
  const post = await createPost(organiser, { ...SAN_FRANCISCO, mediaIds: [photo.id] });
  await eventually(() => expect(stream.text).toContain(post.id));
  expect(await fileFrom(second, photo.url)).toEqual(await fileFrom(first, photo.url));

  // One key is one post, wherever its twins land.
  const twins = await Promise.all(
    turns(8, (turn) =>
      via(turn, sam).api.createPost({ body: { text: 'Once' }, idempotencyKey: 'k' }),
    ),
  );
  expect(new Set(twins.map(({ id }) => id)).size).toBe(1);

  // A ticket signed by one admits once at either, and the last one is sold once.
  const venue = await createVenue(organiser);
  const ticketTypes = [ticketType({ capacity: 2 })];
  const event = await createEvent(organiser, { venueId: venue.id, inHours: 0.01, ticketTypes });
  await addScanner(organiser, event, organiser);
  const [{ code }] = (await buyTickets(via(0, sam), event)).tickets;
  const scans = await Promise.all(turns(6, (turn) => scan(via(turn, organiser), event, code)));
  expect(scans.map(({ result }) => result).sort()).toEqual([
    'admitted',
    ...turns(5, () => 'already_used'),
  ]);
  expect(await successes(guests.map((guest, turn) => orderTickets(via(turn, guest), event)))).toBe(
    1,
  );

  // Signing out at one ends the stream at the other.
  await via(0, sam).api.signOut();
  await eventually(() => expect(stream.ended).toBe(true));

  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
  expect(
    servers.flatMap(({ logged }) => logged.filter((line) => !line.includes('"level":30'))),
  ).toEqual([]);
});
