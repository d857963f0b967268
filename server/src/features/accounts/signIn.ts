import { isOfAge, limits, type endpoints, type Received } from '@nightlife/contract';
import { eq } from 'drizzle-orm';
import { emit, type Context } from '../../core/context';
import { users } from '../../core/database/schema';
import { Refusal } from '../../core/refusal';
import { redeemCode, sendCode } from './codes';
import { messages } from './messages';
import { readUser } from './profile';
import { startSession } from './sessions';
import { eraseIfDue, erasureTime, reactivate } from './standing';

type Verification = Received<typeof endpoints.verifyCode>['body'];

const signInScope = (mobile: string) => ({ destination: mobile, purpose: 'sign-in' });

export const sendSignInCode = (ctx: Context, mobile: string, networkAddress: string) =>
  sendCode(ctx, {
    ...signInScope(mobile),
    networkAddress,
    deliver: (code) => ctx.ports.sms.send({ to: mobile, text: messages.signIn(code) }),
  });

async function createAccount(tx: Context, { mobile, profile }: Verification): Promise<string> {
  if (!profile) throw new Refusal('profile_required', 'This number has no account yet.');
  const { name, email, dob, timeZone } = profile;
  if (!isOfAge(dob, tx.now, timeZone)) {
    const limit = limits.minimumAge;
    throw new Refusal('under_age', `You must be ${limit} or older.`, { limit });
  }
  const [user] = await tx.db
    .insert(users)
    .values({ name, email, dob, mobile, createdAt: tx.now })
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id });
  if (!user) throw new Refusal('email_taken', 'Another account uses this e-mail address.');
  await emit(tx, 'mobileClaimed', { userId: user.id, mobile });
  return user.id;
}

/** The account of this number, if it has one that may sign in. */
async function admitAccount(tx: Context, verification: Verification) {
  const [user] = await tx.db.select().from(users).where(eq(users.mobile, verification.mobile));
  if (!user || (user.deactivatedAt && (await eraseIfDue(tx, user.id)))) return undefined;
  if (user.status === 'suspended') {
    throw new Refusal('account_suspended', 'This account is suspended.');
  }
  if (user.deactivatedAt) {
    if (!verification.reactivate) {
      const erasesAt = erasureTime(user.deactivatedAt).toISOString();
      throw new Refusal('account_deactivated', 'This account is deactivated.', { erasesAt });
    }
    await reactivate(tx, user.id);
  }
  return user.id;
}

export const signIn = (ctx: Context, verification: Verification) =>
  redeemCode(ctx, { ...signInScope(verification.mobile), code: verification.code }, async (tx) => {
    const userId =
      (await admitAccount(tx, verification)) ?? (await createAccount(tx, verification));
    return { token: await startSession(tx, userId), user: await readUser(tx, userId) };
  });
