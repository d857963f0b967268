import { signUp, signUpOrganiser } from '../server/test/builders/accounts';
import { buyTickets, cancelEvent, createEvent } from '../server/test/builders/events';
import { makePhoto } from '../server/test/builders/media';
import { createVenue } from '../server/test/builders/venues';
import { expect, expectAccessible, test } from './support';

const button = (page, name, exact = false) => page.getByRole('button', { name, exact });
const field = (page, name) => page.getByRole('textbox', { name });

test('Acceptance check 10: a confirmed e-mail is shown and the old one is released', async ({
  world,
}) => {
  const sam = await signUp(world, { email: 'old@example.com' });
  const page = await world.open(sam, 'profile');
  await expect(button(page, 'old@example.com')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'old@example.com').click();
  await field(page, 'New e-mail').fill('OLD@example.com');
  await button(page, 'Send code').click();
  await expect(page.getByText('That is the one you use now.')).toBeVisible();
  await field(page, 'New e-mail').fill(' New@Example.com ');
  await button(page, 'Send code').click();

  await field(page, '6-digit code').fill('000000');
  await expect(page.getByText('That code is not right')).toBeVisible();
  expect((await sam.api.getMe()).email).toBe('old@example.com');
  await field(page, '6-digit code').fill('123456');

  await expect(button(page, 'new@example.com')).toBeVisible();
  expect((await signUp(world, { email: 'old@example.com' })).user.email).toBe('old@example.com');

  await button(page, 'Mobile number').click();
  await field(page, 'New mobile number').fill('+1 (628) 555-0177');
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill('123456');
  await expect(button(page, '+1 628 555 0177')).toBeVisible();
});

test('Acceptance check 11: deactivating signs out, and signing in offers reactivation', async ({
  world,
}) => {
  const owner = await signUpOrganiser(world);
  const event = await createEvent(owner, { venueId: (await createVenue(owner)).id });
  const sam = await signUp(world);
  await buyTickets(sam, event);
  const page = await world.open(sam, 'profile');
  await button(page, 'Deactivate account').click();
  await expect(page.getByText('After 30 days your data is deleted')).toBeVisible();
  await expect(button(page, 'Deactivate', true)).toBeDisabled();
  await expectAccessible(page);
  await field(page, 'Type DEACTIVATE to confirm').fill('DEACTIVATE');
  await button(page, 'Deactivate', true).click();

  await button(page, 'Sign in').click();
  await expect(sam.api.getMe()).rejects.toMatchObject({ code: 'not_signed_in' });
  await field(page, 'Mobile number').fill(sam.mobile);
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill('123456');
  await expect(page.getByRole('heading', { name: 'Reactivate your account?' })).toBeVisible();
  await button(page, 'Reactivate').click();
  await page.getByRole('tab', { name: 'Wallet' }).click();
  await expect(
    button(page, new RegExp(`${event.title}.*Valid|Valid.*${event.title}`)),
  ).toBeVisible();
});

test('a socialite edits the profile, sets the toggles and opens a notification', async ({
  world,
}) => {
  const owner = await signUpOrganiser(world);
  const venue = await createVenue(owner);
  const sam = await signUp(world);
  await sam.api.followVenue({ params: { id: venue.id } });
  const page = await world.open(sam, 'profile');

  await button(page, 'Edit profile').click();
  await field(page, 'Name').fill('ليلى حسن');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Profile photo').first().click();
  await (
    await chooser
  ).setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await makePhoto() });
  await page.getByRole('button', { name: 'Remove' }).waitFor();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'ليلى حسن' })).toBeVisible();
  expect((await sam.api.getMe()).avatarUrl).not.toBeNull();

  await button(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'New events' }).click();
  await expect.poll(async () => (await sam.api.getMe()).notifications.newEvents).toBe(false);
  await expectAccessible(page);
  await button(page, 'Send a test notification').click();
  await expect(page.getByText('This is how news from your venues will look.')).toBeVisible();

  const event = await createEvent(owner, { venueId: venue.id });
  await sam.api.rsvp({ params: { id: event.id } });
  await cancelEvent(owner, event);
  await world.advanceClock(1000);
  await page.goto(`${world.url}/app/profile`);
  await button(page, /Notifications.*1 new/).click();
  await expect(page.getByText('New event:')).toHaveCount(0);
  await button(page, 'Afterglow is cancelled').click();
  await expect(page).toHaveURL(new RegExp(`event/${event.id}`));
  await expect.poll(async () => (await sam.api.listNotifications()).unreadCount).toBe(0);
});

test('an organiser makes a promoter, approves it, and takes on a manager who later leaves', async ({
  world,
}) => {
  const owner = await signUpOrganiser(world);
  const venue = await createVenue(owner, { name: 'The Cellar' });
  const max = await signUp(world, { name: 'Max Berg' });
  const page = await world.open(owner, 'organiser');

  await button(page, 'Add a promoter').click();
  await field(page, 'Name').fill('Café Disco');
  await button(page, 'Create promoter').click();
  await expect(page.getByText('Promoter · Owner')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'The Cellar').click();
  await button(page, 'Approved promoters').click();
  await button(page, 'Approve a promoter').click();
  await page.getByLabel('Search promoters').fill('cafe');
  await button(page, 'Café Disco').click();
  await expect(button(page, 'Withdraw approval from Café Disco')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Team', true).click();
  await button(page, 'Invite someone').click();
  await field(page, 'Mobile number').fill(max.mobile);
  await button(page, 'Send invitation').click();
  await expect(page.getByText(`••• ${max.mobile.slice(-4)}`)).toBeVisible();
  await expect(page.getByText('Max Berg')).toHaveCount(0);

  const phone = await world.open(max, 'profile');
  await button(phone, /Organiser tools.*1 invitation/).click();
  await button(phone, 'Accept').click();
  await button(phone, 'The Cellar').click();
  await expect(phone.getByText('Venue · Manager')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, 'Leave this team').click();
  await button(phone, 'Leave', true).click();
  await expect(phone.getByRole('heading', { name: 'You’re not on a team' })).toBeVisible();
  expect((await owner.api.getTeam({ params: { id: venue.id } })).members).toHaveLength(1);
});
