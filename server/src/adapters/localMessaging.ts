import type { MessagingPorts } from '../core/ports/messaging';

export interface LocalMessage {
  channel: 'sms' | 'mail' | 'push';
  to: string;
  text: string;
}

/** Senders that hand each message to `record` and send nothing. */
export const localMessaging = (record: (message: LocalMessage) => void): MessagingPorts => ({
  sms: { send: async (message) => record({ channel: 'sms', ...message }) },
  mail: { send: async ({ to, text }) => record({ channel: 'mail', to, text }) },
  push: {
    async send(deviceTokens, { title, text }) {
      for (const to of deviceTokens) record({ channel: 'push', to, text: `${title}: ${text}` });
    },
  },
});
