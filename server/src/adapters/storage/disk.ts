import type { Storage } from '../../core/ports/storage';

export const diskStorage = (folder: string): Storage => ({ folder });
