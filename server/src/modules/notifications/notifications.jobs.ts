// A job that runs again after a crash repeats its pushes; the app shows each event id once.
import pLimit from 'p-limit';
import { addMilliseconds, DAY_MS } from '../../clock.js';
import { splitIntoChunks } from '../../collections.js';
import type { AppContext } from '../../context.js';
import { MAX_PUSH_BATCH_SIZE } from '../../gateways/push-gateway.js';
import { languageSchema, type Language } from '../../http/common.schemas.js';
import { defineJob, definePeriodicJob, enqueueJob } from '../../jobs/job.js';
import { processInBatches } from '../../jobs/process-in-batches.js';
import { findDeliverableEvent, type NotificationEvent } from './notification-events.js';
import { createMessage } from './notification-messages.js';
import {
  addToInboxes,
  listInboxDevices,
  listNearbyDevices,
  type RecipientDevice,
} from './recipients.js';

export const INBOX_RETENTION_MS = 30 * DAY_MS;
const PUSH_RETRY_COUNT = 2;
/** Leaves most of the connection pool to requests. */
const ALERT_BATCH_CONCURRENCY = 3;

interface PushBatch {
  language: Language;
  devices: RecipientDevice[];
}

function createBatches(devices: RecipientDevice[]): PushBatch[] {
  return languageSchema.options.flatMap((language) => {
    const languageDevices = devices.filter((device) => device.language === language);
    const chunks = splitIntoChunks(languageDevices, MAX_PUSH_BATCH_SIZE);
    return chunks.map((chunk) => ({ language, devices: chunk }));
  });
}

function listPushTokens(batch: PushBatch): string[] {
  return batch.devices.map((device) => device.push_token);
}

function sendBatch(context: AppContext, event: NotificationEvent, batch: PushBatch): Promise<void> {
  const { title, body, ...data } = createMessage(event, batch.language);
  return context.pushGateway.send(listPushTokens(batch), title, body, data);
}

/** A failed batch is retried on its own, so the other batches are neither delayed nor repeated. */
async function sendBatchOrEnqueueRetry(
  context: AppContext,
  event: NotificationEvent,
  batch: PushBatch,
) {
  try {
    await sendBatch(context, event, batch);
  } catch (error) {
    context.logger.warn({ err: error }, 'push failed');
    const payload = { eventId: event.id, pushTokens: listPushTokens(batch) };
    await enqueueJob(context.database, retryPushJob, payload);
  }
}

export const retryPushJob = defineJob<{ eventId: string; pushTokens: string[] }>({
  name: 'retry_push',
  maxAttempts: PUSH_RETRY_COUNT,
  async run(context, { eventId, pushTokens }) {
    const event = await findDeliverableEvent(context.database, eventId, context.clock.now());
    if (!event) return;
    // The devices are selected again, because a token may have passed to another user.
    const devices = await listInboxDevices(context.database, event, pushTokens);
    for (const batch of createBatches(devices)) await sendBatch(context, event, batch);
  },
});

export const pushNotificationJob = defineJob<{ eventId: string }>({
  name: 'push_notification',
  async run(context, { eventId }) {
    const event = await findDeliverableEvent(context.database, eventId, context.clock.now());
    if (!event) return;
    const devices = await listInboxDevices(context.database, event);
    for (const batch of createBatches(devices))
      await sendBatchOrEnqueueRetry(context, event, batch);
  },
});

export const alertNearbyUsersJob = defineJob<{ eventId: string }>({
  name: 'alert_nearby_users',
  async run(context, { eventId }) {
    const event = await findDeliverableEvent(context.database, eventId, context.clock.now());
    if (!event) return;
    const devices = await listNearbyDevices(context.database, event);
    const limitConcurrency = pLimit(ALERT_BATCH_CONCURRENCY);
    const deliverBatch = async (batch: PushBatch) => {
      const userIds = batch.devices.map((device) => device.user_id);
      await addToInboxes(context.database, event, userIds);
      await sendBatchOrEnqueueRetry(context, event, batch);
    };
    await Promise.all(createBatches(devices).map((batch) => limitConcurrency(deliverBatch, batch)));
  },
});

export const purgeNotificationsJob = definePeriodicJob({
  name: 'purge_notifications',
  schedule: '*/10 * * * *',
  run: ({ database, clock }) =>
    processInBatches(
      database,
      (transaction) =>
        transaction
          .selectFrom('notification_events')
          .select('id')
          .where('created_at', '<=', addMilliseconds(clock.now(), -INBOX_RETENTION_MS)),
      async (transaction, ids) => {
        await transaction.deleteFrom('notification_events').where('id', 'in', ids).execute();
      },
    ),
});
