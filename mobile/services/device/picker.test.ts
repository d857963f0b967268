import * as ImagePicker from 'expo-image-picker';
import { pickMedia, recoverPickedMedia } from './picker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const launch = jest.mocked(ImagePicker.launchImageLibraryAsync);
const pending = jest.mocked(ImagePicker.getPendingResultAsync);
const size = { width: 4, height: 3 };
const photo = {
  uri: 'file:///cache/a.heic',
  type: 'image',
  fileName: 'IMG_1.HEIC',
  mimeType: 'image/heic',
  fileSize: 9,
  duration: null,
  ...size,
};
const bareVideo = {
  uri: 'file:///cache/b.mov',
  type: 'video',
  fileName: null,
  duration: 60_033.3,
  ...size,
};

test('asks the system picker for originals, and fills in what it leaves out', async () => {
  launch.mockResolvedValue({ canceled: false, assets: [photo, bareVideo] });
  expect(await pickMedia({ kinds: ['photo', 'video'], limit: 4 })).toEqual([
    {
      uri: photo.uri,
      name: 'IMG_1.HEIC',
      mimeType: 'image/heic',
      kind: 'photo',
      bytes: 9,
      durationMs: null,
      ...size,
    },
    {
      uri: bareVideo.uri,
      name: 'b.mov',
      mimeType: 'application/octet-stream',
      kind: 'video',
      bytes: null,
      durationMs: 60_033,
      ...size,
    },
  ]);
  expect(launch).toHaveBeenLastCalledWith({
    mediaTypes: ['images', 'videos'],
    allowsMultipleSelection: true,
    selectionLimit: 4,
    orderedSelection: true,
    quality: 1,
    preferredAssetRepresentationMode: 'current',
    shouldDownloadFromNetwork: true,
  });
});

test.each([
  [1, false, 1],
  [undefined, true, 0],
  [4700, true, 0],
])(
  'a limit of %s is one that both systems take',
  async (limit, allowsMultipleSelection, selectionLimit) => {
    launch.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickMedia({ kinds: ['photo'], limit })).toEqual([]);
    expect(launch.mock.lastCall[0]).toMatchObject({ allowsMultipleSelection, selectionLimit });
  },
);

test('recovers a pick that outlived the app, and nothing from a failed one', async () => {
  pending.mockResolvedValueOnce({ canceled: false, assets: [photo] });
  expect(await recoverPickedMedia()).toMatchObject([{ uri: photo.uri }]);
  pending.mockResolvedValueOnce({ code: 'failed', message: '' });
  expect(await recoverPickedMedia()).toEqual([]);
});
