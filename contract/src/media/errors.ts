export const mediaErrors = {
  /** `details.limit` is in bytes. */
  file_too_large: 413,
  /** `details.limit` is in pixels. */
  too_many_pixels: 413,
  /** `details.limit` is in milliseconds. */
  video_over_limit: 413,
  unsupported_file: 415,
  damaged_file: 415,
  /** `details.limit` is uploads an hour. */
  too_many_uploads: 429,
  /** `details.limit` is bytes a day. */
  upload_allowance_used: 429,
  storage_unavailable: 503,
} as const;
