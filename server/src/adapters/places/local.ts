import type { Database } from '../../core/database/database';
import type { Places } from '../../core/ports/places';

export const localPlaces = (db: Database): Places => ({ db });
