import { act, fireEvent, screen } from '@testing-library/react-native';
import { ApiError } from '@/services/api';
import { uploadFile } from '@/services/api/upload';
import { pickMedia } from '@/services/device/picker';
import { renderInApp } from '@/test/render';
import { PhotoField } from './PhotoField';

jest.mock('@/services/api/upload');
jest.mock('@/services/device/picker');

const file = { uri: 'file:///cache/a.jpg', kind: 'photo', bytes: 9, durationMs: null };
const upload = jest.mocked(uploadFile);
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function pickInto(picked = file) {
  jest.mocked(pickMedia).mockResolvedValue([picked]);
  const calls = { onChange: jest.fn(), onBusyChange: jest.fn() };
  renderInApp(<PhotoField label="Flyer" value={null} {...calls} />);
  await press('Add photo: Flyer');
  return calls;
}

beforeEach(() => upload.mockReset());

test('a failed upload keeps the pick for a retry', async () => {
  const photo = { id: 'uploaded', kind: 'photo' };
  upload.mockRejectedValueOnce(new ApiError('network')).mockResolvedValueOnce(photo);
  const { onChange, onBusyChange } = await pickInto();
  screen.getByText(/Couldn’t reach Nightlife/);
  await press('Try again');
  expect(onChange.mock.calls).toEqual([[photo]]);
  expect(upload.mock.lastCall[0]).toBe(file);
  expect(onBusyChange).not.toHaveBeenLastCalledWith(true);
});

test('cancelling stops the upload and frees the form', async () => {
  upload.mockReturnValue(new Promise(() => {}));
  const { onBusyChange } = await pickInto();
  await press('Cancel');
  expect(upload.mock.lastCall[1].signal.aborted).toBe(true);
  expect(onBusyChange.mock.calls).toEqual([[true], [false]]);
});

test('a photo over the limit is refused without being sent', async () => {
  await pickInto({ ...file, bytes: 61 * 1024 * 1024 });
  screen.getByText(/up to 60 MB/);
  expect(upload).not.toHaveBeenCalled();
});
