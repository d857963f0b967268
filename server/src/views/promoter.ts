import type { Promoter } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import { promoters } from '../core/database/schema';
import { managesHost } from '../rules/permissions';
import { fileKeyOf, thumbUrl } from './media';
import { shareUrl } from './shareUrl';

/** The select list for `promoterView`, in a query that reads the `promoters` table. */
export const promoterColumns = (viewerId: string) => ({
  id: promoters.id,
  ownerId: promoters.ownerId,
  name: promoters.name,
  bio: promoters.bio,
  followerCount: promoters.followerCount,
  avatarKey: fileKeyOf(sql`promoters.avatar_id`),
  following: sql<boolean>`exists (
    select from follows _f where _f.user_id = ${viewerId} and _f.target_id = promoters.id)`,
  canManage: managesHost(viewerId, sql`promoters.id`),
});

export type StoredPromoter = Pick<Promoter, 'id' | 'ownerId' | 'name' | 'bio' | 'followerCount'> &
  Promoter['viewer'] & { avatarKey: string | null };

export const promoterView = (origin: string, stored: StoredPromoter): Promoter => ({
  id: stored.id,
  ownerId: stored.ownerId,
  name: stored.name,
  bio: stored.bio,
  avatarUrl: thumbUrl(origin, stored.avatarKey),
  followerCount: stored.followerCount,
  shareUrl: shareUrl(origin, 'promoter', stored.id),
  viewer: { following: stored.following, canManage: stored.canManage },
});
