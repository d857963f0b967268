export const moderationEndpoints = {};
