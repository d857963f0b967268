/** A phone's bundle is not split. */
export function deferSharedChunk(): void {}
