import { createClient, endpoints } from '@nightlife/contract';
import { expect, test } from 'vitest';
import { reactivate } from './builders/accounts';
import { sampleRequests } from './samples/requests';
import { buildScene } from './samples/scene';
import { startTestServer } from './testServer';

const server = await startTestServer({
  settings: {
    appleAppIds: ['TEAM.com.example.nightlife'],
    androidApp: { packageName: 'com.example.nightlife', fingerprints: ['00'] },
  },
});
const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
const scene = await buildScene(server);
const samples = sampleRequests(scene);

// The scanner and the photographer work for the venue that the samples are about.
const callers = ['nobody', 'stranger', 'scanner', 'photographer', 'rivalManager'];
const OK = 'ok';
const everyone = [OK, OK, OK, OK, OK];
const signedIn = [401, OK, OK, OK, OK];
const organisers = [401, 403, 403, 403, OK];
const forbidden = [401, 403, 403, 403, 403];
const invisible = [401, 404, 404, 404, 404];
const doorStaff = [401, 403, OK, 403, 403];
const uploaders = [401, 403, 403, OK, 403];

const expectations = [
  [
    everyone,
    `getHealth setClock grantOrganiser requestCode verifyCode searchPlaces getMediaFile
    getSharePage getShareFont getAppleAppLinks getAndroidAppLinks`,
  ],
  [
    signedIn,
    `signOut getMe requestContactCode updateMe deactivate
    listNotifications markNotificationsRead registerPush
    listPromoters getPromoter listMyHosts listMyInvitations
    uploadMedia createReport blockUser unblockUser listBlockedPeople
    getFeed streamFeed getPosts getPost likePost unlikePost listComments addComment
    listVenuePosts listPromoterPosts listUserPosts getPerson
    listVenues listVenuePins getVenue followVenue unfollowVenue followPromoter unfollowPromoter
    listFollowedVenues listFollowedPromoters attendVenue unattendVenue
    unrateVenue getRatingPrompt dismissRatingPrompt
    listPastEvents listVenuePastEvents listPromoterPastEvents
    getGalleryOutline listGallery getGalleryItem hideGalleryItem
    requestRemoval listRemovalRequests
    listEvents listSavedEvents listManagedEvents getEvent rsvp withdrawRsvp saveEvent unsaveEvent
    createOrder getWallet listTickets listReceipts listScannerEvents`,
  ],
  [organisers, 'createVenue createPromoter'],
  [
    forbidden,
    `updatePromoter approvePromoter withdrawApproval listApprovals
    getTeam inviteToTeam removeTeamMember
    createPost updatePost deletePost deleteComment listBarredPeople barFromCommenting liftCommentBar
    updateVenue getVenueInsights rateVenue
    updateGallery updateGalleryItem deleteGalleryItem keepGalleryItem
    createEvent updateEvent cancelEvent getSales listScanners addScanner removeScanner`,
  ],
  [invisible, 'acceptInvitation deleteInvitation getMedia getOrder payOrder'],
  [doorStaff, 'scanTicket listScans'],
  [uploaders, 'addGalleryItem findGalleryFiles'],
].flatMap(([statuses, names]) => names.split(/\s+/).map((name) => [name, statuses]));

/** Over a socket, so that a stream and a file answer as they do to a phone. */
const clientFor = (account) =>
  createClient(async ({ endpoint, method, url, body }) => {
    const isJson = body !== undefined && !endpoint.upload;
    const response = await fetch(origin + url, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(account && { authorization: `Bearer ${account.token}` }),
      },
    });
    const isStream = response.ok && endpoint.produces === 'text/event-stream';
    const text = await (isStream ? response.body.cancel().then(() => '') : response.text());
    return { status: response.ok ? OK : response.status, text };
  });

const secretsOf = ({ user }) => [user.email, user.mobile.slice(-10), user.dob];

const leaksIn = (text, reader) =>
  scene.people
    .filter((person) => person !== reader)
    .flatMap(secretsOf)
    .filter((secret) => text.includes(secret));

async function statusOf(name, account, request) {
  const { status, text } = await clientFor(account)[name](request);
  expect(leaksIn(text, account)).toEqual([]);
  if (account && ['signOut', 'deactivate'].includes(name)) {
    Object.assign(account, await reactivate(server, account));
  }
  return status;
}

test('every route has one stated expectation and a sample request', () => {
  const routes = Object.keys(endpoints).sort();
  expect(expectations.map(([name]) => name).sort()).toEqual(routes);
  expect(Object.keys(samples).sort()).toEqual(routes);
});

test.each(expectations)(
  '%s answers only those it should, and leaks nothing',
  async (name, expected) => {
    const statuses = [];
    for (const caller of callers) {
      const [, request] = await samples[name](scene[caller]);
      statuses.push(await statusOf(name, scene[caller], request));
    }
    expect(statuses).toEqual(expected);
    // Shows that the refusals came from who asked, and not from a faulty request.
    expect(await statusOf(name, ...(await samples[name]()))).toBe(OK);
  },
);

test('a draft is visible to its team alone', async () => {
  const request = { params: { id: scene.draft.id } };
  const statuses = await Promise.all(
    callers.map((caller) => statusOf('getEvent', scene[caller], request)),
  );
  expect(statuses).toEqual([401, 404, 404, OK, 404]);
});

test('the search for leaks finds them', async () => {
  const { text } = await clientFor(scene.guest).getMe();
  expect(leaksIn(text, scene.stranger)).toEqual(secretsOf(scene.guest));
});
