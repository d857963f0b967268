export interface PushMessage {
  title: string;
  text: string;
  /** The screen that a tap opens, as the path of an app link. */
  path: string;
}

export type PushListener = (message: PushMessage, how: { tapped: boolean }) => void;

/** All that the app needs from a push service. */
export interface PushGateway {
  /** The token that the server pushes to, or null while alerts are not allowed. Never prompts. */
  register(): Promise<string | null>;
  /** Hears messages that arrive or are tapped, and the tap that opened the app. */
  onMessage(listener: PushListener): () => void;
}
