import { instantField } from '@nightlife/contract';
import { DateTime } from 'luxon';

interface Upload {
  capturedAt: string | null;
  createdAt: Date;
}

/** A capture time with no offset is venue time. Without a usable one, it is the upload's time. */
export function takenAtOf({ capturedAt, createdAt }: Upload, venueTimeZone: string): Date {
  const captured = DateTime.fromISO(capturedAt ?? '', { zone: venueTimeZone });
  return instantField.safeParse(captured.toUTC().toISO()).success ? captured.toJSDate() : createdAt;
}
