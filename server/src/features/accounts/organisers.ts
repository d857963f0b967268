import { normaliseMobile } from '@nightlife/contract';
import { eq } from 'drizzle-orm';
import { inTransaction, type Context } from '../../core/context';
import { organiserGrants, users } from '../../core/database/schema';
import type { OperatorCommand } from '../../core/feature';
import { invalidField } from '../../core/refusal';

export function grantOrganiser(ctx: Context, mobile: string): Promise<void> {
  return inTransaction(ctx, async ({ db }) => {
    const granted = await db
      .update(users)
      .set({ isOrganiser: true })
      .where(eq(users.mobile, mobile))
      .returning({ id: users.id });
    if (!granted.length) await db.insert(organiserGrants).values({ mobile }).onConflictDoNothing();
  });
}

export async function claimOrganiserGrant(tx: Context, { mobile }: { mobile: string }) {
  const waiting = await tx.db
    .delete(organiserGrants)
    .where(eq(organiserGrants.mobile, mobile))
    .returning();
  if (waiting.length) await grantOrganiser(tx, mobile);
}

export const grantOrganiserCommand: OperatorCommand = {
  usage: 'grant-organiser <number...>',
  summary: 'make a mobile number an organiser, now or when it signs up',
  async run(ctx, parts) {
    const mobile = normaliseMobile(parts.join(' '));
    if (!mobile) {
      const message = 'Give a mobile number with its country code, like +1 415 555 0134.';
      throw invalidField('number', 'invalid_mobile', message);
    }
    await grantOrganiser(ctx, mobile);
    return `${mobile} is an organiser.`;
  },
};
