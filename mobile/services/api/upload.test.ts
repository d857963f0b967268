import { transport } from './transport';
import { uploadFile, waitUntilConverted } from './upload';

jest.mock('./transport');
global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

const file = { uri: 'file:///cache/a.heic', name: 'a.heic', mimeType: 'image/heic' };
const send = jest.mocked(transport);

beforeEach(() => {
  jest.useFakeTimers();
  send
    .mockReset()
    .mockImplementation(
      ({ signal }) =>
        new Promise((_, reject) => signal.addEventListener('abort', () => reject('cancelled'))),
    );
});
afterEach(() => jest.useRealTimers());

test('sends the file by its URI, as a typed part', async () => {
  send.mockResolvedValue({ id: 'uploaded' });
  expect(await uploadFile(file)).toEqual({ id: 'uploaded' });
  const [request, options] = send.mock.lastCall;
  expect(request).toMatchObject({
    method: 'POST',
    url: '/media',
    headers: { 'Content-Type': 'multipart/form-data' },
  });
  expect(request.body.getParts()).toMatchObject([
    { fieldName: 'file', uri: file.uri, name: 'a.heic', type: 'image/heic' },
  ]);
  expect(options.timeout).toBe(0);
});

test('goes on while it moves, however slowly, and times out once it stalls', async () => {
  const [onProgress, onFailure] = [jest.fn(), jest.fn()];
  void uploadFile(file, { onProgress }).catch(onFailure);
  for (const progress of [0.1, 0.2, 0.3]) {
    await jest.advanceTimersByTimeAsync(50_000);
    send.mock.lastCall[1].onUploadProgress({ progress });
  }
  expect([onProgress.mock.calls.flat(), onFailure.mock.calls]).toEqual([[0.1, 0.2, 0.3], []]);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test("the user's own abort is not taken for a timeout", async () => {
  const controller = new AbortController();
  const upload = uploadFile(file, { signal: controller.signal });
  await jest.advanceTimersByTimeAsync(1);
  controller.abort();
  await expect(upload).rejects.toBe('cancelled');
});

test('waits for a conversion, and fails with it', async () => {
  const processing = { id: 'clip', status: 'processing' };
  send.mockResolvedValueOnce(processing).mockResolvedValueOnce({ status: 'failed' });
  const outcome = waitUntilConverted(processing).catch((error) => error.code);
  await jest.advanceTimersByTimeAsync(10_000);
  expect([await outcome, send.mock.calls.length]).toEqual(['damaged_file', 2]);
});
