import type { ShareKind } from '@nightlife/contract';

export const shareUrl = (origin: string, kind: ShareKind, id: string) =>
  `${origin}/s/${kind}/${id}`;
