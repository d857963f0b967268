import { REMOVAL_ANSWER_HOURS } from '@nightlife/contract';
import { eq } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { users } from '../../core/database/schema';
import { mediaView } from '../../views/media';
import { openReports, overdueRemovals, type Case } from './cases';

const REASONS_SHOWN = 5;

/** Users' text must not move the cursor, reorder the line or pose as a line of ours. */
export const quoted = (text: string) =>
  JSON.stringify(text.replace(/[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+/gu, ' '));

function describe(
  origin: string,
  { type, id, since, author, accountId, text, media, reasons }: Case,
) {
  const more = reasons.length - REASONS_SHOWN;
  return [
    `${type} ${id}, waiting since ${since.slice(0, 16).replace('T', ' ')} UTC`,
    author && `  by      ${author.type} ${quoted(author.name)}, account ${accountId ?? 'erased'}`,
    text && `  ${type === 'media' ? 'event' : 'text '}   ${quoted(text)}`,
    ...media.map((stored) => `  file    ${mediaView(origin, stored).url}`),
    ...reasons.slice(0, REASONS_SHOWN).map((reason) => `  reason  ${quoted(reason)}`),
    more > 0 && `  and ${more} more`,
  ]
    .filter(Boolean)
    .join('\n');
}

const section = (title: string, entries: string[], next: string) =>
  entries.length ? [`${title}: ${entries.length}`, ...entries, next] : [];

export async function listCases(ctx: Context): Promise<string> {
  const described = (cases: Case[]) => cases.map((each) => describe(ctx.origin, each));
  const suspended = await ctx.db.select().from(users).where(eq(users.status, 'suspended'));
  const waiting = [
    ...section(
      'Reported',
      described(await openReports(ctx)),
      'Answer with: nightlife reports remove ID, dismiss ID or suspend ACCOUNT',
    ),
    ...section(
      `Removal requests unanswered for ${REMOVAL_ANSWER_HOURS} hours`,
      described(await overdueRemovals(ctx)),
      'Answer with: nightlife reports remove ID, or nightlife keep-media ID',
    ),
  ];
  return [
    ...(waiting.length ? waiting : ['Nothing is waiting.']),
    ...section(
      'Suspended accounts',
      suspended.map(({ id, name }) => `${id} ${quoted(name)}`),
      'Restore one with: nightlife reports lift ACCOUNT',
    ),
  ].join('\n\n');
}
