import type { PushGateway, PushMessage } from '@/adapters';
import type { NotificationStreamEvent } from '@/types/api.types';
import { logUnexpectedError } from '@/utils/logger';
import { openForegroundStream } from './foreground-stream';
import { fetchMissedMessages, toPushMessage } from './notification.service';

/** Older notifications appear in the inbox only, so that opening the app causes no burst. */
const CATCH_UP_MAX_AGE_MS = 10 * 60_000;

function receiveMessages(handler: (message: PushMessage) => void): () => void {
  function deliverMissedMessages(): void {
    fetchMissedMessages(CATCH_UP_MAX_AGE_MS)
      .then((messages) => messages.forEach((message) => handler(message)))
      .catch(logUnexpectedError);
  }

  return openForegroundStream<NotificationStreamEvent>('/notifications/stream', {
    onConnect: deliverMissedMessages,
    onEvent({ event, data }) {
      if (event === 'notification') handler(toPushMessage(data));
      if (event === 'resync') deliverMissedMessages();
    },
  });
}

/** The push implementation without a vendor. It can deliver one message more than once. */
export function createStreamPushGateway(): PushGateway {
  return {
    // The stream is addressed by the access token, so there is nothing to register.
    registerDevice: async () => undefined,
    onReceive: receiveMessages,
  };
}
