import { describe, expect, test } from 'vitest';
import { nextMobile, signIn, signUp } from '../../../test/builders/accounts';
import { uploadPhoto } from '../../../test/builders/media';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { MINUTE } from '../../core/clock';

const server = await startTestServer();
const code = '123456';

async function change({ api }, contact) {
  await api.requestContactCode({ body: contact });
  return api.updateMe({ body: { ...contact, code } });
}

describe('the profile', () => {
  test('changes only what is sent', async () => {
    const { api, user } = await signUp(server);
    await api.updateMe({ body: { notifications: { specials: false } } });
    await api.updateMe({ body: { name: ' ليلى  حسن ', notifications: { comments: false } } });
    expect(await api.updateMe({ body: {} })).toEqual({
      ...user,
      name: 'ليلى حسن',
      notifications: { ...user.notifications, specials: false, comments: false },
    });
  });

  test('takes an own photo as the avatar, and deletes the one that it replaces', async () => {
    const [sam, other] = [await signUp(server), await signUp(server)];
    const photo = await uploadPhoto(sam);
    const theft = other.api.updateMe({ body: { avatarId: photo.id } });
    expect((await refusalOf(theft)).details.fields).toEqual({ avatarId: 'unknown_upload' });
    const { avatarUrl } = await sam.api.updateMe({ body: { avatarId: photo.id } });
    expect((await server.app.inject(avatarUrl)).statusCode).toBe(200);
    expect((await sam.api.updateMe({ body: { avatarId: null } })).avatarUrl).toBeNull();
    expect((await server.app.inject(avatarUrl)).statusCode).toBe(404);
  });
});

describe('a new e-mail address', () => {
  test('takes effect only with its code, and releases the old one', async () => {
    const sam = await signUp(server, { email: 'old@example.com' });
    const email = ' New@Example.com ';
    await sam.api.requestContactCode({ body: { email } });
    expect(server.sent.at(-1)).toMatchObject({ channel: 'mail', to: 'new@example.com' });
    const refusalFor = (body) => refusalOf(sam.api.updateMe({ body }));
    expect((await refusalFor({ email })).details.fields).toEqual({ code: 'required' });
    expect((await refusalFor({ email, code: '000000' })).code).toBe('code_wrong');
    expect((await refusalFor({ email: 'third@example.com', code })).code).toBe('code_expired');
    expect((await sam.api.getMe()).email).toBe('old@example.com');

    expect((await sam.api.updateMe({ body: { email, code } })).email).toBe('new@example.com');
    expect((await signUp(server, { email: 'old@example.com' })).user.email).toBe('old@example.com');
  });

  test('goes to one of two people who confirm it at once', async () => {
    const people = [await signUp(server), await signUp(server)];
    const outcomes = await Promise.allSettled(
      people.map((person) => change(person, { email: 'wanted@example.com' })),
    );
    expect(outcomes.map(({ reason }) => reason?.code).sort()).toEqual(['email_taken', undefined]);
  });

  test('needs a code that is fresh and was asked for by this account', async () => {
    const [sam, other] = [await signUp(server), await signUp(server)];
    const body = { email: 'late@example.com', code };
    await sam.api.requestContactCode({ body });
    expect((await refusalOf(other.api.updateMe({ body }))).code).toBe('code_expired');
    await server.advanceClock(5 * MINUTE);
    expect((await refusalOf(sam.api.updateMe({ body }))).code).toBe('code_expired');
  });

  test('is one of five sends an hour, however many addresses are tried', async () => {
    const { api } = await signUp(server);
    const sendTo = (name) => api.requestContactCode({ body: { email: `${name}@example.com` } });
    for (const name of 'abcde') await sendTo(name);
    expect(await refusalOf(sendTo('f'))).toMatchObject({ status: 429, code: 'too_many_codes' });
  });
});

describe('a new number', () => {
  test('ends the other sign-ins, tells the old number and releases it', async () => {
    const sam = await signUp(server);
    const tablet = await signIn(server, sam.mobile);
    const mobile = nextMobile();
    expect((await change(sam, { mobile })).mobile).toBe(mobile);
    expect(server.sent.at(-1)).toMatchObject({ channel: 'sms', to: sam.mobile });
    expect(server.sent.at(-1).text).not.toContain(mobile);
    expect((await refusalOf(tablet.api.getMe())).status).toBe(401);
    expect((await sam.api.getMe()).id).toBe((await signIn(server, mobile)).id);
    expect((await signUp(server, { mobile: sam.mobile, email: 'next@example.com' })).id).not.toBe(
      sam.id,
    );
  });

  test('that is taken is refused only once its code is given, which signs nobody in', async () => {
    const [sam, owner] = [await signUp(server), await signUp(server)];
    const body = { mobile: owner.mobile, code };
    await expect(sam.api.requestContactCode({ body })).resolves.toHaveProperty('expiresAt');
    expect((await refusalOf(server.connect().verifyCode({ body }))).code).toBe('code_expired');
    expect((await refusalOf(sam.api.updateMe({ body }))).code).toBe('mobile_taken');
  });

  test('cannot ride on the code of an address', async () => {
    const { api } = await signUp(server);
    const email = 'rider@example.com';
    await api.requestContactCode({ body: { email } });
    const both = api.updateMe({ body: { email, mobile: nextMobile(), code } });
    expect((await refusalOf(both)).code).toBe('invalid_input');
  });
});
