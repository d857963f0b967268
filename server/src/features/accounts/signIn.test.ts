import { describe, expect, test } from 'vitest';
import { nextMobile, signIn, signUp, signUpOrganiser } from '../../../test/builders/accounts';
import { refusalOf, startTestServer } from '../../../test/testServer';
import { DAY, HOUR, MINUTE } from '../../core/clock';

const server = await startTestServer();
const visitor = server.connect();

const profileFor = (mobile) => ({ name: 'Sam', email: `${mobile}@example.com`, dob: '1990-01-01' });
const verify = (mobile, code, profile = profileFor(mobile)) =>
  visitor.verifyCode({ body: { mobile, code, profile } });

async function numberWithCode() {
  const mobile = nextMobile();
  await visitor.requestCode({ body: { mobile } });
  return mobile;
}

describe('signing up', () => {
  test('gives a verified socialite', async () => {
    const { api } = await signUp(server, { name: '  Zoë   Ng ' });
    expect(await api.getMe()).toMatchObject({
      name: 'Zoë Ng',
      mobileVerified: true,
      roles: ['socialite'],
    });
  });

  test('every spelling of a number is one account', async () => {
    const first = await signUp(server, { mobile: '+1 (628) 555-0134' });
    expect((await signIn(server, '001 628 555 0134')).id).toBe(first.id);
    expect(first.mobile).toBe('+16285550134');
  });

  test('a taken e-mail is refused in any case, and the code stays usable', async () => {
    await signUp(server, { email: 'Sam@Example.com' });
    const mobile = await numberWithCode();
    const twin = { ...profileFor(mobile), email: ' sam@example.com ' };
    expect(await refusalOf(verify(mobile, '123456', twin))).toMatchObject({ code: 'email_taken' });
    expect((await verify(mobile, '123456')).user.mobile).toBe(mobile);
  });

  test('an unknown number needs a profile, and an adult one', async () => {
    const mobile = await numberWithCode();
    const bare = visitor.verifyCode({ body: { mobile, code: '123456' } });
    expect(await refusalOf(bare)).toMatchObject({ status: 409, code: 'profile_required' });
    const minor = { ...profileFor(mobile), dob: '2012-01-01' };
    expect(await refusalOf(verify(mobile, '123456', minor))).toMatchObject({ code: 'under_age' });
  });

  test('a number granted the organiser role has it from sign-up', async () => {
    expect((await signUpOrganiser(server)).user.roles).toEqual(['socialite', 'organiser']);
  });
});

describe('a code', () => {
  test('works once', async () => {
    const mobile = await numberWithCode();
    await verify(mobile, '123 456');
    expect(await refusalOf(verify(mobile, '123456'))).toMatchObject({ code: 'code_expired' });
  });

  test('locks on the fifth wrong try, even when they come at once', async () => {
    const mobile = await numberWithCode();
    const tries = Array.from({ length: 8 }, () => refusalOf(verify(mobile, '012345')));
    const codes = (await Promise.all(tries)).map(({ code }) => code);
    expect(codes.filter((code) => code === 'code_wrong')).toHaveLength(4);
    expect(await refusalOf(verify(mobile, '123456'))).toMatchObject({ code: 'code_locked' });
    await visitor.requestCode({ body: { mobile } });
    expect((await verify(mobile, '123456')).user.mobile).toBe(mobile);
  });

  test('expires after five minutes', async () => {
    const mobile = await numberWithCode();
    await server.advanceClock(5 * MINUTE);
    expect(await refusalOf(verify(mobile, '123456'))).toMatchObject({ code: 'code_expired' });
  });

  test('is sent five times an hour', async () => {
    const body = { mobile: nextMobile() };
    const sends = await Promise.allSettled(
      Array.from({ length: 7 }, () => server.connect().requestCode({ body })),
    );
    expect(sends.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
    const refused = await server.app.inject({ method: 'POST', url: '/auth/code', payload: body });
    expect([refused.json().code, refused.headers['retry-after']]).toEqual([
      'too_many_codes',
      '3600',
    ]);
    await server.advanceClock(HOUR);
    await expect(visitor.requestCode({ body })).resolves.toHaveProperty('expiresAt');
  });
});

describe('a token', () => {
  test('ends at sign-out', async () => {
    const { api } = await signUp(server);
    await api.signOut();
    expect(await refusalOf(api.getMe())).toMatchObject({ status: 401 });
  });

  test('lasts 90 days from its last use', async () => {
    const [regular, absent] = [await signUp(server), await signUp(server)];
    await server.advanceClock(89 * DAY);
    await regular.api.getMe();
    await server.advanceClock(DAY);
    expect((await regular.api.getMe()).id).toBe(regular.id);
    expect(await refusalOf(absent.api.getMe())).toMatchObject({ status: 401 });
  });
});

test("codes from a night that the stand-in's clock has gone back from do not count", async () => {
  const body = { mobile: nextMobile() };
  for (let sent = 0; sent < 5; sent += 1) await visitor.requestCode({ body });
  await server.advanceClock(-5);
  expect((await refusalOf(visitor.requestCode({ body }))).code).toBe('too_many_codes');
  await server.advanceClock(-DAY);
  expect((await signUp(server, body)).mobile).toBe(body.mobile);
});
