import { deactivate, nextMobile, signUp, signUpOrganiser } from '../server/test/builders/accounts';
import { createVenue } from '../server/test/builders/venues';
import { expect, expectAccessible, test } from './support';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const enterCode = (page, code) => field(page, '6-digit code').fill(code);
const home = (page) => page.getByRole('tab', { name: 'News' });
const tokenOf = (page) => page.evaluate(() => localStorage.getItem('nightlife.token'));

async function fillProfile(page, email, year = '1996') {
  await field(page, 'Name').fill('Noor Haddad');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Month').fill('3');
  await field(page, 'Day').fill('6');
  await field(page, 'Year').fill(year);
}

async function askForCode(page, mobile) {
  await press(page, 'Sign in');
  await field(page, 'Mobile number').fill(mobile);
  await press(page, 'Send code');
}

test('Acceptance check 1: signing up with a valid number and its code opens Home, verified', async ({
  world,
}) => {
  const page = await world.open(null);
  await press(page, 'Sign up');
  await field(page, 'Mobile number').pressSequentially('6285550134');
  await expect(field(page, 'Mobile number')).toHaveValue('(628) 555-0134');

  // Eighteen tomorrow where the phone is, though that day has already begun in UTC.
  await fillProfile(page, 'noor', '2009');
  await press(page, 'Send code');
  await expect(page.getByText('You must be 18 or older to use Nightlife.')).toBeVisible();
  await expect(page.getByText('Enter an address like name@example.com.')).toBeVisible();
  await expectAccessible(page);

  await fillProfile(page, ' Noor@Example.com ');
  await press(page, 'Send code');
  await enterCode(page, '123456');
  await expect(home(page)).toBeVisible();
  expect(await world.connect(await tokenOf(page)).getMe()).toMatchObject({
    mobile: '+16285550134',
    mobileVerified: true,
    email: 'noor@example.com',
    dob: '1996-03-06',
  });

  await page.reload();
  await expect(home(page)).toBeVisible();
});

test('Acceptance check 2: five wrong codes lock the code and a resend is offered', async ({
  world,
}) => {
  const { mobile } = await signUp(world);
  const page = await world.open(null);
  await askForCode(page, mobile);
  for (const triesLeft of [4, 3, 2, 1]) {
    await enterCode(page, '000000');
    await expect(page.getByText(`Tries left: ${triesLeft}.`)).toBeVisible();
  }
  await enterCode(page, '000000');
  await expect(page.getByText('that code is locked')).toBeVisible();
  await expectAccessible(page);

  await press(page, 'Resend code');
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await enterCode(page, '123456');
  await expect(home(page)).toBeVisible();
});

test('an expired code and the hourly limit are explained where the code is entered', async ({
  world,
}) => {
  const mobile = nextMobile();
  for (let sent = 0; sent < 5; sent++) await world.connect().requestCode({ body: { mobile } });
  const page = await world.open(null);
  await askForCode(page, mobile);
  await expect(page.getByText('Try again in 60 min.')).toBeVisible();

  await world.advanceClock(6 * 60_000);
  await enterCode(page, '123456');
  await expect(page.getByText('That code has expired.')).toBeVisible();
  await press(page, 'Resend code');
  await expect(page.getByText('Try again in 54 min.')).toBeVisible();
});

test('a link survives signing up with a new number whose first e-mail address is taken', async ({
  world,
}) => {
  const organiser = await signUpOrganiser(world);
  const venue = await createVenue(organiser, { name: 'The Lantern' });
  const page = await world.open(null, `venue/${venue.id}`);
  await askForCode(page, nextMobile());
  await enterCode(page, '123456');

  await fillProfile(page, organiser.user.email.toUpperCase());
  await press(page, 'Create account');
  await expect(page.getByText('belongs to another account')).toBeVisible();
  await field(page, 'E-mail').fill('noor.h@example.com');
  await press(page, 'Create account');

  await expect(page.getByRole('heading', { name: 'The Lantern' })).toBeVisible();
  await page.reload();
  await expect(page).toHaveURL(`${world.url}/app/venue/${venue.id}`);
  await press(page, 'Back');
  await expect(home(page)).toBeVisible();
});

test('a sign-in that the server has ended returns to Welcome and leaves nothing behind', async ({
  world,
}) => {
  const account = await signUp(world, { name: 'Imani Okafor' });
  const page = await world.open(account);
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(stored).toContain('Imani Okafor');

  await deactivate(account);
  await page.reload();
  await expect(page.getByText('You have been signed out.')).toBeVisible();
  await expect.poll(stored).not.toMatch(/Imani Okafor|nightlife\.token/);
  await expectAccessible(page);

  await askForCode(page, account.mobile);
  await enterCode(page, '123456');
  await expect(page.getByText('it will be deleted on Apr 4, 2027')).toBeVisible();
  await press(page, 'Reactivate');
  await expect(home(page)).toBeVisible();
});
