import { readFile } from 'node:fs/promises';
import { addVideo, hide, itemsOf } from '../server/test/builders/galleries';
import { makePhoto } from '../server/test/builders/media';
import { expect, expectAccessible, test } from './support';
import {
  button,
  galleryOf,
  openTile,
  pictureOf,
  SOON,
  thumbOf,
  touch,
  untilRecognised,
  viewerOf,
} from './support/gallery';

test('Acceptance check 9: a hidden photo is gone for this user only', async ({ world }) => {
  const { guest, manager, venue, event, items } = await galleryOf(world, 3);
  const [cover, second] = items;
  await guest.api.followVenue({ params: { id: venue.id } });
  const page = await world.open(guest, 'past-events');
  await expect(page.getByRole('heading', { name: 'March 2027' })).toBeVisible();
  await expect(thumbOf(button(page, 'Afterglow'), cover)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'See photos').click();

  const viewer = await openTile(page, 'Photo 1 of 3');
  await button(viewer, 'Hide').click();
  const question = page.getByRole('dialog', { name: 'Hide this for good?' });
  await expect(question).toContainText('can’t be undone. Everyone else still sees it.');
  await button(question, 'Hide').click();
  await expect(viewer.getByText('1 / 2')).toBeVisible();
  await expect(pictureOf(viewer, second.displayUrl)).toBeInViewport();
  await button(viewer, 'Close').click();
  await expect(viewer).toBeHidden();
  await button(page, 'Back').click();
  await expect(page.getByText('2 photos').filter({ visible: true })).toBeVisible();

  await button(page, 'See photos').click();
  await expect(button(page, 'Photo 2 of 2')).toBeVisible();
  await expect(thumbOf(page, cover)).toHaveCount(0);
  await expect(pictureOf(page, cover.displayUrl)).toHaveCount(0);
  await page.goto(`media/${cover.id}`);
  await expect(page.getByText('Not here any more')).toBeVisible();

  const other = await world.open(manager, `gallery/${event.id}`);
  await expect(thumbOf(button(other, 'Photo 1 of 3'), cover)).toBeVisible();
});

test('the grid jumps by hour, and the viewer pages and zooms', async ({ world }) => {
  const { guest, event, items } = await galleryOf(world, 41, { width: 800, height: 600 });
  const fetched = [];
  const page = await world.open(guest, `gallery/${event.id}`, {
    hasTouch: true,
    prepare: (opening) => opening.on('request', (request) => fetched.push(request.url())),
  });
  await button(page, 'Jump to 10 PM').click();
  await expect(page.getByRole('heading', { name: '10 PM' })).toBeInViewport();
  await expect(button(page, 'Jump to 10 PM')).toHaveAttribute('aria-pressed', 'true');
  await expect(thumbOf(button(page, 'Photo 21 of 41'), items[20])).toBeInViewport();
  await expectAccessible(page);
  expect(fetched.filter((url) => /\/files\/(?!.*thumb)/.test(url))).toEqual([items[0].displayUrl]);

  const viewer = await openTile(page, 'Photo 21 of 41');
  await expect(viewer).toContainText(/Thu, Mar 4 · 10:00\sPM/);
  await expect(viewer).toContainText('By Pia Lens');
  await expect(pictureOf(viewer, items[21].displayUrl)).toBeAttached();
  await expectAccessible(page);
  await page.keyboard.press('ArrowLeft');
  await expect(viewer.getByText('20 / 41')).toBeVisible();
  await expect(pictureOf(viewer, items[19].displayUrl)).toBeInViewport({ ratio: 0.99 });
  await touch(page, (way) => [[340 - 300 * way, 420]]);
  await expect(viewer.getByText('21 / 41')).toBeVisible();

  await untilRecognised(
    () => touch(page, (way) => [-1, 1].map((side) => [195 + side * (30 + 90 * way), 420])),
    () => expect(pictureOf(viewer, items[20].url)).toBeVisible(SOON),
  );
  expect((await pictureOf(viewer, items[20].url).boundingBox()).width).toBeGreaterThan(390);
  await page.keyboard.press('ArrowRight');
  await expect(viewer.getByText('22 / 41')).toBeVisible();
  await untilRecognised(
    () => page.mouse.dblclick(195, 420),
    () => expect(pictureOf(viewer, items[21].url)).toBeVisible(SOON),
  );
  await page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
});

test('the filter finds a video, which plays with sound, scrubs, and closes on a pull', async ({
  world,
}) => {
  const { guest, photographer, event } = await galleryOf(world, 1);
  await addVideo(photographer, event, { seconds: 100 });
  const page = await world.open(guest, `gallery/${event.id}`, { hasTouch: true });
  await page.getByRole('tab', { name: 'Videos' }).click();
  await expect(button(page, 'Video 1 of 1')).toContainText('1:40');
  const viewer = await openTile(page, 'Video 1 of 1');
  await button(viewer, 'Pause').click();
  await expect(viewer.locator('video')).toHaveJSProperty('muted', false);
  await viewer.getByRole('slider', { name: 'Position' }).fill('75');
  await expect(viewer.locator('video')).toHaveJSProperty('currentTime', 75);
  await untilRecognised(
    () => touch(page, (way) => [[195, 330 + 300 * way]]),
    () => expect(viewer).toBeHidden(SOON),
  );
  await expect(page.locator('video')).toHaveCount(0);
});

test('sharing, saving and hiding, one at a time and many together', async ({ world }) => {
  const { guest, event, items } = await galleryOf(world, 6);
  const page = await world.open(guest, `media/${items[0].id}`, {
    prepare: (opening) =>
      opening.addInitScript(() => {
        window.shared = [];
        navigator.canShare = () => true;
        navigator.share = async ({ url, files }) => void window.shared.push(url ?? files[0].name);
      }),
  });
  const viewer = viewerOf(page);
  const firstName = `Afterglow-2027-03-04-200000-${items[0].id.slice(0, 4)}.jpg`;
  for (const [choice, shared] of [
    ['Share the photo', firstName],
    ['Share a link to it', items[0].shareUrl],
    ['Share a link to the gallery', `${world.url}/s/gallery/${event.id}`],
  ]) {
    await button(viewer, 'Share').click();
    await button(page, choice).click();
    await expect.poll(() => page.evaluate(() => window.shared.at(-1))).toBe(shared);
  }

  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await button(viewer, 'Save').click();
  await expect.poll(() => downloads.map((each) => each.suggestedFilename())).toEqual([firstName]);
  const original = Buffer.from(await (await fetch(items[0].url)).arrayBuffer());
  expect(await readFile(await downloads[0].path())).toEqual(original);
  await button(viewer, 'Close').click();

  const box = (position) => page.getByRole('checkbox', { name: `Photo ${position} of 6` });
  await button(page, 'Photo 2 of 6').hover();
  await page.mouse.down();
  await expect(box(2)).toBeChecked();
  await page.mouse.up();
  await box(3).click();
  await page.route(items[2].url, (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  const account = page.getByRole('dialog', { name: '1 of 2 wasn’t saved' });
  await expect(thumbOf(account, items[2])).toBeVisible();
  await button(account, 'Try again').click();
  await expect.poll(() => downloads.length).toBe(3);

  await expect(button(page, 'Photo 1 of 6')).toBeVisible();
  await button(page, 'Select').click();
  await button(page, 'Select all from 8 PM').click();
  await expect(page.getByText('6 selected')).toBeVisible();
  await expectAccessible(page);
  await page.route(`**/gallery/${items[1].id}/hidden`, async (route) => {
    await expect(page.getByText('Hiding 2 of 6')).toBeVisible();
    await button(page, 'Cancel').click();
    await route.continue();
  });
  await button(page, 'Hide').click();
  await button(page.getByRole('dialog', { name: 'Hide these 6 for good?' }), 'Hide').click();
  await expect(page.getByText('4 selected')).toBeVisible();
  expect((await itemsOf(guest, event)).map(({ id }) => id)).toEqual(
    items.slice(2).map(({ id }) => id),
  );
});

test('offline, what was seen still shows, less what was hidden on another device', async ({
  world,
}) => {
  const { guest, event, items } = await galleryOf(world, 3);
  const page = await world.open(guest, `gallery/${event.id}`, { serviceWorkers: 'allow' });
  await expect(button(page, 'Photo 3 of 3')).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  const stored = () => page.evaluate(() => localStorage.getItem('nightlife.cache') ?? '');
  await expect.poll(stored).toContain(items[1].id);

  await hide(guest, items[1]);
  await page.reload();
  const lastThumb = thumbOf(button(page, 'Photo 2 of 2'), items[2]);
  const drawn = () => lastThumb.evaluate((image) => image.naturalWidth);
  await expect.poll(drawn).toBeGreaterThan(0);
  await expect.poll(stored).not.toContain(items[1].id);

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText('Offline', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect.poll(drawn).toBeGreaterThan(0);
  await expect(thumbOf(page, items[1])).toHaveCount(0);
  await expect(await openTile(page, 'Photo 2 of 2')).toContainText('2 / 2');
});

test('a guest asks for a removal and reports, and the manager removes', async ({ world }) => {
  const { guest, manager, event, items } = await galleryOf(world, 3);
  const page = await world.open(guest, `gallery/${event.id}`);
  const viewer = await openTile(page, 'Photo 2 of 3');
  await button(viewer, 'More').click();
  await button(page, 'I’m in this, please remove it').click();
  await page.getByLabel('Anything they should know').fill('Second from the left');
  await page.keyboard.press('ArrowLeft');
  await button(page, 'Send request').click();
  await expect(page.getByRole('dialog', { name: 'Ask for its removal' })).toBeHidden();
  await expect(viewer.getByText('2 / 3')).toBeVisible();

  await button(viewer, 'Next').click();
  await button(viewer, 'More').click();
  await button(page, 'Report').click();
  await page.getByRole('radio').first().click();
  await button(page, 'Send report').click();
  await expect(viewer.getByText('2 / 2')).toBeVisible();
  await expect(pictureOf(viewer, items[1].displayUrl)).toBeInViewport({ ratio: 0.99 });

  const desk = await world.open(manager, `gallery/${event.id}`);
  await button(desk, '1 removal request').click();
  await expect(desk.getByText('Second from the left')).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Remove').click();
  await button(desk.getByRole('dialog', { name: 'Remove it for everyone?' }), 'Remove').click();
  await expect(desk.getByText('No requests')).toBeVisible();
  expect((await fetch(items[1].url)).status).toBe(404);
  await button(desk, 'Back').click();
  await expect(thumbOf(button(desk, 'Photo 2 of 2'), items[2])).toBeVisible();
});

test('a photographer delivers through dropped requests and a lost reply', async ({ world }) => {
  const { photographer, guest, event } = await galleryOf(world, 0);
  const page = await world.open(photographer, `gallery/${event.id}`);
  const file = (name, buffer) => ({ name, buffer, mimeType: 'image/jpeg' });
  const shots = await Promise.all(
    [1, 2, 3, 4, 5].map(async (n) => file(`IMG_${n}.jpg`, await makePhoto())),
  );

  // The network stays bad until the button is pressed, whenever the queue tries by itself.
  await button(page, 'Add photos and videos').click();
  await page.evaluate(() =>
    addEventListener(
      'click',
      ({ target }) => (window.mended ||= /Retry all$/.test(target.textContent)),
      true,
    ),
  );
  const failAfter = (successes, fail) => async (route) => {
    const passes = route.request().method() !== 'POST' || successes-- > 0;
    return passes || (await page.evaluate(() => window.mended)) ? route.continue() : fail(route);
  };
  await page.route(
    '**/media',
    failAfter(5, (route) => route.abort()),
  );
  await page.route(
    '**/events/*/gallery',
    failAfter(2, (route) => route.fetch().then(() => route.abort())),
  );

  await page.getByLabel('Credit').fill('Lens & Co');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose photos and videos').click();
  await (
    await chooser
  ).setFiles([
    file('notes.jpg', Buffer.from('not a photo')),
    ...shots,
    file('copy.jpg', shots[0].buffer),
  ]);
  await expect(page.getByRole('heading', { name: 'Some files didn’t make it' })).toBeVisible();
  await expectAccessible(page);
  await page.getByText('Retry all').click();

  await button(page, 'Back').click();
  await expect(page.getByText('5 added · 1 already there · 1 failed').first()).toBeVisible();
  await expect(button(page, 'Photo 5 of 5')).toBeVisible();
  await button(page, 'See the uploads').click();
  await expect(page.getByText('notes.jpg')).toBeVisible();
  await expect(page.getByText(/JPEG/)).toBeVisible();
  expect((await itemsOf(guest, event)).map(({ credit }) => credit)).toEqual(
    Array(5).fill('Lens & Co'),
  );
});
