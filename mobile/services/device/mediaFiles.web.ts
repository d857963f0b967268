import { FileFault, mimeTypes, type RemoteFile } from './mediaFiles.types';

export const savesTo: 'library' | 'downloads' = 'downloads';

/** The browser reads the link some time after the click. */
const LINK_LIFETIME_MS = 60_000;

async function download({ url, name, kind }: RemoteFile, signal?: AbortSignal): Promise<File> {
  const bytes = await fetch(url, { signal })
    .then((response) => (response.ok ? response.blob() : undefined))
    .catch(() => undefined);
  if (!bytes) throw new FileFault('download');
  return new File([bytes], name, { type: mimeTypes[kind] });
}

function offerAsDownload(file: File) {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFETIME_MS);
}

export const askToSave = () => Promise.resolve(true);

export async function saveFile(remote: RemoteFile, signal?: AbortSignal): Promise<void> {
  offerAsDownload(await download(remote, signal));
}

export function forgetSharedFile(): void {}

/** Where the browser has no share sheet, or will not open it, the file is downloaded. */
export async function shareFile(remote: RemoteFile, signal?: AbortSignal): Promise<void> {
  const file = await download(remote, signal);
  if (!navigator.canShare?.({ files: [file] })) return offerAsDownload(file);
  await navigator.share({ files: [file] }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') offerAsDownload(file);
  });
}
