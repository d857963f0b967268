import { notificationTopics, type User } from '@nightlife/contract';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { media, users } from '../../core/database/schema';
import { onlyRow } from '../../core/database/statement';
import { managesAnyHost } from '../../rules/permissions';
import { thumbUrl } from '../../views/media';

export async function readUser({ db, origin }: Context, userId: string): Promise<User> {
  const { user, avatarKey, isManager, isScanner } = onlyRow(
    await db
      .select({
        user: users,
        avatarKey: media.fileKey,
        isManager: managesAnyHost(userId),
        isScanner: sql<boolean>`exists (select from scanner_assignments where user_id = ${userId})`,
      })
      .from(users)
      .leftJoin(media, eq(media.id, users.avatarId))
      .where(eq(users.id, userId)),
  );
  return {
    id: user.id,
    name: user.name,
    email: user.email,
    mobile: user.mobile,
    // An account exists only once a code has proved its number.
    mobileVerified: true,
    dob: user.dob,
    avatarUrl: thumbUrl(origin, avatarKey),
    roles: [
      'socialite',
      ...(user.isOrganiser || isManager ? (['organiser'] as const) : []),
      ...(isScanner ? (['scanner'] as const) : []),
    ],
    status: user.status,
    notifications: Object.fromEntries(
      notificationTopics.map((topic) => [topic, !user.mutedTopics.includes(topic)]),
    ) as User['notifications'],
    createdAt: user.createdAt.toISOString(),
  };
}
