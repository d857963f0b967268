import { limits } from '@nightlife/contract';
import { onlineManager } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { api, ApiError } from '@/services/api';
import { uploadFile } from '@/services/api/upload';
import { showToast } from '@/services/overlays';
import { disk } from '@/test/fileSystem';
import { restored, store } from './index';
import { signedOut } from './session';
import { queueUploads } from './uploadJobs';
import { runUploadQueue } from './uploadQueue';
import { tallyOf, uploadActions } from './uploads';

jest.mock('expo-file-system', () => require('@/test/fileSystem'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('@/services/api/upload');
jest.mock('@/services/overlays');
jest.mock('@/services/api/idempotency', () => {
  let made = 0;
  return { newIdempotencyKey: () => `job${++made}` };
});

const SENDING_MS = 10;

const picks = (count) =>
  Array.from({ length: count }, (_, index) => ({
    uri: `file:///cache/${index}.jpg`,
    name: String(index),
    mimeType: 'image/jpeg',
    kind: 'photo',
    bytes: 1000,
  }));
const tally = () => tallyOf(store.getState().uploads, 'event');
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

let faultFor, added, sending, mostAtOnce, stop;

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  disk.clear();
  store.dispatch(signedOut());
  [faultFor, added, sending, mostAtOnce] = [() => undefined, [], 0, 0];
  uploadFile.mockImplementation(async ({ name }, { signal }) => {
    mostAtOnce = Math.max(mostAtOnce, ++sending);
    await new Promise((resolve) => setTimeout(resolve, SENDING_MS));
    sending -= 1;
    const fault = signal.aborted ? new Error('canceled') : faultFor(Number(name));
    if (fault) throw fault;
    return { id: name };
  });
  jest.spyOn(api, 'addGalleryItem').mockImplementation(async ({ body }) => {
    added.push(body.mediaId);
    return { duplicate: false };
  });
  stop = runUploadQueue();
});

afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('of 300 files 12 time out and one is too big: one "retry all" gives 299, each once', async () => {
  const files = picks(300);
  files[7].bytes = limits.photoBytes + 1;
  faultFor = (index) => index % 25 === 0 && new ApiError('timeout');
  await queueUploads('event', files, '');
  expect(activateKeepAwakeAsync.mock.calls).toEqual([['gallery-uploads']]);
  await pass(20_000);
  expect(tally()).toMatchObject({ added: 287, failed: 13, waiting: 0 });
  expect(deactivateKeepAwake.mock.calls).toEqual([['gallery-uploads']]);

  faultFor = () => undefined;
  store.dispatch(uploadActions.retried({ unattended: false }));
  await pass(1000);
  expect([added.length, new Set(added).size, mostAtOnce]).toEqual([299, 299, 3]);
  expect(store.getState().uploads.jobs).toMatchObject([
    { name: '7', failure: { code: 'file_too_large' } },
  ]);
  expect(showToast.mock.calls).toEqual([['287 added · 13 failed'], ['299 added · 1 failed']]);
  expect([...disk]).toEqual([]);
});

test('left alone it tries again, but not for ever, and never after a refusal', async () => {
  faultFor = (index) => (index ? new ApiError('damaged_file', 415) : new ApiError('network'));
  await queueUploads('event', picks(2), '');
  await pass(600_000);
  expect(uploadFile.mock.calls.map(([{ name }]) => name).sort()).toEqual([...'000000', '1']);
});

test('it waits while offline or paused, and loses nothing', async () => {
  onlineManager.setOnline(false);
  await queueUploads('event', picks(5), '');
  expect(uploadFile).not.toHaveBeenCalled();
  onlineManager.setOnline(true);
  expect(uploadFile).toHaveBeenCalledTimes(3);
  store.dispatch(uploadActions.pausedSet(true));
  await pass(60_000);
  expect(tally()).toMatchObject({ added: 0, failed: 0, waiting: 5 });
  store.dispatch(uploadActions.pausedSet(false));
  await pass(100);
  expect(tally()).toMatchObject({ added: 5, waiting: 0 });
});

test('after a restart it resumes from its own copies, and sends no file twice', async () => {
  api.addGalleryItem.mockRejectedValueOnce(new ApiError('network'));
  await queueUploads('event', picks(6), 'Lens & Co');
  await pass(SENDING_MS);
  stop();
  const uploads = JSON.parse(JSON.stringify(store.getState().uploads));
  await pass(SENDING_MS);
  disk.delete(`file:///documents/uploads/${uploads.jobs.at(-1).id}`);
  store.dispatch(signedOut());
  uploadFile.mockClear();

  store.dispatch(restored({ uploads }));
  stop = runUploadQueue();
  await pass(100);
  expect(uploadFile.mock.calls.map(([file]) => file)).toEqual(
    uploads.jobs.slice(1, 3).map(({ id, name }) => ({
      uri: `file:///documents/uploads/${id}`,
      name,
      mimeType: 'image/jpeg',
    })),
  );
  expect(added.sort()).toEqual(['0', '1', '2', '3', '4']);
  expect(api.addGalleryItem.mock.lastCall[0].body.credit).toBe('Lens & Co');
  expect(store.getState().uploads.jobs).toMatchObject([{ name: '5', failure: { code: 'lost' } }]);
});
