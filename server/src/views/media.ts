import type { Media } from '@nightlife/contract';
import { sql, type SQLWrapper } from 'drizzle-orm';
import type { media } from '../core/database/schema';

export type StoredMedia = Pick<
  typeof media.$inferSelect,
  'id' | 'fileKey' | 'kind' | 'status' | 'width' | 'height' | 'durationMs' | 'thumbhash'
>;

/** The upload with this id as a `StoredMedia` value, or null. */
export const storedMedia = (mediaId: SQLWrapper) => sql<StoredMedia | null>`(
  select json_build_object('id', _m.id, 'fileKey', _m.file_key, 'kind', _m.kind,
    'status', _m.status, 'width', _m.width, 'height', _m.height, 'durationMs', _m.duration_ms,
    'thumbhash', _m.thumbhash)
  from media _m where _m.id = ${mediaId})`;

export const fileKeyOf = (mediaId: SQLWrapper) =>
  sql<string | null>`(select _m.file_key from media _m where _m.id = ${mediaId})`;

const fileUrl = (origin: string, fileKey: string, name: string) =>
  `${origin}/files/${fileKey}/${name}`;

export const thumbUrl = (origin: string, fileKey: string | null) =>
  fileKey === null ? null : fileUrl(origin, fileKey, 'thumb.jpg');

export function mediaView(origin: string, stored: StoredMedia): Media {
  const { id, fileKey, kind, status, width, height, durationMs, thumbhash } = stored;
  return {
    id,
    status,
    kind,
    url: fileUrl(origin, fileKey, kind === 'video' ? 'video.mp4' : 'photo.jpg'),
    displayUrl: fileUrl(origin, fileKey, 'display.jpg'),
    thumbUrl: fileUrl(origin, fileKey, 'thumb.jpg'),
    thumbhash,
    width,
    height,
    durationMs: durationMs ?? undefined,
  };
}
