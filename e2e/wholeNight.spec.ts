import { nextMobile, signUp } from '../server/test/builders/accounts';
import { makePhoto } from '../server/test/builders/media';
import { SAN_FRANCISCO } from '../server/test/builders/venues';
import { expect, test } from './support';
import { fakeCamera, flood, GREEN, holdUpToCamera } from './support/camera';

test.use(fakeCamera);

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const press = (scope, name) => button(scope, name).click();
const type = (page, name, value) => page.getByRole('textbox', { name, exact: true }).fill(value);
const shows = (page, words) =>
  expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible();

async function openVenue(page) {
  await press(page, 'Profile');
  await press(page, 'Organiser tools');
  await press(page, 'Add a venue');
  await type(page, 'Name', 'Halo');
  await type(page, 'Address', '1 Example Street');
  await press(page, 'Place the pin');
  const { lat, lng } = SAN_FRANCISCO;
  await page.getByLabel('City, postcode or coordinates').fill(`${lat}, ${lng}`);
  await press(page, /^37\.77/);
  await press(page, 'Confirm pin');
  await press(page, 'Create venue');
  await expect(page).toHaveURL(/\/venue\/[\da-f-]{36}$/);
}

async function publishEvent(page) {
  await press(page, 'Back');
  await press(page, /Halo/);
  await press(page, 'New event');
  await type(page, 'Title', 'Opening Night');
  await page.getByLabel('Starts').fill('2027-03-05T22:00');
  await page.getByLabel('Ends').fill('2027-03-06T04:00');
  await press(page, 'Add a ticket type');
  await type(page, 'Ticket name', 'Door');
  await type(page, 'Price', '12,50');
  await type(page, 'Capacity', '80');
  await press(page, 'Publish');
  await shows(page, '0 of 80 sold');
}

async function uploadPhotos(page, count) {
  const files = [];
  while (files.length < count) {
    files.push({ name: `${files.length}.jpg`, mimeType: 'image/jpeg', buffer: await makePhoto() });
  }
  await press(page, 'Upload photos and videos');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose photos and videos');
  await (await chooser).setFiles(files);
  await shows(page, new RegExp(`^${count} added`));
}

test('a whole night on an empty server', async ({ world }) => {
  const [organiser, socialite] = [await signUp(world), await signUp(world)];
  const scannerMobile = nextMobile();
  await world.connect().grantOrganiser({ body: { mobile: organiser.mobile } });
  const office = await world.open(organiser, 'venues');
  const phone = await world.open(socialite);

  await test.step('the organiser makes a venue and a ticketed event, and adds a scanner', async () => {
    await openVenue(office);
    await publishEvent(office);
    await press(office, 'Add a scanner');
    await type(office, 'Mobile number', scannerMobile);
    await press(office, 'Add');
    await shows(office, `••• ${scannerMobile.slice(-4)}`);
  });

  await test.step('the socialite finds it and buys', async () => {
    await phone.getByRole('tab', { name: 'Events' }).click();
    await press(phone, 'Tonight');
    await press(phone, 'View event');
    await press(phone, 'Buy tickets · $12.50');
    await press(phone, 'Pay $13.13');
    await press(phone, 'Show ticket');
    await holdUpToCamera(phone);
  });

  await test.step('the scanner signs up and scans them in', async () => {
    await world.setClock('2027-03-05T22:30:00-08:00');
    const scanner = await signUp(world, { mobile: scannerMobile });
    const door = await world.open(scanner, 'events', { permissions: ['camera'] });
    await press(door, 'Scan tickets');
    await press(door, /^Opening Night/);
    await expect(flood(door, 'Admitted')).toHaveCSS('background-color', GREEN);
    await door.close();
    await shows(phone, /^Used$/);
  });

  await test.step('the event ends and photos go up', async () => {
    await world.setClock('2027-03-06T13:00:00-08:00');
    await shows(office, /^Ended$/);
    await uploadPhotos(office, 3);
  });

  await test.step('the socialite hides one photo and rates the venue', async () => {
    await press(phone, 'Photos and videos');
    await press(phone, 'Photo 1 of 3');
    const viewer = phone.getByRole('dialog', { name: 'Viewer' });
    await press(viewer, 'Hide');
    await press(phone.getByRole('dialog', { name: 'Hide this for good?' }), 'Hide');
    await expect(viewer.getByText('1 / 2')).toBeVisible();
    await press(viewer, 'Close');
    await expect(button(phone, 'Photo 2 of 2')).toBeVisible();

    await press(phone, 'Back');
    await press(phone, 'View event');
    await press(phone, /Halo/);
    await phone.getByRole('radio', { name: '5 stars' }).click();
  });

  const [event] = (await organiser.api.listManagedEvents()).items;
  const venue = () => organiser.api.getVenue({ params: { id: event.venueId } });
  await expect.poll(venue).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  expect(await organiser.api.getSales({ params: { id: event.id } })).toMatchObject({
    soldCount: 1,
    admittedCount: 1,
    takingsMinor: 1250,
  });
  expect(
    (await organiser.api.listVenuePastEvents({ params: { id: event.venueId } })).items,
  ).toMatchObject([{ mediaCount: 3 }]);
  expect((await socialite.api.listPastEvents()).items).toMatchObject([{ mediaCount: 2 }]);
});
