import { nextMobile } from '../builders/accounts';
import { addScanner, orderTickets, ticketType } from '../builders/events';
import { addComment, asVenue, createPost } from '../builders/feed';
import { makePhoto, uploadPhoto } from '../builders/media';
import { addTeamMember, createPromoter } from '../builders/teams';
import { SAN_FRANCISCO } from '../builders/venues';

const at = ({ id }, more = {}) => ({ params: { id, ...more } });
const HOUR = 3_600_000;

/**
 * A request that succeeds, for every route in the contract. Each entry makes whatever its request
 * uses up, and gives `[account, request]`. The account is null on a public route. Given a `caller`,
 * an entry that needs an upload makes it that account's own.
 */
export function sampleRequests(scene) {
  const { owner, guest, pest, scanner, venue, promoter, upcoming, underWay, post } = scene;
  const { galleryItem, order, newPerson, newEvent, newGalleryItem } = scene;
  const inHours = (hours) => new Date(Date.parse(scene.now) + hours * HOUR).toISOString();
  const each = (names, entry) => Object.fromEntries(names.split(' ').map((name) => [name, entry]));
  const barOn = (person) => ({ params: { hostId: venue.id, userId: person.id } });
  const approvalOf = ({ id }) => at(venue, { promoterId: id });

  async function newInvitation() {
    const invitee = await newPerson();
    return [invitee, at(await scene.invite(invitee.mobile))];
  }

  return {
    ...each('getHealth getAppleAppLinks getAndroidAppLinks', () => [null, {}]),
    setClock: () => [null, { body: { now: scene.now } }],
    ...each('requestCode grantOrganiser', () => [null, { body: { mobile: nextMobile() } }]),
    async verifyCode() {
      const mobile = nextMobile();
      await scene.world.connect().requestCode({ body: { mobile } });
      const profile = { name: 'Sam', email: `${mobile}@example.com`, dob: '1990-01-01' };
      return [null, { body: { mobile, code: '123456', profile } }];
    },
    signOut: async () => [await newPerson(), {}],
    deactivate: async () => [await newPerson(), { body: { confirm: 'DEACTIVATE' } }],
    requestContactCode: async () => [await newPerson(), { body: { mobile: nextMobile() } }],
    updateMe: () => [guest, { body: { name: 'Gus', notifications: { specials: true } } }],
    ...each('getMe listNotifications listBlockedPeople', () => [guest, {}]),
    async markNotificationsRead() {
      const [newest] = (await guest.api.listNotifications()).items;
      return [guest, { body: { upTo: newest.id } }];
    },
    registerPush: () => [guest, { body: { token: 'local-1' } }],

    createPromoter: () => [owner, { body: { name: 'Night Shift', bio: 'Late parties.' } }],
    listPromoters: () => [guest, { query: { q: 'night' } }],
    updatePromoter: () => [owner, { ...at(promoter), body: { bio: 'Later parties.' } }],
    ...each('getPromoter listPromoterPosts unfollowPromoter followPromoter', () => [
      guest,
      at(promoter),
    ]),
    approvePromoter: () => [owner, approvalOf(promoter)],
    withdrawApproval: async () => [owner, approvalOf(await createPromoter(owner))],
    ...each('listApprovals getTeam getVenueInsights', () => [owner, at(venue)]),
    ...each('listMyHosts listRemovalRequests listManagedEvents', () => [owner, {}]),
    inviteToTeam: () => [owner, { ...at(venue), body: { mobile: pest.mobile, role: 'manager' } }],
    async removeTeamMember() {
      const { id } = await addTeamMember(owner, venue.id, await newPerson(), 'photographer');
      return [owner, at(venue, { userId: id })];
    },
    listMyInvitations: () => [pest, {}],
    ...each('acceptInvitation deleteInvitation', newInvitation),

    async uploadMedia() {
      const body = new FormData();
      body.append('file', new Blob([await makePhoto()]), 'photo.jpg');
      return [guest, { body }];
    },
    getMedia: () => [guest, at(scene.photo)],
    getMediaFile() {
      const [fileKey, name] = scene.photo.thumbUrl.split('/').slice(-2);
      return [null, { params: { fileKey, name } }];
    },
    async createReport() {
      const { id } = await createPost(pest);
      return [owner, { body: { targetType: 'post', targetId: id, reason: 'spam' } }];
    },
    ...each('blockUser unblockUser', async () => [guest, at(await newPerson())]),
    getSharePage: () => [null, at(post, { kind: 'post' })],
    getShareFont: () => [null, { params: { name: 'bold.ttf' } }],

    ...each('getFeed streamFeed listVenues listVenuePins listEvents', () => [
      guest,
      { query: SAN_FRANCISCO },
    ]),
    createPost: () => [owner, { body: { ...asVenue(venue), text: 'Doors at ten.' } }],
    getPosts: () => [guest, { query: { ids: [post.id, scene.venuePost.id] } }],
    ...each('getPost likePost unlikePost listComments', () => [guest, at(post)]),
    updatePost: () => [guest, { ...at(post), body: { text: 'Who is out late?' } }],
    deletePost: async () => [owner, at(await createPost(owner, asVenue(venue)))],
    ...each('getPerson listUserPosts', () => [owner, at(guest)]),
    addComment: () => [guest, { ...at(post), body: { text: 'Count me in' } }],
    deleteComment: async () => [guest, at(await addComment(guest, scene.venuePost))],
    listBarredPeople: () => [owner, { params: { hostId: venue.id } }],
    barFromCommenting: () => [owner, barOn(pest)],
    liftCommentBar: () => [owner, barOn(guest)],

    searchPlaces: () => [null, { query: { q: 'San Francisco' } }],
    createVenue: () => [
      owner,
      { body: { name: 'The Annex', address: '2 Example Street', ...SAN_FRANCISCO } },
    ],
    updateVenue: () => [owner, { ...at(venue), body: { description: 'Now with a terrace.' } }],
    ...each('getVenue listVenuePosts followVenue attendVenue unattendVenue', () => [
      guest,
      at(venue),
    ]),
    ...each('unfollowVenue unrateVenue dismissRatingPrompt', () => [pest, at(venue)]),
    rateVenue: () => [guest, { ...at(venue), body: { stars: 5 } }],
    ...each('listFollowedVenues listFollowedPromoters listSavedEvents getRatingPrompt', () => [
      guest,
      {},
    ]),

    listPastEvents: () => [guest, {}],
    listVenuePastEvents: () => [guest, at(venue)],
    listPromoterPastEvents: () => [guest, at(promoter)],
    ...each('getGalleryOutline listGallery', () => [guest, at(underWay)]),
    async addGalleryItem(caller = owner) {
      return [owner, { ...at(underWay), body: { mediaId: (await uploadPhoto(caller)).id } }];
    },
    updateGallery: () => [owner, { ...at(underWay), body: { coverItemId: galleryItem.id } }],
    findGalleryFiles: () => [owner, { ...at(underWay), body: { hashes: ['0'.repeat(64)] } }],
    getGalleryItem: () => [guest, at(galleryItem)],
    updateGalleryItem: () => [owner, { ...at(galleryItem), body: { credit: 'Night Owl' } }],
    ...each('deleteGalleryItem keepGalleryItem hideGalleryItem', async () => [
      owner,
      at(await newGalleryItem()),
    ]),
    requestRemoval: async () => [
      pest,
      { ...at(await newGalleryItem()), body: { note: 'That is me.' } },
    ],

    createEvent: () => [
      owner,
      {
        body: {
          venueId: venue.id,
          title: 'Afterglow',
          startsAt: inHours(72),
          endsAt: inHours(78),
          ticketTypes: [ticketType()],
        },
      },
    ],
    updateEvent: () => [owner, { ...at(upcoming), body: { description: 'Now until six.' } }],
    cancelEvent: async () => [owner, at(await newEvent())],
    ...each('getEvent rsvp withdrawRsvp saveEvent', () => [guest, at(upcoming)]),
    unsaveEvent: () => [guest, at(underWay)],
    createOrder() {
      const items = [{ ticketTypeId: upcoming.ticketTypes[0].id, quantity: 1 }];
      return [guest, { body: { eventId: upcoming.id, items } }];
    },
    payOrder: async () => [guest, at(await orderTickets(guest, upcoming))],
    getOrder: () => [guest, at(order)],
    getWallet: () => [guest, { query: { timeZone: 'America/Los_Angeles' } }],
    ...each('listTickets listReceipts', () => [guest, {}]),
    ...each('getSales listScanners listScans', () => [owner, at(underWay)]),
    addScanner: () => [owner, { ...at(underWay), body: { mobile: scanner.mobile } }],
    async removeScanner() {
      const { id } = await addScanner(owner, underWay, { mobile: nextMobile() });
      return [owner, at(underWay, { scannerId: id })];
    },
    listScannerEvents: () => [scanner, {}],
    scanTicket: () => [scanner, { body: { eventId: underWay.id, code: order.tickets[1].code } }],
  };
}
