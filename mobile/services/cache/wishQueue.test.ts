import { queueWish } from './wishQueue';

function makeSwitch() {
  const state = { shown: false, requests: [] };
  const tap = () =>
    queueWish({
      key: 'like',
      current: state.shown,
      wanted: !state.shown,
      show: (value) => (state.shown = value),
      send: (value) =>
        new Promise((resolve, reject) => state.requests.push({ value, resolve, reject })),
    });
  return { state, tap };
}

test('eleven quick taps send one request', async () => {
  const { state, tap } = makeSwitch();
  const taps = Array.from({ length: 11 }, tap);
  state.requests[0].resolve();
  await Promise.all(taps);
  expect(state.requests.map(({ value }) => value)).toEqual([true]);
  expect(state.shown).toBe(true);
});

test('a change of mind waits its turn, and if it fails the screen shows what the server has', async () => {
  const { state, tap } = makeSwitch();
  const first = tap();
  await tap();
  expect(state).toMatchObject({ shown: false, requests: [{ value: true }] });

  state.requests[0].resolve();
  await new Promise(setImmediate);
  state.requests[1].reject(new Error('No signal'));

  await expect(first).rejects.toThrow('No signal');
  expect(state.shown).toBe(true);
});
