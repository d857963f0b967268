export const ticketingEndpoints = {};
