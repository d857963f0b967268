import type { PickedFile } from '@/utils/mediaLimits';

export type LocalFile = Pick<PickedFile, 'uri' | 'name' | 'mimeType'>;

/** React Native streams a part given by its URI straight from the disk. */
export async function fileForm({ uri, name, mimeType }: LocalFile): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name, type: mimeType } as unknown as Blob);
  return form;
}
