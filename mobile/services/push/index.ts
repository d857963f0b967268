import { api } from '../api';
import type { PushGateway } from './gateway';
import { localGateway } from './localGateway';

export { raiseTestMessage } from './localGateway';

export const pushGateway: PushGateway = localGateway;

/** The server ties the token to this sign-in, and forgets it when that ends. */
export async function registerForPush(): Promise<void> {
  const token = await pushGateway.register();
  if (token) await api.registerPush({ body: { token } });
}
