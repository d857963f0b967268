import type { Author, AuthorType } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { Operand } from '../core/database/statement';
import { fileKeyOf, thumbUrl } from './media';

export type StoredAuthor = Omit<Author, 'avatarUrl'> & { avatarKey: string | null };

const from = (type: AuthorType, table: string, picture: string, id: Operand<string>) => sql`(
  select json_build_object('type', ${sql.raw(`'${type}'`)}, 'id', _a.id, 'name', _a.name,
    'avatarKey', ${fileKeyOf(sql.raw(`_a.${picture}`))})
  from ${sql.raw(table)} _a where _a.id = ${id})`;

/** A person, venue or promoter as a `StoredAuthor` value, or null. */
export const storedAuthor = (type: Operand<AuthorType>, id: Operand<string>) =>
  sql<StoredAuthor>`case ${type}::text
    when 'user' then ${from('user', 'users', 'avatar_id', id)}
    when 'venue' then ${from('venue', 'venues', 'cover_id', id)}
    when 'promoter' then ${from('promoter', 'promoters', 'avatar_id', id)} end`;

export const authorView = (
  origin: string,
  { type, id, name, avatarKey }: StoredAuthor,
): Author => ({
  type,
  id,
  name,
  avatarUrl: thumbUrl(origin, avatarKey),
});
