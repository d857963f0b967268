import { eventFormSchema, formOfCopy, formOfEvent } from './eventForm';

const id = '00000000-0000-4000-8000-000000000001';

/** Friday 22:00–04:00 in Los Angeles, nine days before the clocks go forward. */
const event = {
  venueId: id,
  promoterId: null,
  title: 'Afterglow',
  description: '',
  startsAt: '2027-03-06T06:00:00.000Z',
  endsAt: '2027-03-06T12:00:00.000Z',
  timeZone: 'America/Los_Angeles',
  moodTags: [],
  flyer: null,
  ticketTypes: [
    {
      id,
      name: 'Floor',
      priceMinor: 1999,
      currency: 'EUR',
      capacity: 50,
      remaining: 40,
      salesEndAt: '2027-03-06T12:00:00.000Z',
    },
  ],
};

function typed(type, fields = {}) {
  const form = formOfEvent(event, 'USD');
  const ticketTypes = [{ ...form.ticketTypes[0], ...type }];
  const { data, error } = eventFormSchema.safeParse({ ...form, ticketTypes, ...fields });
  return data?.ticketTypes[0] ?? error.issues.map((it) => `${it.path.join('.')} ${it.message}`);
}

test('an untouched form sends the event as it is, with sales still following its end', () => {
  expect(typed({})).toEqual({
    id,
    name: 'Floor',
    priceMinor: 1999,
    currency: 'EUR',
    capacity: 50,
    salesEndAt: null,
  });
});

test('prices and counts are read as people type them', () => {
  expect(typed({ priceMinor: ' 12,5', capacity: '٢٠ ' })).toMatchObject({
    priceMinor: 1250,
    capacity: 20,
  });
  expect(typed({ priceMinor: '1500' }, { currency: 'jpy ' })).toMatchObject({ priceMinor: 1500 });
});

test('each problem lands on the field that has it', () => {
  expect(typed({ priceMinor: '', capacity: '1.5' }, { title: ' ' })).toEqual([
    'title required',
    'ticketTypes.0.priceMinor required',
    'ticketTypes.0.capacity invalid',
  ]);
  expect(typed({}, { currency: '$' })).toEqual(['currency unknown_currency']);
  expect(typed({}, { endsAt: event.startsAt })).toEqual(['endsAt before_start']);
});

test('a copy falls on the next such night, at the same hour across a clock change', () => {
  expect(formOfCopy(event, 'USD', new Date('2027-03-15T00:00:00Z'))).toMatchObject({
    startsAt: '2027-03-20T05:00:00.000Z',
    endsAt: '2027-03-20T11:00:00.000Z',
    ticketTypes: [{ typeId: undefined, taken: 0 }],
  });
});
