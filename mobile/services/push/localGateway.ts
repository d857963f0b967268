import { newIdempotencyKey } from '../api';
import { alertsAllowed, askForAlerts, onAlert, showAlert } from '../device/alerts';
import type { PushGateway, PushMessage } from './gateway';

const token = `local-${newIdempotencyKey()}`;

function log(message: PushMessage) {
  // The words may quote a person, so only the destination is logged.
  if (__DEV__) console.info(`Push message for ${message.path}`);
}

/** Takes the place of a vendor's service: it receives only what `raiseTestMessage` raises. */
export const localGateway: PushGateway = {
  register: async () => ((await alertsAllowed()) ? token : null),
  onMessage: (listener) =>
    onAlert((message, how) => {
      log(message);
      listener(message, how);
    }),
};

/** Asks for permission if need be, and says whether the message was shown. */
export async function raiseTestMessage(message: PushMessage): Promise<boolean> {
  const allowed = await askForAlerts();
  if (allowed) await showAlert(message);
  return allowed;
}
