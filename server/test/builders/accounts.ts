// A builder takes a `world`: anything whose `connect(token?)` gives a contract client, so the same
// builders serve the server's tests and the browser's.

const AREA_CODES = [415, 212, 213, 312, 305, 206, 202, 617, 702, 713, 404, 503, 512, 602, 615];
let numbersUsed = 0;

/** 555-0100 to 555-0199 are reserved for fiction. */
export function nextMobile() {
  const index = numbersUsed++;
  const areaCode = AREA_CODES[Math.floor(index / 100) % AREA_CODES.length];
  return `+1${areaCode}55501${String(index % 100).padStart(2, '0')}`;
}

export async function signIn(world, mobile, extra = {}) {
  const visitor = world.connect();
  await visitor.requestCode({ body: { mobile } });
  const { token, user } = await visitor.verifyCode({ body: { mobile, code: '123456', ...extra } });
  return { id: user.id, mobile: user.mobile, token, user, api: world.connect(token) };
}

export function signUp(world, { mobile = nextMobile(), ...profile } = {}) {
  const digits = mobile.replace(/\D/g, '');
  return signIn(world, mobile, {
    profile: {
      name: `Guest ${digits.slice(-3)}`,
      email: `guest${digits}@example.com`,
      dob: '1995-05-17',
      ...profile,
    },
  });
}

export async function signUpOrganiser(world, { mobile = nextMobile(), ...profile } = {}) {
  await world.connect().grantOrganiser({ body: { mobile } });
  return signUp(world, { mobile, ...profile });
}

export const deactivate = (account) => account.api.deactivate({ body: { confirm: 'DEACTIVATE' } });

/** Gives the account with a new token: the old one ended at deactivation. */
export const reactivate = (world, account) => signIn(world, account.mobile, { reactivate: true });
