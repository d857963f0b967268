import type { TicketTypeOffer } from '@nightlife/contract';

/**
 * What one feature tells the others. Reactions run in the transaction that emits, so a write that
 * spans features is atomic while each feature still writes only its own tables.
 */
export interface Happenings {
  /** A number was proved, at sign-up or by a change. What was granted to it joins the account. */
  mobileClaimed: { userId: string; mobile: string; previous?: string };
  /** Deactivated or suspended: its part in every count leaves. */
  accountHidden: { userId: string };
  accountRestored: { userId: string };
  /** About to be deleted. It is already hidden, so counts need no change. */
  accountErased: { userId: string };

  postCreated: { postId: string };
  commentAdded: { commentId: string };

  followChanged: { userId: string; hostId: string; following: boolean };
  followersChanged: { promoterId: string; by: number };
  venueMoved: { venueId: string };
  teamInvited: { invitationId: string };

  eventPublished: { eventId: string };
  /** A published event's time or venue changed. */
  eventChanged: { eventId: string };
  eventCancelled: { eventId: string };
  /** An organiser saved an event's ticket types. Ticketing keeps them, and may refuse. */
  ticketTypesOffered: { eventId: string; ticketTypes: TicketTypeOffer[] };

  /** An event's gallery got its first item. */
  galleryOpened: { eventId: string };
  removalRequested: { eventId: string; itemId: string };

  /** These uploads lost a use. The files of any that nothing else uses are deleted. */
  mediaReleased: { mediaIds: string[] };
  mediaFailed: { mediaId: string };

  /** The operator removed a post, comment or gallery item. */
  contentTakenDown: { targetType: 'post' | 'comment' | 'media'; targetId: string };
  suspensionSet: { userId: string; suspended: boolean };
}
