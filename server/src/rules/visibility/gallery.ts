import { REMOVAL_ANSWER_HOURS } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import { before, HOUR } from '../../core/clock';
import type { Operand } from '../../core/database/statement';
import { eventPublic } from './events';
import { notReported, type ViewerId } from './people';

/** Anyone may open the gallery of an event that is public, so a draft has none even for its team. */
export const galleryVisible = (eventId: Operand<string>) => sql`exists (select from events _ge
  where _ge.id = ${eventId} and ${eventPublic('_ge')})`;

/**
 * The viewer has neither hidden nor reported this item. A gallery belongs to its event, so what
 * becomes of the uploader's account changes only the credit.
 */
export const notHidden = (viewerId: ViewerId, itemId: Operand<string>) => sql`(
  not exists (select from hidden_media _h where _h.user_id = ${viewerId} and _h.item_id = ${itemId})
  and ${notReported(viewerId, itemId)})`;

export const galleryItemVisible = (
  viewerId: ViewerId,
  item: { id: Operand<string>; eventId: Operand<string> },
) => sql`(${galleryVisible(item.eventId)} and ${notHidden(viewerId, item.id)})`;

/** For a row of `removal_requests`: its organisers have left it for the operator. */
export const removalOverdue = (
  request: { createdAt: Operand<Date>; keptAt: Operand<Date | null> },
  now: Date,
) => sql`(${request.keptAt} is null
  and ${request.createdAt} <= ${before(now, REMOVAL_ANSWER_HOURS * HOUR).toISOString()})`;
