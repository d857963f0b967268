import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import * as settings from '@/services/device/settings';
import { confirm, showActions, showToast } from '@/services/overlays';
import { disk, File } from '@/test/fileSystem';
import { renderInApp } from '@/test/render';
import { ItemViewer } from './ItemViewer';

jest.mock('expo-file-system', () => require('@/test/fileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('@/services/device/settings');
jest.mock('@/services/overlays');
// The gestures run in the browser tests; here only the footer matters.
jest.mock('@/components/viewer/MediaViewer', () => ({
  MediaViewer: ({ items, index, renderFooter }) => renderFooter(items[index]),
}));

const gallery = { eventId: 'event', title: 'Afterglow', timeZone: 'America/Los_Angeles' };
const photo = {
  id: '9f3c0000',
  kind: 'photo',
  status: 'ready',
  url: 'https://nightlife.example/files/no-extension',
  takenAt: '2027-03-06T07:10:42.000Z',
};
const NAME = 'Afterglow-2027-03-05-231042-9f3c';

function press(label, item = photo) {
  renderInApp(<ItemViewer gallery={gallery} items={[item]} index={0} onClose={jest.fn()} />);
  fireEvent.press(screen.getByRole('button', { name: label }));
}

const toasted = (words) =>
  waitFor(() => expect(showToast).toHaveBeenCalledWith(expect.stringContaining(words)));

beforeEach(() => {
  jest.clearAllMocks();
  disk.clear();
  requestPermissionsAsync.mockResolvedValue({ granted: true });
});

test('saving asks only to add, downloads under a .jpg name, and leaves no copy', async () => {
  press('Save');
  await toasted('Saved to your photos');
  const uri = `file:///cache/saving/${NAME}.jpg`;
  expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
  expect(File.downloadFileAsync.mock.calls).toEqual([
    [photo.url, { uri }, { idempotent: true, signal: expect.any(AbortSignal) }],
  ]);
  expect(Asset.create.mock.calls).toEqual([[uri]]);
  expect([...disk]).toEqual([]);
});

test('a refusal explains itself, offers Settings and downloads nothing', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  confirm.mockResolvedValue(true);
  press('Save');
  await waitFor(() => expect(settings.openSettings).toHaveBeenCalledTimes(1));
  expect(confirm.mock.calls[0][0]).toMatchObject({ confirmLabel: 'Open Settings' });
  expect(File.downloadFileAsync).not.toHaveBeenCalled();
});

test('half a download is deleted and never saved', async () => {
  File.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
    disk.add(file.uri);
    throw new Error('connection reset');
  });
  press('Save');
  await toasted('The download failed');
  expect(Asset.create).not.toHaveBeenCalled();
  expect([...disk]).toEqual([]);
});

test('a video that is still being converted says so', async () => {
  press('Save', { ...photo, kind: 'video', status: 'processing' });
  await toasted('still being prepared');
  expect(File.downloadFileAsync).not.toHaveBeenCalled();
});

test.each([
  ['photo', 'jpg', { mimeType: 'image/jpeg', UTI: 'public.jpeg' }],
  ['video', 'mp4', { mimeType: 'video/mp4', UTI: 'public.mpeg-4' }],
])('a %s is shared as a local file, with no permission', async (kind, extension, options) => {
  disk.add('file:///cache/sharing/earlier.jpg');
  press('Share', { ...photo, kind });
  showActions.mock.calls[0][0].find(({ label }) => label === `Share the ${kind}`).onPress();
  const uri = `file:///cache/sharing/${NAME}.${extension}`;
  await waitFor(() => expect(shareAsync.mock.calls).toEqual([[uri, options]]));
  expect([...disk]).toEqual([uri]);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});
