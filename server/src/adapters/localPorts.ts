import type { Database } from '../core/database/database';
import type { Ports } from '../core/ports';
import { localMessaging, type LocalMessage } from './localMessaging';
import { localPayments } from './payments/local';
import { localPlaces } from './places/local';
import { diskStorage } from './storage/disk';

/** Every port in its version that needs nothing beyond this machine. */
export const localPorts = (
  db: Database,
  filesDir: string,
  record: (message: LocalMessage) => void,
): Ports => ({
  ...localMessaging(record),
  storage: diskStorage(filesDir),
  places: localPlaces(db),
  payments: localPayments(),
});
