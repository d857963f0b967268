let reporter: Promise<((error: unknown) => void) | undefined> | undefined;

/** Launch does not wait for Sentry, and a build with no DSN leaves it out. */
export function startCrashReports(): void {
  // The bundler drops this branch only if the variable is named in the condition itself.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    reporter = import('./crash/sentry')
      .then(({ startSentry }) => startSentry(dsn))
      .catch(() => undefined);
  }
}

export function reportCrash(error: unknown): void {
  void reporter?.then((report) => report?.(error));
}
