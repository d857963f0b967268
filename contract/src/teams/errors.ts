export const teamErrors = { too_many_invitations: 409 } as const;
