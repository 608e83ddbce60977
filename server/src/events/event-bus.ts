import pg from 'pg';
import type { Logger } from '../logger.js';
import { EVENT_CHANNEL, type PublishedEvent } from './events.js';

const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 15_000;
const RESPONSE_TIMEOUT_MS = 5000;

/** `resync` follows a reconnect: events published without a connection are lost. */
export type BusEvent = PublishedEvent | { type: 'resync' };

export interface EventBus {
  subscribe(listener: (event: BusEvent) => void): void;
  stop(): Promise<void>;
}

/** Receives the events of all processes on one LISTEN connection. */
export async function startEventBus(dependencies: {
  databaseUrl: string;
  logger: Logger;
}): Promise<EventBus> {
  const { databaseUrl, logger } = dependencies;
  const listeners: ((event: BusEvent) => void)[] = [];
  let connectedClient: pg.Client | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function dispatchEvent(event: BusEvent): void {
    for (const listener of listeners) listener(event);
  }

  function handleNotification({ payload = '' }: pg.Notification): void {
    try {
      dispatchEvent(JSON.parse(payload) as PublishedEvent);
    } catch (error) {
      logger.error({ err: error }, 'event dispatch failed');
    }
  }

  function handleConnectionLoss(client: pg.Client, error: unknown): void {
    if (client !== connectedClient) return;
    logger.warn({ err: error }, 'LISTEN connection lost');
    connectedClient = undefined;
    void client.end();
    scheduleReconnect();
  }

  async function connectClient(): Promise<void> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'pawflare_event_bus',
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    client.on('notification', handleNotification);
    client.on('error', (error) => {
      handleConnectionLoss(client, error);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
    } catch (error) {
      void client.end();
      throw error;
    }
    if (isStopped) await client.end();
    else connectedClient = client;
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      connectClient().then(() => {
        dispatchEvent({ type: 'resync' });
      }, scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  await connectClient();
  // A connection that only listens would never notice that the network dropped it.
  const healthCheckTimer = setInterval(() => {
    const client = connectedClient;
    client?.query('SELECT 1').catch((error: unknown) => {
      handleConnectionLoss(client, error);
    });
  }, HEALTH_CHECK_INTERVAL_MS);

  return {
    subscribe(listener) {
      listeners.push(listener);
    },
    async stop() {
      isStopped = true;
      clearInterval(healthCheckTimer);
      clearTimeout(reconnectTimer);
      const client = connectedClient;
      connectedClient = undefined;
      await client?.end();
    },
  };
}
