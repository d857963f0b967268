import { STREAM_PING_MS } from '@nightlife/contract';
import { listenToFeed } from './feedStream';
import { api } from './index';

// The real react-native-sse runs here, over requests that the test answers.
const requests = [];

class FakeRequest {
  static LOADING = 3;
  static DONE = 4;
  url = '';
  responseText = '';
  aborted = false;
  onreadystatechange = () => {};
  open(_method, url) {
    this.url = url;
    requests.push(this);
  }
  setRequestHeader() {}
  send() {}
  abort() {
    this.aborted = true;
  }
  answer(text, { status = 200, ends = false } = {}) {
    Object.assign(this, { status, readyState: ends ? 4 : 3 });
    this.responseText += text;
    this.onreadystatechange();
  }
}

const listener = { onPost: jest.fn(), onRemoved: jest.fn(), onHealth: jest.fn() };
let stop;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.99);
  Object.assign(globalThis, { XMLHttpRequest: FakeRequest });
  requests.length = 0;
  stop = listenToFeed({ since: 4 }, listener);
  jest.advanceTimersByTime(0);
});

afterEach(() => {
  stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('after a clean end it resumes from the last event heard', () => {
  requests[0].answer('id: 7\nevent: post\ndata: {"id":"a"}\n\n');
  requests[0].answer('id: 9\nevent: removed\ndata: {"id":"b"}\n\n', { ends: true });
  jest.advanceTimersByTime(1100);
  expect(listener.onPost).toHaveBeenCalledWith('a');
  expect(listener.onRemoved).toHaveBeenCalledWith('b');
  expect(listener.onHealth).toHaveBeenLastCalledWith(false);
  expect(requests.map(({ url }) => url.split('?')[1])).toEqual(['since=4', 'since=9']);
});

test('each failure in a row doubles the wait', () => {
  for (const [failures, waitMs] of [1000, 2000, 4000].entries()) {
    requests.at(-1).answer('', { status: 503, ends: true });
    jest.advanceTimersByTime(waitMs * 0.9);
    expect(requests).toHaveLength(failures + 1);
    jest.advanceTimersByTime(waitMs * 0.1);
    expect(requests).toHaveLength(failures + 2);
  }
});

test('a connection that falls silent is replaced, and none is opened once stopped', () => {
  requests[0].answer('event: ping\ndata: {}\n\n');
  jest.advanceTimersByTime(3 * STREAM_PING_MS);
  expect(requests.map(({ aborted }) => aborted)).toEqual([true, false]);
  stop();
  jest.advanceTimersByTime(10 * STREAM_PING_MS);
  expect(requests.map(({ aborted }) => aborted)).toEqual([true, true]);
});

test('a 401 makes the ordinary call that signs out', () => {
  const getMe = jest.spyOn(api, 'getMe').mockRejectedValue(new Error('Signed out'));
  requests[0].answer('', { status: 401, ends: true });
  expect(getMe).toHaveBeenCalledTimes(1);
});
