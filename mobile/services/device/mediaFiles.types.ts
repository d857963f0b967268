import type { Media } from '@nightlife/contract';

export interface RemoteFile extends Pick<Media, 'url' | 'kind'> {
  /** With its extension. */
  name: string;
}

export const mimeTypes = { photo: 'image/jpeg', video: 'video/mp4' } as const;

/** Says which step of saving or sharing went wrong. */
export class FileFault extends Error {
  constructor(readonly problem: 'download' | 'library' | 'processing') {
    super(problem);
  }
}
