export const SAN_FRANCISCO = { lat: 37.7749, lng: -122.4194 };

let venuesMade = 0;

export const everyDay = (open, close) =>
  Object.fromEntries(
    ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'].map((day) => [day, [{ open, close }]]),
  );

export function createVenue(organiser, overrides = {}) {
  venuesMade += 1;
  return organiser.api.createVenue({
    body: {
      name: `Venue ${venuesMade}`,
      description: 'A room with a good sound system.',
      address: `${venuesMade} Example Street`,
      ...SAN_FRANCISCO,
      hours: everyDay('18:00', '02:00'),
      moodTags: ['dance'],
      ...overrides,
    },
  });
}
