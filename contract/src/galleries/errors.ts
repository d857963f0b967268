export const galleryErrors = {
  gallery_not_open: 409,
  gallery_cancelled: 409,
  gallery_full: 409,
  gallery_video_too_long: 422,
  removed_on_request: 409,
} as const;
