import { readFile } from 'node:fs/promises';
import { signUp, signUpOrganiser } from '../server/test/builders/accounts';
import {
  buyTickets,
  createEvent,
  seeEvent,
  seeOrder,
  ticketType,
} from '../server/test/builders/events';
import { createVenue } from '../server/test/builders/venues';
import { expect, expectAccessible, test } from './support';

const button = (page, name) => page.getByRole('button', { name });
const text = (page, words) => page.getByText(words).filter({ visible: true });

async function anEvent(world, fields = {}) {
  const organiser = await signUpOrganiser(world);
  const { id: venueId } = await createVenue(organiser);
  return { organiser, venueId, event: await createEvent(organiser, { venueId, ...fields }) };
}

test('the Events tab filters by night and mood, with what is on now apart', async ({ world }) => {
  const { organiser, venueId } = await anEvent(world, { title: 'Late Set, vol. 2' });
  await createEvent(organiser, { venueId, title: 'Sundown', inHours: -1 });
  await createEvent(organiser, {
    venueId,
    title: 'Sunday Jazz',
    inHours: 46,
    moodTags: ['lounge'],
  });
  const page = await world.open(await signUp(world), 'events');
  const card = (name) => page.getByRole('button', { name, exact: true });
  await expect(button(page, /^Sundown.*On now/)).toBeVisible();
  await expect(card('Sunday Jazz')).toBeVisible();
  await expectAccessible(page);

  await card('Lounge').click();
  await expect(card('Late Set, vol. 2')).toBeHidden();
  await button(page, 'Pick a date').click();
  await page.getByLabel('Night of').fill('2027-03-06');
  await button(page, 'Show this night').click();
  await button(page, 'Clear filters').click();
  await card('Tonight').click();
  await expect(card('Sunday Jazz')).toBeHidden();

  await card('Late Set, vol. 2').click({ position: { x: 150, y: 80 } });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  const calendar = await readFile(await download.path(), 'utf8');
  expect(calendar).toContain('DTSTART:20270306T060000Z\r\n');
  expect(calendar).toContain('SUMMARY:Late Set\\, vol. 2\r\n');

  await button(page, 'Back').click();
  await world.setClock('2027-03-05T23:30:00-08:00');
  await expect(button(page, /^Late Set.*On now/)).toBeVisible();
});

test('Acceptance check 8: tapping RSVP twice increases the count by 1 only', async ({ world }) => {
  const { event } = await anEvent(world);
  const guest = await signUp(world);
  const page = await world.open(guest, `event/${event.id}`);
  await expect(text(page, 'Be the first to RSVP')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'RSVP').click();
  await button(page, 'RSVP').click();
  await expect(button(page, 'Cancel RSVP')).toBeVisible();
  await expect.poll(async () => (await seeEvent(guest, event)).rsvpCount).toBe(1);
  await page.goto(`event/${event.id}`);
  await expect(text(page, '1 going')).toBeVisible();
});

test('Acceptance check 4: two users buy the last ticket at once, and one sees "Sold out"', async ({
  world,
}) => {
  const { organiser, event } = await anEvent(world, { ticketTypes: [ticketType({ capacity: 1 })] });
  const pages = [];
  for (const buyer of [await signUp(world), await signUp(world)]) {
    pages.push(await world.open(buyer, `event/${event.id}/checkout`));
    await expect(button(pages.at(-1), 'Pay $21.00')).toBeEnabled();
  }
  await Promise.all(pages.map((page) => button(page, 'Pay $21.00').click()));
  const outcomes = pages.map((page) => text(page, /^You’re in$|^Sold out\./).textContent());
  expect((await Promise.all(outcomes)).sort()).toEqual([
    'Sold out. You have not been charged.',
    'You’re in',
  ]);
  expect((await seeEvent(organiser, event)).ticketTypes[0].sold).toBe(1);
});

test('Acceptance check 5: a paid order shows in the Wallet as a valid ticket, a receipt and spend', async ({
  world,
}) => {
  const ticketTypes = [ticketType({ priceMinor: 1010 }), ticketType({ name: 'Balcony' })];
  const { event } = await anEvent(world, { ticketTypes });
  const page = await world.open(await signUp(world), `event/${event.id}`);
  await button(page, 'Buy tickets · From $10.10').click();
  await button(page, 'More: General admission').click({ clickCount: 3 });
  await expect(text(page, '$1.52')).toBeVisible();
  await expect(text(page, 'Test payment: no money moves.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Pay $31.82').click();
  await button(page, 'Open Wallet').click();

  await expect(text(page, 'Spent this month').locator('..')).toContainText('$31.82');
  const pass = button(page, /Afterglow.*3 × General admission.*Valid/);
  await expect(pass).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Receipts' }).click();
  await expect(text(page, /^Total$/).locator('..')).toContainText('$31.82');

  await page.getByRole('tab', { name: 'Tickets' }).click();
  await pass.click();
  await button(page, 'Next ticket').click();
  await expect(text(page, 'Ticket 2 of 3')).toBeVisible();
  await expectAccessible(page);
});

test('Acceptance check 12: in airplane mode a ticket opens with its QR code', async ({ world }) => {
  const { event } = await anEvent(world);
  const page = await world.open(await signUp(world), `event/${event.id}/checkout`, {
    serviceWorkers: 'allow',
  });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await expect(button(page, 'Pay $21.00')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Pay $21.00').click();
  await expect(text(page, 'You’re in')).toBeVisible();

  await page.context().setOffline(true);
  await page.goto('wallet');
  await button(page, /Afterglow/).click();
  await expect(page.getByRole('img', { name: 'Ticket QR code' }).locator('svg')).toBeVisible();
  await expect(text(page, 'Offline')).toBeVisible();
});

test('a changed price is not paid unseen, and a lost payment reply is polled for', async ({
  world,
}) => {
  const { organiser, event } = await anEvent(world);
  const buyer = await signUp(world);
  const page = await world.open(buyer, `event/${event.id}/checkout`);
  await expect(button(page, 'Pay $21.00')).toBeEnabled();
  await organiser.api.updateEvent({
    params: { id: event.id },
    body: { ticketTypes: [{ ...event.ticketTypes[0], priceMinor: 4000, capacity: 7 }] },
  });
  // Coming back online refreshes the event: its stock follows, and its price waits for the buyer.
  await page.context().setOffline(true);
  await expect(button(page, 'Pay $21.00')).toBeDisabled();
  await page.context().setOffline(false);
  await expect(page.getByText(/\b7 left/).filter({ visible: true })).toBeVisible();
  await button(page, 'Pay $21.00').click();
  await expect(text(page, 'The price has changed.')).toBeVisible();

  await page.route('**/orders/*/pay', (route) => route.abort());
  await button(page, 'Pay $42.00').click();
  await expect(text(page, 'Confirming your payment')).toBeVisible();
  await buyer.api.payOrder({ params: { id: page.url().split('/').at(-1) } });
  await expect(text(page, 'You’re in')).toBeVisible();
  expect((await buyer.api.listReceipts()).items).toMatchObject([{ totalMinor: 4200 }]);
});

test('an organiser edits stock, duplicates as a draft, and cancels', async ({ world }) => {
  const { organiser, venueId, event } = await anEvent(world);
  const buyer = await signUp(world);
  const order = await buyTickets(buyer, event, 3);
  const page = await world.open(organiser, `event/${event.id}/manage`);
  await expect(text(page, '3 of 100 sold')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit event and tickets').click();
  await page.getByLabel('Capacity').fill('2');
  await button(page, 'Save changes').click();
  await expect(text(page, 'Use 3 or more.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Capacity').fill('30');
  await button(page, 'Save changes').click();
  await expect(text(page, '3 of 30 sold')).toBeVisible();

  await button(page, 'Cancel event').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel event' }).click();
  await expect(text(page, 'This event was cancelled.')).toBeVisible();
  expect((await seeOrder(buyer, order)).status).toBe('refunded');

  await button(page, 'Duplicate').click();
  await button(page, 'Save draft').click();
  await expect(text(page, 'This is a draft.')).toBeVisible();
  const { items } = await organiser.api.listManagedEvents({ query: { venueId } });
  expect(items[1]).toMatchObject({
    status: 'draft',
    startsAt: '2027-03-13T06:00:00.000Z',
    ticketTypes: [{ priceMinor: 2000, remaining: 30 }],
  });
});
