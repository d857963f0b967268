import { signUp, signUpOrganiser } from '../server/test/builders/accounts';
import { asVenue, createPost, freshPlace } from '../server/test/builders/feed';
import { uploadPhoto } from '../server/test/builders/media';
import { createVenue } from '../server/test/builders/venues';
import { expect, test } from './support';

async function venueWithPosts(world, count) {
  const place = freshPlace();
  const organiser = await signUpOrganiser(world);
  const venue = await createVenue(organiser, place);
  const post = (body) => createPost(organiser, { ...asVenue(venue), ...body });
  for (let number = 1; number < count; number++) await post({ text: `Post ${number}` });
  await post({ text: 'Doors at nine', mediaIds: [(await uploadPhoto(organiser)).id] });
  return { place, venue };
}

const countFeedRequests = (counter) => (page) =>
  page.on(
    'request',
    (request) => (counter.count += Number(new URL(request.url()).pathname === '/feed')),
  );

test('a list under another screen stays where it was and asks for nothing more', async ({
  world,
}) => {
  const { place, venue } = await venueWithPosts(world, 45);
  const feedRequests = { count: 0 };
  const page = await world.open(await signUp(world), '', {
    place,
    prepare: countFeedRequests(feedRequests),
  });
  const cards = page.getByRole('article');
  await expect(page.getByText('Doors at nine')).toBeVisible();

  // Opened by a link, so News is covered from its first moment.
  feedRequests.count = 0;
  await page.goto(`venue/${venue.id}`);
  await expect(page.getByRole('heading', { name: venue.name })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(cards.first()).toBeVisible();

  const card = cards.filter({ hasText: 'Post 43' });
  await card.scrollIntoViewIfNeeded();
  const { y } = await card.boundingBox();
  await page.getByRole('button', { name: 'New post' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect.poll(async () => (await card.boundingBox())?.y).toBe(y);
  expect(await cards.count()).toBeLessThan(20);
  expect(feedRequests.count).toBe(1);
});

test('offline the app starts cold with what was seen, and signing out removes it', async ({
  world,
}) => {
  const { place } = await venueWithPosts(world, 1);
  const page = await world.open(await signUp(world), '', { place, serviceWorkers: 'allow' });
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  const pictures = () =>
    page.evaluate(async () => (await (await caches.open('pictures')).keys()).length);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.reload();
  await expect.poll(stored).toContain('Doors at nine');
  await expect.poll(pictures).toBeGreaterThan(0);

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByRole('status')).toHaveText(/Offline/);
  await expect(page.getByText('Doors at nine')).toBeVisible();
  const photo = page.getByRole('article').locator('img[src*="/files/"]');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);

  // This screen has never been opened, so its code can only come from the service worker.
  await page.goto('profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page).toHaveURL(`${world.url}/app/`);
  await expect.poll(stored).not.toMatch(/Doors at nine|nightlife\.token|"lat/);
  expect(await pictures()).toBe(0);
});
