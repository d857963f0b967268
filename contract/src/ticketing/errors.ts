export const ticketingErrors = {} as const;
