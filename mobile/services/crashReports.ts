let reporter: Promise<((error: unknown) => void) | undefined> | undefined;

/** Without a DSN, Sentry is never loaded. With one, launch does not wait for it. */
export function startCrashReports(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): void {
  if (!dsn) return;
  reporter = import('./crash/sentry')
    .then(({ startSentry }) => startSentry(dsn))
    .catch(() => undefined);
}

export function reportCrash(error: unknown): void {
  void reporter?.then((report) => report?.(error));
}
