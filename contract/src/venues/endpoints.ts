export const venueEndpoints = {};
