import type { LocalMessage } from '../adapters/localMessaging';
import { localPorts } from '../adapters/localPorts';
import type { Database } from '../core/database/database';
import type { Ports } from '../core/ports';
import type { Mode } from '../core/settings';
import type { Environment } from './environment';

function print({ channel, to, text }: LocalMessage): void {
  if (channel !== 'push') console.log(`[${channel} to ${to}] ${JSON.stringify(text)}`);
}

export function choosePorts(
  mode: Mode,
  environment: Environment,
  db: Database,
  filesDir: string,
): Ports {
  if (mode !== 'serve') return localPorts(db, filesDir, () => {});
  const local = localPorts(db, filesDir, print);
  return { ...local, payments: environment.PAYMENTS ? local.payments : null };
}
