import { onlineManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { api, ApiError } from '@/services/api';
import { haptic } from '@/services/device/haptics';
import { OUT_OF_VIEW_MS } from '@/utils/showings';
import { GREEN_MS, useDoor } from './useDoor';

jest.mock('@/services/device/haptics');
jest.mock('@/services/api/idempotency', () => {
  let keys = 0;
  return { newIdempotencyKey: () => `key ${++keys}` };
});

const scanTicket = jest.spyOn(api, 'scanTicket');
const keysSent = () => scanTicket.mock.calls.map(([request]) => request.idempotencyKey);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  onlineManager.setOnline(true);
  scanTicket.mockResolvedValue({ result: 'admitted' });
});
afterEach(() => jest.useRealTimers());

function openDoor() {
  const { result } = renderHook(() => useDoor('event'));
  const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
  async function hold(codes, ms) {
    for (let held = 0; held < ms; held += 250) {
      await act(async () => codes.forEach(result.current.see));
      await wait(250);
    }
  }
  return { door: result, hold, wait };
}

test('a code held in view is one scan, and shown again is a new one with a new key', async () => {
  const { door, hold, wait } = openDoor();
  await hold(['A'], 2000);
  expect(door.current.state).toEqual({ step: 'answered', verdict: { result: 'admitted' } });
  await hold(['A'], GREEN_MS);
  expect(door.current.state.step).toBe('ready');
  expect(scanTicket).toHaveBeenCalledTimes(1);

  scanTicket.mockResolvedValue({ result: 'already_used' });
  await wait(OUT_OF_VIEW_MS);
  await hold(['A'], 2 * GREEN_MS);
  expect(door.current.state).toMatchObject({ verdict: { result: 'already_used' } });
  expect(new Set(keysSent()).size).toBe(2);
  expect(jest.mocked(haptic).mock.calls).toEqual([['success'], ['warning']]);
});

test('two codes in view are scanned in turn, once each', async () => {
  await openDoor().hold(['A', 'B'], 3 * GREEN_MS);
  expect(scanTicket.mock.calls.map(([request]) => request.body.code)).toEqual(['A', 'B']);
});

test('a failed call never admits, and its code keeps its key until it is answered', async () => {
  const { door, hold, wait } = openDoor();
  scanTicket.mockRejectedValueOnce(new ApiError('timeout'));
  scanTicket.mockRejectedValueOnce(new ApiError('server_fault', 500));
  await hold(['A'], 250);
  await act(async () => door.current.retry());
  expect(door.current.state.step).toBe('unanswered');

  act(door.current.clear);
  await wait(OUT_OF_VIEW_MS);
  await hold(['A'], 250);
  expect(door.current.state.step).toBe('answered');
  expect(keysSent()).toEqual(Array(3).fill(keysSent()[0]));
});

test('offline nothing is sent, then or when the connection returns', async () => {
  const { door, hold } = openDoor();
  onlineManager.setOnline(false);
  await hold(['A'], 250);
  onlineManager.setOnline(true);
  await hold(['A'], 1000);
  expect(door.current.state.step).toBe('unanswered');
  expect(scanTicket).not.toHaveBeenCalled();
});
