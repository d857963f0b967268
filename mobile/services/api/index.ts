import { createClient } from '@nightlife/contract';
import { transport } from './transport';

export const api = createClient(transport);

export { ApiError, hasCode } from './ApiError';
export { newIdempotencyKey } from './idempotency';
