import { captureException, init } from '@sentry/react-native';
import { scrubEvent } from './scrub';

export function startSentry(dsn: string): (error: unknown) => void {
  init({
    dsn,
    sendDefaultPii: false,
    // A native crash never passes `beforeSend`, and its breadcrumbs would hold URLs with positions.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
  return (error) => void captureException(error);
}
