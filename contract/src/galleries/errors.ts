export const galleryErrors = {} as const;
