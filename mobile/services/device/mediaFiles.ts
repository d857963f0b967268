import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { FileFault, mimeTypes, type RemoteFile } from './mediaFiles.types';

export const savesTo: 'library' | 'downloads' = 'library';

const UNIFORM_TYPES = { photo: 'public.jpeg', video: 'public.mpeg-4' } as const;

const sharingFolder = () => new Directory(Paths.cache, 'sharing');

async function download(folder: Directory, { url, name }: RemoteFile, signal?: AbortSignal) {
  const file = new File(folder, name);
  try {
    folder.create({ idempotent: true });
    await File.downloadFileAsync(url, file, { idempotent: true, signal });
    return file;
  } catch {
    // Android leaves what it had received.
    if (file.exists) file.delete();
    throw new FileFault('download');
  }
}

/** Asks to add to the photo library, and never to read it. */
export const askToSave = async () => (await requestPermissionsAsync(true, [])).granted;

export async function saveFile(remote: RemoteFile, signal?: AbortSignal): Promise<void> {
  const file = await download(new Directory(Paths.cache, 'saving'), remote, signal);
  try {
    await Asset.create(file.uri);
  } catch {
    throw new FileFault('library');
  } finally {
    file.delete();
  }
}

export function forgetSharedFile(): void {
  const folder = sharingFolder();
  if (folder.exists) folder.delete();
}

/** The copy stays until the next share, because the receiving app may read it much later. */
export async function shareFile(remote: RemoteFile, signal?: AbortSignal): Promise<void> {
  forgetSharedFile();
  const file = await download(sharingFolder(), remote, signal);
  await shareAsync(file.uri, { mimeType: mimeTypes[remote.kind], UTI: UNIFORM_TYPES[remote.kind] });
}
