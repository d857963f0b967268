import AsyncStorage from '@react-native-async-storage/async-storage';
import { reportCrash } from '@/services/crashReports';
import { persistedSlices, restored, store } from './index';

/** Typing and upload progress change the store many times a second. */
const WRITE_INTERVAL_MS = 200;

const storageKey = (name: string) => `nightlife.store.${name}`;

/** Saved fields lie over the initial state, so a field added in an update gets its default. */
async function readSlice(slice: (typeof persistedSlices)[number]) {
  const initial = slice.getInitialState();
  try {
    const text = await AsyncStorage.getItem(storageKey(slice.name));
    return [slice.name, { ...initial, ...(JSON.parse(text ?? '{}') as object) }] as const;
  } catch {
    return [slice.name, initial] as const;
  }
}

let written = store.getState();
let resting = false;

export async function saveStore(): Promise<void> {
  const state = store.getState();
  const changed = persistedSlices.filter(({ name }) => state[name] !== written[name]);
  written = state;
  await Promise.all(
    changed.map(({ name }) => AsyncStorage.setItem(storageKey(name), JSON.stringify(state[name]))),
  );
}

function saveSoon() {
  if (resting || store.getState() === written) return;
  resting = true;
  saveStore().catch(reportCrash);
  setTimeout(() => {
    resting = false;
    saveSoon();
  }, WRITE_INTERVAL_MS);
}

/** Loads the persisted slices, then keeps them up to date. */
export async function restoreStore(): Promise<void> {
  store.dispatch(restored(Object.fromEntries(await Promise.all(persistedSlices.map(readSlice)))));
  written = store.getState();
  store.subscribe(saveSoon);
}
