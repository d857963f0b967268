// A page's hold on a picked file ends with the page.
const uris = new Map<string, string>();

export function keepPick(id: string, uri: string): Promise<void> {
  uris.set(id, uri);
  return Promise.resolve();
}

export const uriOfPick = (id: string): string | undefined => uris.get(id);

export const dropPick = (id: string): void => void uris.delete(id);

export const dropAllPicks = (): void => uris.clear();
