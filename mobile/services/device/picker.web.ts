import { i18n } from '@/services/i18n';
import { showToast } from '@/services/overlays';
import type { PickedFile, PickOptions } from '@/utils/mediaLimits';

// Not expo-image-picker: on the web it decodes every photo at once, and fails the whole selection
// over one file whose type the browser does not know, such as HEIC on Windows.

export type { PickedFile, PickOptions };

const ACCEPTED = { photo: 'image/*,.heic,.heif', video: 'video/*,.mov' };
const MEASURE_WITHIN_MS = 5000;

type Measures = Pick<PickedFile, 'width' | 'height' | 'durationMs'>;
const UNMEASURED: Measures = { width: 0, height: 0, durationMs: null };

function chooseFiles({ kinds, limit }: PickOptions): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = kinds.map((kind) => ACCEPTED[kind]).join();
  input.multiple = limit !== 1;
  // Safari forgets an input that is not in the document.
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}

function measureVideo(uri: string): Promise<Measures> {
  const video = document.createElement('video');
  return new Promise<Measures>((resolve) => {
    setTimeout(resolve, MEASURE_WITHIN_MS, UNMEASURED);
    video.onerror = () => resolve(UNMEASURED);
    video.onloadedmetadata = () =>
      resolve({
        width: video.videoWidth,
        height: video.videoHeight,
        durationMs: Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : null,
      });
    video.preload = 'metadata';
    video.src = uri;
  }).finally(() => {
    video.removeAttribute('src');
    video.load();
  });
}

async function toPickedFile(file: File): Promise<PickedFile> {
  const uri = URL.createObjectURL(file);
  const isVideo = file.type.startsWith('video/') || /\.(mov|mp4|m4v|webm)$/i.test(file.name);
  return {
    uri,
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
    kind: isVideo ? 'video' : 'photo',
    bytes: file.size,
    ...(isVideo ? await measureVideo(uri) : UNMEASURED),
  };
}

export async function pickMedia(options: PickOptions): Promise<PickedFile[]> {
  const chosen = await chooseFiles(options);
  const files = chosen.slice(0, options.limit);
  if (files.length < chosen.length) showToast(i18n.t('media.tookFirst', { count: files.length }));
  return Promise.all(files.map(toPickedFile));
}

export const recoverPickedMedia = async (): Promise<PickedFile[]> => [];
