export const venueErrors = {} as const;
