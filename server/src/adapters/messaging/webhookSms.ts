import { createHmac } from 'node:crypto';
import { SECOND } from '../../core/clock';
import type { SmsSender } from '../../core/ports/messaging';

export interface WebhookSettings {
  url: string;
  secret: string;
  timeoutMs?: number;
}

/** Hands each text to the operator's own endpoint, which passes it to a carrier. */
export const webhookSms = ({
  url,
  secret,
  timeoutMs = 10 * SECOND,
}: WebhookSettings): SmsSender => ({
  async send({ to, text }) {
    const body = JSON.stringify({ to, text });
    // The receiver compares this with its own clock, so it is real time and not the injected one.
    const timestamp = String(Math.floor(Date.now() / SECOND));
    const signature = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Nightlife-Timestamp': timestamp,
        'Nightlife-Signature': `sha256=${signature}`,
      },
      body,
      // Following a redirect would carry the code to an address that nobody configured.
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    await response.body?.cancel();
    if (!response.ok) {
      const message = `The SMS webhook answered ${response.status}`;
      throw Object.assign(new Error(message), { code: `HTTP_${response.status}` });
    }
  },
});
