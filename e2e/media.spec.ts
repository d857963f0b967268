import { signUp, signUpOrganiser } from '../server/test/builders/accounts';
import { addPhoto, createPastEvent, itemsOf } from '../server/test/builders/galleries';
import { makePhoto } from '../server/test/builders/media';
import { createVenue } from '../server/test/builders/venues';
import { expect, expectAccessible, test } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('a photo field explains a bad file, and retries a failed upload', async ({ world }) => {
  const sam = await signUp(world);
  const page = await world.open(sam, 'profile/edit');
  async function pick(name, buffer) {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: /^(Add|Change) photo/ }).click();
    await (await chooser).setFiles({ name, mimeType: '', buffer });
  }

  await pick('notes.jpg', Buffer.from('Guest list'));
  await expect(page.getByText('This kind of file can’t be used')).toBeVisible();
  await page.route('**/media', (route) => route.abort(), { times: 1 });
  await pick('IMG_1.HEIC', await makePhoto());
  await expect(page.getByText('Couldn’t reach Nightlife')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try again').click();
  await expect(button(page, 'Remove')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(async () => (await sam.api.getMe()).avatarUrl).toContain('/thumb.jpg');
});

test('a report keeps its words through a failure, then hides the photo from the reporter', async ({
  world,
}) => {
  const organiser = await signUpOrganiser(world);
  const event = await createPastEvent(organiser, { venueId: (await createVenue(organiser)).id });
  const [reported, other] = [await addPhoto(organiser, event), await addPhoto(organiser, event)];
  const sam = await signUp(world);
  const page = await world.open(sam, `media/${reported.id}`);

  await button(page, 'More').click();
  await button(page, 'Report').click();
  await expect(button(page, 'Send report')).toBeDisabled();
  await page.getByRole('radio', { name: 'Shared without consent' }).click();
  await page.getByRole('textbox', { name: 'Anything to add' }).fill('Taken in the cloakroom');
  await page.route('**/reports', (route) => route.abort(), { times: 1 });
  await button(page, 'Send report').click();
  await expect(page.getByText('Couldn’t reach Nightlife')).toBeVisible();

  await expectAccessible(page);
  const sent = page.waitForRequest('**/reports');
  await button(page, 'Send report').click();
  expect((await sent).postDataJSON().reason).toBe('privacy: Taken in the cloakroom');
  await expect(page.getByText('Reported and hidden')).toBeVisible();
  await expect(page.locator(`img[src="${reported.displayUrl}"]`)).toHaveCount(0);
  expect(await itemsOf(sam, event)).toMatchObject([{ id: other.id }]);
});

test('someone can be unblocked from the list of blocked people', async ({ world }) => {
  const [sam, mal] = [await signUp(world), await signUp(world, { name: 'Mal Vance' })];
  await sam.api.blockUser({ params: { id: mal.id } });
  const page = await world.open(sam, 'profile/blocked');
  await expect(page.getByText('Mal Vance')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unblock Mal Vance').click();
  await button(page, 'Unblock').click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  expect((await sam.api.listBlockedPeople()).items).toEqual([]);
});
