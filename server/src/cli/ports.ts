import type { LocalMessage } from '../adapters/localMessaging';
import { localPorts } from '../adapters/localPorts';
import { s3Storage } from '../adapters/storage/s3';
import type { Database } from '../core/database/database';
import type { Ports } from '../core/ports';
import type { Mode } from '../core/settings';
import type { Environment } from './environment';

function print({ channel, to, text }: LocalMessage): void {
  if (channel !== 'push') console.log(`[${channel} to ${to}] ${JSON.stringify(text)}`);
}

function bucketOf(environment: Environment) {
  const { S3_URL: url, S3_REGION: region } = environment;
  const { S3_ACCESS_KEY_ID: accessKeyId = '', S3_SECRET_ACCESS_KEY: secretAccessKey = '' } =
    environment;
  return url ? s3Storage({ url, region, accessKeyId, secretAccessKey }) : undefined;
}

export function choosePorts(
  mode: Mode,
  environment: Environment,
  db: Database,
  filesDir: string,
): Ports {
  if (mode !== 'serve') return localPorts(db, filesDir, () => {});
  const local = localPorts(db, filesDir, print);
  return {
    ...local,
    storage: bucketOf(environment) ?? local.storage,
    payments: environment.PAYMENTS ? local.payments : null,
  };
}
