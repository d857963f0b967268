import * as ImagePicker from 'expo-image-picker';
import type { PickedFile, PickOptions } from '@/utils/mediaLimits';

export type { PickedFile, PickOptions };

/** Android's picker throws when it is asked to allow more than its own maximum. */
const MOST_THE_PICKER_COUNTS = 100;

function toPickedFile(asset: ImagePicker.ImagePickerAsset): PickedFile {
  const kind = asset.type === 'video' ? 'video' : 'photo';
  return {
    uri: asset.uri,
    name: asset.fileName ?? asset.uri.slice(asset.uri.lastIndexOf('/') + 1),
    // Android cannot send a part with no type. The server goes by the content anyway.
    mimeType: asset.mimeType ?? 'application/octet-stream',
    kind,
    width: asset.width,
    height: asset.height,
    bytes: asset.fileSize ?? null,
    durationMs: kind === 'video' && asset.duration ? Math.round(asset.duration) : null,
  };
}

/** The system's own picker, which needs no permission. Empty if it was cancelled. */
export async function pickMedia({ kinds, limit }: PickOptions): Promise<PickedFile[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: kinds.map((kind) => (kind === 'photo' ? 'images' : 'videos')),
    allowsMultipleSelection: limit !== 1,
    selectionLimit: limit !== undefined && limit <= MOST_THE_PICKER_COUNTS ? limit : 0,
    orderedSelection: true,
    // Originals are copied without decoding, keep their capture time, and hash the same each time.
    quality: 1,
    preferredAssetRepresentationMode:
      ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).slice(0, limit).map(toPickedFile);
}

/** Android may end the app while its picker is open. This gives what was picked meanwhile, once. */
export async function recoverPickedMedia(): Promise<PickedFile[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []).map(toPickedFile) : [];
}
