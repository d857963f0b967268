import type { MediaFileName } from '@nightlife/contract';
import type { media } from '../../core/database/schema';

/** A video as it was sent, kept only until it is converted, and never served. */
export const SOURCE = 'source';

export type FileName = MediaFileName | typeof SOURCE;

/** What processing made of an upload. Its files wait in the scratch folder under these names. */
export type Prepared = { files: FileName[] } & Pick<
  typeof media.$inferInsert,
  'kind' | 'status' | 'width' | 'height' | 'durationMs' | 'thumbhash' | 'capturedAt'
>;

export const storageKey = (fileKey: string, name: FileName) => `${fileKey}/${name}`;
