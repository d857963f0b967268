import { Directory, File, Paths } from 'expo-file-system';

// Kept by id and not by URI, because iOS moves an app's folders when it updates the app.
const folder = () => new Directory(Paths.document, 'uploads');
const fileOf = (id: string) => new File(folder(), id);

/** Copies a pick out of the cache, which the system may empty at any time. */
export async function keepPick(id: string, uri: string): Promise<void> {
  folder().create({ idempotent: true });
  await new File(uri).copy(fileOf(id));
}

export function uriOfPick(id: string): string | undefined {
  const file = fileOf(id);
  return file.exists ? file.uri : undefined;
}

export function dropPick(id: string): void {
  if (uriOfPick(id)) fileOf(id).delete();
}

export function dropAllPicks(): void {
  if (folder().exists) folder().delete();
}
