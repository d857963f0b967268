import { signUp, signUpOrganiser } from '../server/test/builders/accounts';
import { addScanner, buyTickets, createEvent, seeOrder } from '../server/test/builders/events';
import { createVenue } from '../server/test/builders/venues';
import { expect, expectAccessible, test } from './support';
import { AMBER, fakeCamera, flood, GREEN, holdUpToCamera, RED } from './support/camera';

test.use(fakeCamera);

const button = (page, name) => page.getByRole('button', { name });
const text = (page, words) => page.getByText(words, { exact: true }).filter({ visible: true });
const withCamera = { permissions: ['camera'] };

/** Two events with one scanner, and a guest who holds a ticket for the first up to the camera. */
async function atTheDoor(world) {
  const organiser = await signUpOrganiser(world);
  const { id: venueId } = await createVenue(organiser);
  const [guest, scanner] = [await signUp(world), await signUp(world)];
  const a = await createEvent(organiser, { venueId, title: 'Event A' });
  const b = await createEvent(organiser, { venueId, title: 'Event B' });
  for (const event of [a, b]) await addScanner(organiser, event, scanner);
  const order = await buyTickets(guest, a);
  const guestPhone = await world.open(guest, `ticket/${order.tickets[0].id}`);
  await holdUpToCamera(guestPhone);
  const ticketStatus = async () => (await seeOrder(guest, order)).tickets[0].status;
  return { a, b, scanner, guestPhone, ticketStatus };
}

test('Acceptance check 6: a ticket scans green, then amber, and both are in the Activity list', async ({
  world,
}) => {
  const { scanner, guestPhone } = await atTheDoor(world);
  const page = await world.open(scanner, 'scanner', withCamera);
  await button(page, /Event A/).click();
  await expect(flood(page, 'Admitted')).toHaveCSS('background-color', GREEN);

  // The code is still in view when the green clears, and is not scanned again.
  await button(page, 'Activity').click();
  await expect(text(page, 'Admitted')).toHaveCount(1);
  await expect(text(page, 'Already used')).toHaveCount(0);
  await world.advanceClock(60_000);
  await button(page, 'Back').click();
  await expect(flood(page, 'Already used')).toHaveCSS('background-color', AMBER);
  await expect(flood(page, 'Already used')).toContainText(/First scanned Fri, Mar 5 · 8:00\sPM/);
  await expectAccessible(page);

  await button(page, 'Scan next').click();
  await button(page, 'Activity').click();
  await expect(text(page, 'Already used')).toHaveCount(1);
  await expect(text(page, 'General admission')).toHaveCount(2);
  await expect(text(page, 'admitted').locator('..')).toHaveText('1admitted');
  await expect(text(guestPhone, 'Used')).toBeVisible();
});

test('Acceptance check 7: a ticket for event A scans red at event B, as the wrong event', async ({
  world,
}) => {
  const { b, scanner, ticketStatus } = await atTheDoor(world);
  const page = await world.open(scanner, `scanner/${b.id}`, withCamera);
  await expect(flood(page, 'Wrong event')).toHaveCSS('background-color', RED);
  expect(await ticketStatus()).toBe('valid');
});

test('a lost reply never admits, and its retry is green, not amber', async ({ world }) => {
  const { a, scanner, ticketStatus } = await atTheDoor(world);
  const loseReply = (route) => route.fetch().then(() => route.abort());
  const page = await world.open(scanner, `scanner/${a.id}`, {
    ...withCamera,
    prepare: (phone) => phone.route(`${world.url}/scans`, loseReply, { times: 1 }),
  });
  await expect(flood(page, 'No connection — cannot validate')).toBeVisible();
  expect(await ticketStatus()).toBe('used');
  await button(page, 'Try again').click();
  await expect(flood(page, 'Admitted')).toHaveCSS('background-color', GREEN);
  expect((await scanner.api.listScans({ params: { id: a.id } })).items).toHaveLength(1);

  let codeReader;
  const noCamera = await world.open(scanner, `scanner/${a.id}`, {
    prepare: (phone) => void (codeReader = phone.waitForResponse(/\.wasm$/)),
  });
  await expect(button(noCamera, 'Open Settings')).toBeVisible();
  // Going offline halfway through this download would log errors that are not under test.
  await (await codeReader).finished();
  await noCamera.context().setOffline(true);
  await expect(text(noCamera, 'No connection — cannot validate')).toBeVisible();
});
