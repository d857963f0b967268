import { limits } from '@nightlife/contract';
import { MINUTE } from '../../core/clock';
import type { Context } from '../../core/context';
import { Refusal } from '../../core/refusal';

export const unsupportedFile = () =>
  new Refusal(
    'unsupported_file',
    'Upload a JPEG, PNG, WebP, HEIC, AVIF or GIF photo, or an MP4, MOV or WebM video.',
  );

export const damagedFile = () =>
  new Refusal('damaged_file', 'This file is damaged or incomplete, so it cannot be read.');

export const fileTooLarge = (what: string, limit: number) =>
  new Refusal('file_too_large', `A ${what} is at most ${limit / 1024 / 1024} MB.`, { limit });

export const tooManyPixels = (limit: number) =>
  new Refusal('too_many_pixels', `A picture of this type is at most ${limit / 1e6} megapixels.`, {
    limit,
  });

export function videoOverLimit(): Refusal {
  const limit = limits.galleryVideoMs;
  const message = `A video is at most ${limit / MINUTE} minutes long.`;
  return new Refusal('video_over_limit', message, { limit });
}

/** Logs the cause for the operator, and tells the client only to try again. */
export function storageFault({ log }: Pick<Context, 'log'>, err: unknown): Refusal {
  log.error({ err }, 'File storage failed');
  return new Refusal('storage_unavailable', 'Files cannot be stored or read just now. Try again.');
}

/** Native libraries give the system's error as text only. */
export const isDiskFault = (error: unknown) =>
  error instanceof Error &&
  /ENOSPC|EDQUOT|EROFS|No space left|quota exceeded|unable to (open for )?write|write error/i.test(
    error.message,
  );
