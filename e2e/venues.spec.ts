import { signUp, signUpOrganiser } from '../server/test/builders/accounts';
import { makePhoto } from '../server/test/builders/media';
import { createVenue, everyDay, SAN_FRANCISCO } from '../server/test/builders/venues';
import { expect, expectAccessible, test } from './support';

const HOUR = 3_600_000;

// The tests share a server, so each has a town to itself.
const OAKLAND = { lat: 37.804, lng: -122.271 };
const SAN_DIEGO = { lat: 32.716, lng: -117.161 };
const SEATTLE = { lat: 47.606, lng: -122.332 };

const kmFrom = ({ lat, lng }, north, east = 0) => ({
  lat: lat + north / 111.2,
  lng: lng + east / (111.2 * Math.cos((lat * Math.PI) / 180)),
});

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const text = (page, words) => page.getByText(words).filter({ visible: true });
const openTab = (page, name) => page.getByRole('tab', { name }).last().click();

test('refused location, a typed city, filters that are remembered, and a way out of an empty list', async ({
  world,
}) => {
  const organiser = await signUpOrganiser(world);
  const make = (name, km, more) =>
    createVenue(organiser, { name, ...kmFrom(SAN_FRANCISCO, km), ...more });
  await make('Substation', 1.6, {});
  await make('Café Sol', 3, {
    moodTags: ['chill'],
    hours: { sat: [{ open: '22:00', close: '04:00' }] },
  });
  await make('Far Roof', 18, { moodTags: ['rooftop'] });
  const page = await world.open(await signUp(world), '', { place: null });

  await openTab(page, 'Venues');
  await expect(text(page, /isn’t allowed to use your location/).last()).toBeVisible();
  await button(page, 'Enter a city or postcode').click();
  await page.getByRole('textbox', { name: 'City or postcode' }).fill('san  FRANCISCO');
  await button(page, /^San Francisco California, United States$/).click();

  await expect(text(page, 'Open until 2:00 AM')).toBeVisible();
  await expect(text(page, 'Not rated yet · 1 mi')).toBeVisible();
  await expect(text(page, 'Opens Sat 10:00 PM')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('textbox', { name: 'Search venues' }).fill('cafe');
  await expect(button(page, 'Substation')).toBeHidden();
  await button(page, 'Open now').click();
  await button(page, 'Include closed venues').click();
  await expect(button(page, 'Café Sol')).toBeVisible();

  await button(page, 'Clear').click();
  await button(page, 'Rooftop').click();
  await button(page, 'Look within 12 mi').click();
  await expect(button(page, 'Far Roof')).toBeVisible();

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toMatch(/radiusKm\\":20/);
  await page.reload();
  await expect(button(page, /^San Francisco: change/)).toBeVisible();
  await expect(button(page, 'Rooftop')).toHaveAttribute('aria-pressed', 'true');
  await expect(button(page, 'Far Roof')).toBeVisible();
});

test('the map clusters, shows the chosen pin, and searches where it was dragged', async ({
  world,
}) => {
  const organiser = await signUpOrganiser(world);
  const make = (name, north, east) =>
    createVenue(organiser, { name, ...kmFrom(SEATTLE, north, east) });
  await make('North Star', 6, 0);
  await make('Twin One', 0, 4);
  await make('Twin Two', 0.1, 4);
  await make('Out West', 0, -12);
  const page = await world.open(await signUp(world), 'venues', { place: SEATTLE });
  await button(page, 'Show map').click();

  const north = await button(page, 'North Star, open now').boundingBox();
  const east = await button(page, '2 venues').boundingBox();
  const you = await page.getByRole('img', { name: 'You are here' }).boundingBox();
  const middle = ({ x, y, width, height }) => ({ x: x + width / 2, y: y + height / 2 });
  expect(middle(north).x).toBeCloseTo(middle(you).x, -1);
  expect((middle(you).y - middle(north).y) / (middle(east).x - middle(you).x)).toBeCloseTo(
    6 / 4,
    1,
  );

  await page.mouse.move(40, middle(you).y);
  await page.mouse.down();
  await page.mouse.move(300, middle(you).y, { steps: 4 });
  await page.mouse.up();
  await button(page, 'Search this area').click();
  await button(page, 'Out West, open now').click();
  await expect(text(page, 'Open until 2:00 AM')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'My position').click();
  await button(page, '2 venues').click();
  await button(page, 'Twin Two, open now').click();
  await button(page, /^Twin Two Open until/).click();
  await expect(page.getByRole('heading', { name: 'Twin Two' })).toBeVisible();
});

test('follow, attend across midnight, rate the day after, share, and come back offline', async ({
  world,
}) => {
  const organiser = await signUpOrganiser(world);
  const venue = await createVenue(organiser, {
    name: 'Low Tide',
    ...SAN_DIEGO,
    hours: everyDay('20:00', '04:00'),
  });
  const guest = await signUp(world);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await world.open(guest, 'venues', { place: SAN_DIEGO, permissions });
  const saved = async () => (await guest.api.getVenue({ params: { id: venue.id } })).viewer;

  await button(page, 'Follow Low Tide').click();
  await button(page, 'Low Tide').click();
  await expect(text(page, '1 follower')).toBeVisible();
  await expect(text(page, /Ratings come from people who were there/)).toBeVisible();
  await button(page, 'I’m going tonight').click();
  await expect(text(page, '1 going tonight')).toBeVisible();
  await expect.poll(saved).toMatchObject({ following: true, going: true });
  await expectAccessible(page);

  await button(page, 'Share').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(venue.shareUrl);
  expect(await (await page.request.get(venue.shareUrl)).text()).toContain('Low Tide');

  await world.advanceClock(5.5 * HOUR);
  await page.reload();
  await expect(button(page, 'You’re going tonight')).toBeVisible();

  await world.advanceClock(12 * HOUR);
  await page.goto('venues');
  await expect(text(page, 'How was Low Tide?')).toBeVisible();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await expect(text(page, 'How was Low Tide?')).toBeHidden();
  await expect(text(page, /★ 4\.0 \(1\)/)).toBeVisible();

  await openTab(page, 'Favourites');
  await button(page, /Low Tide.*Opens 8:00\sPM/).click();
  await page.getByRole('radio', { name: '2 stars' }).click();
  await expect.poll(saved).toMatchObject({ rating: 2 });
  await button(page, 'Remove my rating').click();
  await expect(text(page, 'Nobody has rated it yet.')).toBeVisible();
  await expect.poll(saved).toMatchObject({ rating: null });

  world.allowFault(/INTERNET_DISCONNECTED/);
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await world.advanceClock(7 * HOUR);
  await openTab(page, 'Venues');
  await button(page, 'Low Tide').click();
  await expect(text(page, 'Offline').last()).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Opening hours' })).toBeVisible();
  await expect(text(page, 'Open until 4:00 AM').last()).toBeVisible();
});

test('an organiser creates a venue with a confirmed pin, and edits its hours', async ({
  world,
}) => {
  const organiser = await signUpOrganiser(world);
  const page = await world.open(organiser, 'edit-venue', { place: OAKLAND });
  const field = (name) => page.getByLabel(name, { exact: true });

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add photo').click();
  await (
    await chooser
  ).setFiles({ name: 'bar.jpg', mimeType: 'image/jpeg', buffer: await makePhoto() });
  await expect(button(page, 'Photo 1')).toBeVisible();
  await field('Name').fill('The Vault');
  await field('Address').fill('12 Example Street, Oakland, CA');
  await button(page, 'Create venue').click();
  await expect(text(page, 'Place and confirm the pin.')).toBeVisible();

  await button(page, 'Place the pin').click();
  await button(page, /^Oakland California/).click();
  await field('City, postcode or coordinates').fill('37.8051, -122.2702');
  await button(page, '37.80510, -122.27020').click();
  await button(page, 'Confirm pin').click();

  await button(page, /^Friday/).click();
  await button(page, 'Add opening hours').click();
  await field('Opens').fill('19:00');
  await field('Closes').fill('04:00');
  await expect(text(page, /Closes the next day/)).toBeVisible();
  await button(page, 'Saturday').click();
  await button(page, 'Done').click();
  await field('Minimum age').fill('21');
  await expectAccessible(page);
  await button(page, 'Create venue').click();
  await expect(text(page, 'Open until 4:00 AM')).toBeVisible();

  await button(page, 'Edit venue').click();
  await button(page, 'Add a special date').click();
  await field('Date').fill('2027-03-05');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Opens Sat 7:00 PM')).toBeVisible();
  await button(page, 'I’m going tonight').click();
  await expect(text(page, 'The Vault is closed tonight')).toBeVisible();
  await button(page, 'Go anyway').click();
  await expect(text(page, '1 going tonight')).toBeVisible();

  const night = [{ open: '19:00', close: '04:00' }];
  const { items } = await organiser.api.listVenues({ query: { ...OAKLAND, radiusKm: 1 } });
  expect(items).toMatchObject([
    { lat: 37.8051, lng: -122.2702, hours: { fri: night, sat: night }, cover: { kind: 'photo' } },
  ]);
});
