import type { MessagingPorts } from './messaging';
import type { PaymentGateway } from './payments';
import type { Places } from './places';
import type { Storage } from './storage';

export interface Ports extends MessagingPorts {
  storage: Storage;
  places: Places;
  /** Null until the operator has chosen one; free tickets need none. */
  payments: PaymentGateway | null;
}
