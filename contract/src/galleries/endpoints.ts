export const galleryEndpoints = {};
