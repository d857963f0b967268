import { maskMobile, notificationTopics, type endpoints, type Received } from '@nightlife/contract';
import { and, eq, ne } from 'drizzle-orm';
import { afterCommit, emit, inTransaction, type ViewerContext } from '../../core/context';
import { violatesUnique } from '../../core/database/faults';
import { sessions, users } from '../../core/database/schema';
import { onlyRow } from '../../core/database/statement';
import { Refusal } from '../../core/refusal';
import { requireOwnUploads } from '../../rules/uploads';
import { redeemCode, sendCode } from './codes';
import { messages } from './messages';
import { readUser } from './profile';
import { endSessions } from './sessions';

type NewContact = Received<typeof endpoints.requestContactCode>['body'];
type Changes = Received<typeof endpoints.updateMe>['body'];

/** The purpose names the account, so the code signs nobody in and changes no other account. */
const changeScope = ({ viewer }: ViewerContext, { email, mobile }: NewContact) => ({
  destination: email ?? mobile ?? '',
  purpose: `change ${viewer.id}`,
});

/** Whether the value is taken is told only to someone who then proves that it is theirs. */
export function sendContactCode(ctx: ViewerContext, contact: NewContact, networkAddress: string) {
  const scope = changeScope(ctx, contact);
  const to = scope.destination;
  return sendCode(ctx, {
    ...scope,
    networkAddress,
    deliver: (code) =>
      contact.email
        ? ctx.ports.mail.send({ to, ...messages.confirmEmail(code) })
        : ctx.ports.sms.send({ to, text: messages.confirmMobile(code) }),
  });
}

function refuseIfTaken(error: unknown): never {
  if (violatesUnique(error, 'users_email_unique')) {
    throw new Refusal('email_taken', 'Another account uses this e-mail address.');
  }
  if (violatesUnique(error, 'users_mobile_unique')) {
    throw new Refusal('mobile_taken', 'Another account uses this number.');
  }
  throw error;
}

async function moveToNumber(tx: ViewerContext, mobile: string, previous: string) {
  const { id: userId, sessionId } = tx.viewer;
  await endSessions(tx, and(eq(sessions.userId, userId), ne(sessions.id, sessionId)));
  await emit(tx, 'mobileClaimed', { userId, mobile, previous });
  const text = messages.mobileChanged(maskMobile(mobile));
  afterCommit(tx, ({ ports }) => ports.sms.send({ to: previous, text }));
}

async function applyChanges(tx: ViewerContext, changes: Changes) {
  const isViewer = eq(users.id, tx.viewer.id);
  const stored = onlyRow(await tx.db.select().from(users).where(isViewer).for('no key update'));
  const { name, email, mobile, notifications, avatarId = stored.avatarId } = changes;
  const isNewAvatar = avatarId !== stored.avatarId;
  if (isNewAvatar && avatarId) {
    await requireOwnUploads(tx, 'avatarId', [avatarId], { photosOnly: true });
  }
  const mutedTopics = notificationTopics.filter(
    (topic) => !(notifications?.[topic] ?? !stored.mutedTopics.includes(topic)),
  );
  await tx.db
    .update(users)
    .set({ name, email, mobile, avatarId, mutedTopics })
    .where(isViewer)
    .catch(refuseIfTaken);
  if (isNewAvatar && stored.avatarId) {
    await emit(tx, 'mediaReleased', { mediaIds: [stored.avatarId] });
  }
  if (mobile && mobile !== stored.mobile) await moveToNumber(tx, mobile, stored.mobile);
  return readUser(tx, tx.viewer.id);
}

export function updateProfile(ctx: ViewerContext, changes: Changes) {
  const apply = (tx: ViewerContext) => applyChanges(tx, changes);
  const { email, mobile, code = '' } = changes;
  if (!email && !mobile) return inTransaction(ctx, apply);
  return redeemCode(ctx, { ...changeScope(ctx, changes), code }, apply);
}
