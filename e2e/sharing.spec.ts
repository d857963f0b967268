import { nextMobile, signUp } from '../server/test/builders/accounts';
import { createPost } from '../server/test/builders/feed';
import { uploadPhoto } from '../server/test/builders/media';
import { expect, expectAccessible, test } from './support';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

test('a shared link previews its post, and opens it in the app through sign-up', async ({
  world,
}) => {
  const author = await signUp(world, { name: 'Ana Ruiz' });
  const text = 'Rooftop is <b>open</b> & the sky is clear';
  const post = await createPost(author, { text, mediaIds: [(await uploadPhoto(author)).id] });

  const sharer = await world.open(author, `post/${post.id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await press(sharer, 'Share post');
  await expect(sharer.getByText('Link copied')).toBeVisible();
  const link = await sharer.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(post.shareUrl);

  const page = await world.open(null, link);
  await expect(page).toHaveTitle('Ana Ruiz on Nightlife');
  await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByRole('img')).toHaveJSProperty('naturalWidth', 64);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }

  await page.getByRole('link', { name: 'Continue in the browser' }).click();
  await press(page, 'Sign up');
  const answers = {
    Name: 'Noor Haddad',
    'E-mail': 'noor@example.com',
    'Mobile number': nextMobile(),
    Month: '3',
    Day: '6',
    Year: '1996',
  };
  for (const [name, value] of Object.entries(answers)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
  await press(page, 'Send code');
  await page.getByRole('textbox', { name: '6-digit code' }).fill('123456');

  const shownPost = page.getByText(text).filter({ visible: true }).first();
  await expect(shownPost).toBeVisible();
  await expect(page).toHaveURL(`post/${post.id}`);
  await page.reload();
  await expect(shownPost).toBeVisible();

  await author.api.deletePost({ params: { id: post.id } });
  await page.goto(post.shareUrl);
  await expect(page.getByRole('heading')).toHaveText('This post is no longer available');
});
