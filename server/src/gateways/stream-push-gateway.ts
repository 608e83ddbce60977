import { sql } from 'kysely';
import { splitIntoChunks } from '../collections.js';
import type { Database } from '../db/database.js';
import { publishEvents } from '../events/events.js';
import type { PushGateway } from './push-gateway.js';

/** 39 bytes each, which leaves over 2,000 bytes of a NOTIFY payload for the message. */
const USER_IDS_PER_EVENT = 150;

/** Delivers over `/notifications/stream`, and so reaches only apps that are open. */
export function createStreamPushGateway(database: Database): PushGateway {
  return {
    async send(tokenList, title, body, data) {
      const devices = await database
        .selectFrom('devices')
        .select('user_id')
        .where('push_token', '=', sql<string>`ANY(${tokenList})`)
        .execute();
      const userIds = [...new Set(devices.map((device) => device.user_id))];
      const message = { ...data, title, body };
      await publishEvents(
        database,
        splitIntoChunks(userIds, USER_IDS_PER_EVENT).map((chunk) => ({
          type: 'push',
          userIds: chunk,
          message,
        })),
      );
    },
  };
}
