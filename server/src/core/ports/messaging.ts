export interface SmsSender {
  send(message: { to: string; text: string }): Promise<void>;
}

export interface MailSender {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface PushMessage {
  title: string;
  text: string;
  /** The screen that a tap opens, as the path of an app link. */
  path: string;
}

export interface PushSender {
  send(deviceTokens: string[], message: PushMessage): Promise<void>;
}

export interface MessagingPorts {
  sms: SmsSender;
  mail: MailSender;
  push: PushSender;
}
