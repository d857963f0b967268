const KB = 1024;
const MB = 1024 * KB;

/** Text lengths count graphemes. */
export const limits = {
  nameLength: 80,
  titleLength: 120,
  descriptionLength: 2000,
  bioLength: 500,
  addressLength: 200,
  searchLength: 100,
  postLength: 1000,
  commentLength: 500,
  altTextLength: 500,
  reasonLength: 500,
  bytesPerGrapheme: 40,

  minimumAge: 18,
  codeDigits: 6,
  codeMinutes: 5,
  codeTries: 5,
  codesPerHour: 5,
  codesPerNetworkHour: 300,
  sessionDays: 90,
  reactivationDays: 30,

  minRadiusKm: 1,
  defaultRadiusKm: 10,
  maxRadiusKm: 50,

  photosPerPost: 4,
  photoBytes: 60 * MB,
  baselineJpegPixels: 210e6,
  photoPixels: 64e6,
  videoBytes: 500 * MB,
  postVideoMs: 60_000,
  galleryVideoMs: 300_000,
  videoSlackMs: 500,
  galleryItems: 5000,

  ticketsPerOrder: 10,
  freeTicketsPerEvent: 10,
  holdMinutes: 10,

  jsonBytes: 256 * KB,
  defaultPage: 20,
  maxPage: 100,
  postsPerHour: 60,
  commentsPerMinute: 30,
  uploadsPerHour: 2000,
  socialiteUploadsPerHour: 100,
  socialiteUploadBytesPerDay: 2048 * MB,
  callsPerMinute: 1200,
} as const;
