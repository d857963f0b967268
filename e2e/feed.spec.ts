import { signUp, signUpOrganiser } from '../server/test/builders/accounts';
import {
  addComment,
  asVenue,
  createPost,
  deletePost,
  feedOf,
  freshPlace,
  like,
  seePost,
} from '../server/test/builders/feed';
import { makePhoto, uploadVideo } from '../server/test/builders/media';
import { createVenue } from '../server/test/builders/venues';
import { expect, expectAccessible, test } from './support';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const text = (page, words) => page.getByText(words).filter({ visible: true });
const card = (page, words) => page.getByRole('article').filter({ hasText: words });
const topOf = async (locator) => (await locator.boundingBox())?.y;

async function aTown(world) {
  const place = freshPlace();
  const [ann, ben] = [await signUp(world, { name: 'Ann' }), await signUp(world, { name: 'Ben' })];
  const owner = await signUpOrganiser(world);
  const venue = await createVenue(owner, { ...place, name: 'The Lantern' });
  return { place, ann, ben, owner, venue };
}

test('Acceptance check 3: a followed venue is in Favourites and its posts rank first', async ({
  world,
}) => {
  const { place, ann, ben, owner, venue } = await aTown(world);
  await createPost(owner, { ...asVenue(venue), text: 'Doors at nine' });
  await createPost(ben, { ...place, text: 'Newer and nearby' });
  const page = await world.open(ann, '', { place });
  const venueIsFirst = async () =>
    (await topOf(card(page, 'Doors at nine'))) < (await topOf(card(page, 'Newer and nearby')));
  await expect(card(page, 'Newer and nearby')).toBeVisible();
  await expect.poll(venueIsFirst).toBe(false);

  await page.getByRole('button', { name: /^Follow\b/ }).click();
  await expect.poll(venueIsFirst).toBe(true);
  await expect(page.getByRole('heading', { name: 'Nearby', exact: true })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Favourites' }).click();
  await expect(page.getByRole('button', { name: /The Lantern/ }).first()).toBeVisible();
});

test('new posts wait behind the pill, also after a break, and what ends or is deleted leaves', async ({
  world,
}) => {
  const { place, ann, ben, owner, venue } = await aTown(world);
  await ann.api.followVenue({ params: { id: venue.id } });
  const promoEndsAt = new Date(world.now().getTime() + 3_600_000).toISOString();
  const special = await createPost(owner, {
    ...asVenue(venue),
    text: 'Two for one',
    isPromotion: true,
    promoEndsAt,
  });
  await createPost(owner, { ...asVenue(venue), text: 'Doors at nine' });
  const page = await world.open(ann, '', { place });
  await expect(card(page, 'Two for one')).toContainText('1h left');
  const before = await topOf(card(page, 'Doors at nine'));

  const posts = [];
  for (const words of ['One', 'Two', 'Three'])
    posts.push(await createPost(ben, { ...place, text: `Live ${words}` }));
  await expect(button(page, '3 new posts')).toBeVisible();
  expect(await topOf(card(page, 'Doors at nine'))).toBe(before);
  await button(page, '3 new posts').click();
  await expect(card(page, 'Live Three')).toBeInViewport();
  await deletePost(ben, posts[2]);
  await expect(card(page, 'Live Three')).toBeHidden();

  await page.context().setOffline(true);
  await expect(text(page, 'Offline')).toBeVisible();
  await createPost(ben, place);
  await createPost(ben, place);
  await deletePost(ben, posts[1]);
  await page.context().setOffline(false);
  await expect(button(page, '2 new posts')).toBeVisible();
  await expect(card(page, 'Live Two')).toBeHidden();

  await expect(card(page, 'Two for one')).toBeVisible();
  await world.advanceClock(3_600_000);
  await expect(card(page, 'Two for one')).toBeHidden();
  await page.goto(`post/${special.id}`);
  await expect(text(page, 'This Special has ended')).toBeVisible();
});

test('a like agrees everywhere, comments thread, and a shared link opens the post', async ({
  world,
}) => {
  const { place, ann, ben, owner, venue } = await aTown(world);
  const post = await createPost(owner, { ...asVenue(venue), text: 'Doors at nine' });
  await like(ben, post);
  const page = await world.open(ann, '', {
    place,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(page.getByRole('heading', { name: 'Nearby', exact: true })).toBeVisible();

  await page.route('**/like', (route) => route.abort(), { times: 1 });
  await button(page, 'Like, 1 like').click();
  await expect(text(page, /Couldn’t reach Nightlife/)).toBeVisible();
  await expect(button(page, 'Like, 1 like')).toBeVisible();
  await text(page, 'Doors at nine').dblclick();
  await button(page, 'Comment, 0 comments').click();
  await expect(page.getByRole('heading', { name: 'Comments' })).toBeVisible();
  await button(page, 'Like, 2 likes').click({ clickCount: 10 });
  await expect(button(page, 'Like, 2 likes')).toBeVisible();
  await expect.poll(async () => (await seePost(ben, post)).likeCount).toBe(2);

  const box = page.getByRole('textbox', { name: 'Add a comment' });
  await box.fill('Is there a queue?');
  // The comment arrives, but its reply is lost.
  await page.route('**/comments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Send').click();
  await expect(
    page
      .getByRole('alert')
      .filter({ hasText: /Couldn’t reach/ })
      .first(),
  ).toBeVisible();
  await expect(box).toHaveValue('Is there a queue?');
  await button(page, 'Send').click();
  await expect(button(page, 'Reply to Ann')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Share post').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(post.shareUrl);
  await button(page, 'Back').click();
  await expect(button(page, 'Like, 2 likes')).toBeVisible();
  await expect(button(page, 'Comment, 1 comment')).toBeVisible();

  const host = await world.open(owner, post.shareUrl, { place });
  await host.locator(`a[href*="/app/post/${post.id}"]`).first().click();
  await button(host, 'Reply to Ann').click();
  await host.getByRole('textbox', { name: 'Add a comment' }).fill('None yet');
  await button(host, 'Send').click();
  await expect(button(host, 'Reply to The Lantern')).toBeVisible();
  await button(host, 'Options for the comment by Ann').click();
  await button(host, 'Delete comment').click();
  await button(host, 'Delete').click();
  await expect(text(host, /No comments yet/)).toBeVisible();
});

test('a draft survives a failed upload, a restart and a lost reply, and posts once', async ({
  world,
}) => {
  const { place, ann, ben } = await aTown(world);
  const page = await world.open(ann, '', { place });
  await button(page, 'New post').click();
  const words = page.getByRole('textbox', { name: 'Your post' });
  await words.fill('Front row');
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add photos or a video').click();
  await (
    await choosing
  ).setFiles({ name: 'stage.jpg', mimeType: 'image/jpeg', buffer: await makePhoto() });
  await page.getByRole('textbox', { name: 'Description of file 1' }).fill('The stage');
  await button(page, 'Retry upload').click();
  await expect
    .poll(() => page.evaluate(() => localStorage['nightlife.store.drafts']))
    .toContain('thumbUrl');
  await expectAccessible(page);

  await page.route('**/posts', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Post').click();
  await expect(text(page, /Couldn’t reach Nightlife/)).toBeVisible();
  await page.reload();
  await expect(words).toHaveValue('Front row');
  await words.fill('Front row!');
  await button(page, 'Post').click();
  await expect(card(page, 'Front row!')).toBeInViewport();
  expect(await feedOf(ben, place)).toMatchObject([
    { text: 'Front row!', media: [{ altText: 'The stage' }] },
  ]);

  await button(page, 'The stage').click();
  await button(page.getByRole('dialog'), 'Close').click();
  await button(page, 'Post options').click();
  await button(page, 'Edit post').click();
  await words.fill('Second row');
  await button(page, 'Save').click();
  await expect(card(page, 'Second row')).toContainText('edited');
  await button(page, 'Post options').click();
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'It’s quiet around here')).toBeVisible();
});

test('a block hides two people from each other, and the feed reads offline after a cold start', async ({
  world,
}) => {
  const { place, ann, ben, owner, venue } = await aTown(world);
  await addComment(ben, await createPost(owner, { ...asVenue(venue), text: 'مرحبا بكم الليلة' }));
  await createPost(ann, { ...place, text: 'From Ann' });
  await createPost(ben, { ...place, text: 'From Ben' });
  const page = await world.open(ann, '', { place, serviceWorkers: 'allow' });
  await expect(text(page, 'مرحبا بكم الليلة')).toHaveCSS('text-align', 'right');
  await card(page, 'From Ben').getByRole('button', { name: /^Ben/ }).click();
  await button(page, 'Options').click();
  await button(page, 'Block Ben').click();
  await button(page, 'Block').click();
  await expect(card(page, 'From Ann')).toBeVisible();
  await expect(card(page, 'From Ben')).toBeHidden();
  expect((await feedOf(ben, place)).map((post) => post.text)).not.toContain('From Ann');

  await page.evaluate(() => navigator.serviceWorker.ready);
  await expect
    .poll(() => page.evaluate(() => localStorage['nightlife.cache']))
    .toMatch(/^(?!.*From Ben).*From Ann/);
  await page.context().setOffline(true);
  await page.reload();
  await expect(text(page, /^Offline$/)).toBeVisible();
  await expect(button(card(page, 'From Ann'), 'Like, 0 likes')).toBeDisabled();
  await expect(button(card(page, 'From Ann'), 'Comment, 0 comments')).toBeDisabled();
  await expect(card(page, 'From Ben')).toBeHidden();
});

test('an organiser posts a Special with photos in their chosen order, and bars a commenter', async ({
  world,
}) => {
  const { place, ann, ben, owner } = await aTown(world);
  const page = await world.open(owner, 'compose', { place });
  await button(page, 'The Lantern').click();
  await page.getByRole('switch', { name: /Special/ }).click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add photos or a video').click();
  const photo = async (width) => ({
    name: `${width}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await makePhoto({ width }),
  });
  await (await choosing).setFiles([await photo(60), await photo(70), await photo(80)]);
  await button(page, 'Move file 3 earlier').click();
  await button(page, 'Remove file 1').click();
  await button(page, 'Post').click();
  await expect(card(page, 'Special')).toContainText('left');
  const [post] = await feedOf(ann, place);
  expect(post).toMatchObject({
    authorType: 'venue',
    isPromotion: true,
    media: [{ width: 80 }, { width: 70 }],
  });

  await addComment(ben, post);
  await button(page, 'Comment, 0 comments').click();
  await button(page, 'Options for the comment by Ben').click();
  await button(page, 'Bar from commenting').click();
  await button(page, 'Bar').click();
  await expect(text(page, 'Ben can no longer comment')).toBeVisible();
  await page.goto(`barred/${post.authorId}`);
  await button(page, 'Allow Ben to comment').click();
  await expect(text(page, 'Nobody is barred')).toBeVisible();
});

test('a launch asks for the feed once, plays one muted video, and offers Nearby once caught up', async ({
  world,
}) => {
  const { place, ann, ben, owner, venue } = await aTown(world);
  await ann.api.followVenue({ params: { id: venue.id } });
  await createPost(owner, { ...asVenue(venue), text: 'Last week' });
  await world.advanceClock(8 * 24 * 3_600_000);
  const clip = await uploadVideo(owner, { width: 160, height: 90 });
  for (const words of ['Clip one', 'Clip two'])
    await createPost(owner, { ...asVenue(venue), text: words, mediaIds: [clip.id] });
  await createPost(ben, { ...place, text: 'Round the corner' });
  const page = await world.open(ann, '', { place });
  await expect(card(page, 'Clip two').locator('video')).toHaveJSProperty('muted', true);
  await expect(page.locator('video')).toHaveCount(1);

  await expect
    .poll(() => page.evaluate(() => localStorage['nightlife.cache']))
    .toContain('Clip two');
  const held = [];
  await page.route(/\/feed\?/, (route) => held.push(route));
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await expect(card(page, 'Clip two')).toBeVisible();
  await expect.poll(() => held.length).toBe(1);
  await Promise.all([page.waitForRequest(/feed\/stream/), held[0].continue()]);
  await expect(page.locator('video')).toHaveCount(0);
  expect(held).toHaveLength(1);

  await page.unroute(/\/feed\?/);
  await page.getByRole('article').first().hover();
  await page.mouse.wheel(0, 500);
  await button(page, 'See Nearby').click();
  await expect(page.getByRole('article').filter({ hasText: 'Round the corner' })).toBeInViewport();
});
