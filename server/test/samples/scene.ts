import { nextMobile, signUp, signUpOrganiser } from '../builders/accounts';
import { addScanner, buyTickets, createEvent, scan } from '../builders/events';
import { addComment, asVenue, createPost } from '../builders/feed';
import { uploadPhoto } from '../builders/media';
import { addTeamMember, approvePromoter, createPromoter } from '../builders/teams';
import { createVenue } from '../builders/venues';

const HOUR = 3_600_000;

/** One of everything, on a stand-in, whose clock it moves on by two hours. */
export async function buildScene(world) {
  const people = [];
  let born = 0;
  /** Each has a birth date of their own, so that a leaked one can be traced. */
  async function newPerson(join = signUp) {
    const dob = new Date(Date.UTC(1960, 0, ++born)).toISOString().slice(0, 10);
    const person = await join(world, { dob });
    people.push(person);
    return person;
  }

  const [owner, rival] = [await newPerson(signUpOrganiser), await newPerson(signUpOrganiser)];
  const [guest, stranger, scanner, photographer, rivalManager, pest] = await Promise.all(
    Array.from({ length: 6 }, () => newPerson()),
  );
  const venue = await createVenue(owner);
  const promoter = await createPromoter(owner);
  await approvePromoter(owner, venue.id, promoter.id);
  await addTeamMember(owner, venue.id, photographer, 'photographer');
  await addTeamMember(rival, (await createVenue(rival)).id, rivalManager);
  const invite = (mobile) =>
    owner.api.inviteToTeam({ params: { id: venue.id }, body: { mobile, role: 'manager' } });
  await invite(pest.mobile);

  const newEvent = (fields = {}) =>
    createEvent(owner, { venueId: venue.id, promoterId: promoter.id, inHours: 48, ...fields });
  await guest.api.followVenue({ params: { id: venue.id } });
  await guest.api.followPromoter({ params: { id: promoter.id } });
  const [underWay, upcoming] = [await newEvent({ inHours: 1 }), await newEvent()];
  const draft = await newEvent({ status: 'draft' });
  const order = await buyTickets(guest, underWay, 2);
  await guest.api.saveEvent({ params: { id: upcoming.id } });
  await addScanner(owner, underWay, scanner);
  await addScanner(owner, underWay, { mobile: nextMobile() });

  const { now } = await owner.api.getHealth();
  const later = new Date(Date.parse(now) + 2 * HOUR).toISOString();
  await world.connect().setClock({ body: { now: later } });
  await scan(scanner, underWay, order.tickets[0].code);

  const photo = await uploadPhoto(guest);
  const post = await createPost(guest, { mediaIds: [photo.id], venueId: venue.id });
  const venuePost = await createPost(owner, asVenue(venue));
  await addComment(owner, post);
  await addComment(guest, venuePost);
  await guest.api.blockUser({ params: { id: pest.id } });
  await owner.api.barFromCommenting({ params: { hostId: venue.id, userId: pest.id } });

  async function newGalleryItem() {
    const body = { mediaId: (await uploadPhoto(owner)).id };
    const item = await owner.api.addGalleryItem({ params: { id: underWay.id }, body });
    await guest.api.requestRemoval({ params: { id: item.id }, body: {} });
    return item;
  }
  const galleryItem = await newGalleryItem();

  return {
    world,
    now: later,
    people,
    ...{ owner, guest, pest, stranger, scanner, photographer, rivalManager },
    ...{ venue, promoter, underWay, upcoming, draft, order, photo, post, venuePost, galleryItem },
    ...{ newPerson, newEvent, newGalleryItem, invite },
  };
}
