import { createTransport } from 'nodemailer';
import { SECOND } from '../../core/clock';
import type { MailSender } from '../../core/ports/messaging';

/** Someone is waiting for the code, and the library's own limits run to minutes. */
const TIMEOUT = 10 * SECOND;

export function smtpMail({ url, from }: { url: string; from: string }): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send({ to, subject, text }) {
      // As an object, the address is never read as a list or a display name.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
