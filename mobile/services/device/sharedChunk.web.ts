// Expo installs the loader when it first runs, which must be before the loader is wrapped.
import 'expo';

declare global {
  /** Metro's loader for `import()`. It fetches each path once. */
  var __loadBundleAsync: (path: string) => Promise<void>;
}

/**
 * Metro gathers the code that lazy screens share into one chunk, which the first screen never needs.
 * The build takes it out of the page (scripts/finishWebBuild.mjs), and it loads with the first of them.
 */
export function deferSharedChunk(): void {
  const shared = document.querySelector<HTMLMetaElement>('meta[name="shared-chunk"]')?.content;
  if (!shared) return;
  const load = globalThis.__loadBundleAsync;
  globalThis.__loadBundleAsync = (path) => load(shared).then(() => load(path));
}
