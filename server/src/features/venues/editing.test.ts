import { expect, test } from 'vitest';
import { deactivate, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import { uploadPhoto } from '../../../test/builders/media';
import { addTeamMember } from '../../../test/builders/teams';
import { createVenue, SAN_FRANCISCO } from '../../../test/builders/venues';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { DAY } from '../../core/clock';

const server = await startTestServer();
const organiser = await signUpOrganiser(server);

const edit = (account, { id }, body) => account.api.updateVenue({ params: { id }, body });

test('what people type is tidied, and a later edit touches nothing else', async () => {
  const venue = await createVenue(organiser, {
    name: '  The   Vault ',
    hours: { fri: [{ open: '10 pm', close: '24:00' }] },
    moodTags: ['dance', 'dance'],
    website: 'vault.example/door',
    phone: '+1 (415) 555-0134',
    dressCode: '  ',
    minimumAge: 21,
  });
  expect(venue).toMatchObject({
    name: 'The Vault',
    hours: { fri: [{ open: '22:00', close: '00:00' }] },
    moodTags: ['dance'],
    website: 'https://vault.example/door',
    dressCode: null,
  });
  expect(await edit(organiser, venue, {})).toEqual(venue);
  expect(await edit(organiser, venue, { minimumAge: null })).toEqual({
    ...venue,
    minimumAge: null,
  });
});

test('a position is kept to the centimetre', async () => {
  const venue = await createVenue(organiser, { lat: 5e-324, lng: 1.123456789 });
  expect(venue).toMatchObject({ lat: 0, lng: 1.1234568 });
});

const closedOn = (date) => ({ date, intervals: [] });

test.each([
  [{ name: ' ' }, 'name'],
  [{ lat: 91 }, 'lat'],
  [{ hours: { fri: [{ open: '25:00', close: '02:00' }] } }, 'hours.fri.0.open'],
  [{ hours: { friday: [] } }, 'hours'],
  [{ hourExceptions: [closedOn('2027-03-05'), closedOn('2027-03-05')] }, 'hourExceptions.1.date'],
  [{ timeZone: 'Mars/Olympus' }, 'timeZone'],
  [{ website: 'javascript:alert(1)' }, 'website'],
  [{ phone: 'call us' }, 'phone'],
])('%j is refused at %s', async (fields, path) => {
  const { details } = await refusalOf(createVenue(organiser, fields));
  expect(Object.keys(details.fields).join()).toContain(path);
});

test('the time zone follows the pin, and one that was chosen survives a nudge', async () => {
  const venue = await createVenue(organiser);
  expect(venue.timeZone).toBe('America/Los_Angeles');
  await edit(organiser, venue, { timeZone: 'america/denver' });
  expect((await edit(organiser, venue, { lat: 37.78 })).timeZone).toBe('America/Denver');
  expect((await edit(organiser, venue, { lat: 50.45, lng: 30.52 })).timeZone).toBe('Europe/Kyiv');
});

test('edits reach the search at once', async () => {
  const venue = await createVenue(organiser, { name: 'Before' });
  const isFound = async () => {
    const query = { ...SAN_FRANCISCO, q: 'after', openNow: true };
    return (await organiser.api.listVenues({ query })).items.length === 1;
  };
  for (const [changes, found] of [
    [{ name: 'After' }, true],
    [{ hourExceptions: [closedOn('2027-03-05')] }, false],
    [{ hourExceptions: [] }, true],
    [{ temporarilyClosed: true }, false],
  ]) {
    await edit(organiser, venue, changes);
    expect(await isFound()).toBe(found);
  }
});

test("a manager keeps a colleague's photos, adds only their own, and a dropped one is deleted", async () => {
  const [first, second, unused] = await Promise.all([1, 2, 3].map(() => uploadPhoto(organiser)));
  const venue = await createVenue(organiser, { photoIds: [first.id, second.id] });
  const manager = await addTeamMember(organiser, venue.id, await signUp(server));
  const own = await uploadPhoto(manager);

  expect((await refusalOf(edit(manager, venue, { photoIds: [unused.id] }))).status).toBe(422);
  expect(await edit(manager, venue, { photoIds: [own.id, second.id] })).toMatchObject({
    cover: own,
    photoUrls: [own.url, second.url],
  });
  expect((await refusalOf(organiser.api.getMedia({ params: { id: first.id } }))).status).toBe(404);
});

test("at its owner's erasure a venue passes to a manager, or else is unlisted", async () => {
  const owner = await signUpOrganiser(server);
  const here = { lat: 45, lng: 5 };
  const photo = await uploadPhoto(owner);
  const shared = await createVenue(owner, { ...here, photoIds: [photo.id] });
  const orphan = await createVenue(owner, here);
  const manager = await addTeamMember(owner, shared.id, await signUp(server));
  await manager.api.followVenue({ params: { id: orphan.id } });
  const listed = async () => (await manager.api.listVenues({ query: here })).items;

  await deactivate(owner);
  expect(await listed()).toHaveLength(2);
  await server.advanceClock(30 * DAY);
  expect(await listed()).toMatchObject([{ id: shared.id, ownerId: manager.id, cover: photo }]);
  expect((await manager.api.listFollowedVenues()).items).toEqual([]);
  expect((await refusalOf(manager.api.getVenue({ params: { id: orphan.id } }))).status).toBe(404);
});
