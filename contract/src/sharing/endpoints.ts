export const sharingEndpoints = {};
