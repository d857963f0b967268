import type { Database } from '../../core/database/database';
import type { PaymentGateway } from '../../core/ports/payments';

export const localPayments = (db: Database): PaymentGateway => ({ db });
