import type { AuthorType } from '@nightlife/contract';
import type { ViewerContext } from '../../core/context';
import { invalidField, notAllowed } from '../../core/refusal';
import { requireManager } from '../../rules/permissions';

export interface Voice {
  authorType: AuthorType;
  authorId: string;
}

/** Who a post or comment speaks as: the viewer, or a venue or promoter that they manage. */
export async function requireVoice(
  ctx: ViewerContext,
  { authorType = 'user', authorId }: Partial<Voice>,
): Promise<Voice> {
  if (authorType === 'user') {
    if (authorId && authorId !== ctx.viewer.id) throw notAllowed('Speak only as yourself.');
    return { authorType, authorId: ctx.viewer.id };
  }
  if (!authorId) throw invalidField('authorId', 'required', `Say which ${authorType} speaks.`);
  await requireManager(ctx, authorType, authorId);
  return { authorType, authorId };
}
