import { limits, type Media } from '@nightlife/contract';

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  kind: Media['kind'];
  /** 0 where the picker cannot tell. */
  width: number;
  height: number;
  bytes: number | null;
  durationMs: number | null;
}

export interface PickOptions {
  kinds: Media['kind'][];
  /** Without one, any number may be picked. */
  limit?: number;
}

export interface BrokenLimit {
  code: 'file_too_large' | 'video_over_limit';
  limit: number;
}

/** Spares a long upload that would be refused. What the picker cannot tell, the server decides. */
export function checkPickedFile(
  { kind, bytes, durationMs }: Pick<PickedFile, 'kind' | 'bytes' | 'durationMs'>,
  maxVideoMs: number = limits.galleryVideoMs,
): BrokenLimit | null {
  const maxBytes = kind === 'video' ? limits.videoBytes : limits.photoBytes;
  if ((durationMs ?? 0) > maxVideoMs + limits.videoSlackMs) {
    return { code: 'video_over_limit', limit: maxVideoMs };
  }
  return (bytes ?? 0) > maxBytes ? { code: 'file_too_large', limit: maxBytes } : null;
}
