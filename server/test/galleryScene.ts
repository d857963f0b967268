import { signUp, signUpOrganiser } from './builders/accounts';
import { createPastEvent } from './builders/galleries';
import { addTeamMember } from './builders/teams';
import { createVenue } from './builders/venues';

/** A San Francisco venue with its manager, a photographer and a guest. */
export async function setGalleryScene(world) {
  const manager = await signUpOrganiser(world, { name: 'Mara Quill' });
  const venue = await createVenue(manager);
  const photographer = await signUp(world, { name: 'Pia Lens' });
  await addTeamMember(manager, venue.id, photographer, 'photographer');
  return {
    manager,
    venue,
    photographer,
    guest: await signUp(world),
    /** Thursday 20:00 to Friday 02:00, the night before the tests' clock. */
    pastEvent: (overrides = {}) => createPastEvent(manager, { venueId: venue.id, ...overrides }),
  };
}
