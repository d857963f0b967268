export const eventErrors = {
  promoter_not_approved: 403,
  event_cancelled: 409,
  event_ended: 409,
  event_not_published: 409,
  event_has_guests: 409,
} as const;
