import type { AuthorType } from '@nightlife/contract';
import { boolean, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { ownedByUser } from './accounts';
import { instant, primaryId, storedCount } from './columns';

export const posts = pgTable('posts', {
  id: primaryId(),
  authorType: text().$type<AuthorType>().notNull(),
  authorId: uuid().notNull(),
  text: text().notNull(),
  isPromotion: boolean().notNull().default(false),
  promoEndsAt: instant(),
  likeCount: storedCount(),
  commentCount: storedCount(),
  createdAt: instant().notNull(),
});

export const comments = pgTable('comments', {
  id: primaryId(),
  postId: uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' }),
  userId: ownedByUser(),
  text: text().notNull(),
  createdAt: instant().notNull(),
});
