import type { LocalMessage } from '../adapters/localMessaging';
import { localPorts } from '../adapters/localPorts';
import { smtpMail } from '../adapters/messaging/smtpMail';
import { webhookSms } from '../adapters/messaging/webhookSms';
import { s3Storage } from '../adapters/storage/s3';
import type { Database } from '../core/database/database';
import type { Ports } from '../core/ports';
import type { Mode } from '../core/settings';
import { isPrivate, type Environment } from './environment';

/** A text or e-mail that has no sender. It holds a code, so it never goes to the log. */
function printOrFail(environment: Environment, { channel, to, text }: LocalMessage): void {
  if (channel === 'push') return;
  if (!isPrivate(environment)) {
    throw new Error(`${channel === 'sms' ? 'SMS_WEBHOOK_URL' : 'SMTP_URL'} is not set`);
  }
  console.log(`[${channel} to …${to.slice(-4)}] ${JSON.stringify(text)}`);
}

export function choosePorts(
  mode: Mode,
  environment: Environment,
  db: Database,
  filesDir: string,
): Ports {
  if (mode !== 'serve') return localPorts(db, filesDir, () => {});

  const ports = localPorts(db, filesDir, (message) => printOrFail(environment, message));
  const { SMS_WEBHOOK_URL, SMS_WEBHOOK_SECRET, SMTP_URL, MAIL_FROM, S3_URL } = environment;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = environment;
  if (SMS_WEBHOOK_URL && SMS_WEBHOOK_SECRET) {
    ports.sms = webhookSms({ url: SMS_WEBHOOK_URL, secret: SMS_WEBHOOK_SECRET });
  }
  if (SMTP_URL && MAIL_FROM) ports.mail = smtpMail({ url: SMTP_URL, from: MAIL_FROM });
  if (S3_URL && accessKeyId && secretAccessKey) {
    ports.storage = s3Storage({
      url: S3_URL,
      region: environment.S3_REGION,
      accessKeyId,
      secretAccessKey,
    });
  }
  if (!environment.PAYMENTS) ports.payments = null;
  return ports;
}
