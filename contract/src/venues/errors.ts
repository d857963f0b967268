export const venueErrors = { not_eligible: 403 } as const;
