import type { PushData } from '../modules/notifications/notifications.schemas.js';

/** The most tokens that the server passes to one `send`. */
export const MAX_PUSH_BATCH_SIZE = 500;

/** The server's half of the push interface. The app has `registerDevice` and `onReceive`. */
export interface PushGateway {
  /** Rejects when the batch was not delivered; the caller then sends it again. */
  send(tokenList: string[], title: string, body: string, data: PushData): Promise<void>;
}
