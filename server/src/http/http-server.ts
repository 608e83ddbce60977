import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from '../startup-error.js';

/** Above the 60 s idle timeout of common load balancers, which must close a connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;
const REQUEST_DRAIN_TIMEOUT_MS = 5000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections at once, and resolves when the open ones have finished. */
  close(): Promise<void>;
}

export async function startHttpServer(
  requestListener: RequestListener,
  address: { port: number; host: string | undefined },
): Promise<HttpServer> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, requestListener);
  server.listen({ port: address.port, host: address.host, backlog: 4096 });
  await once(server, 'listening').catch((error: Error) => {
    throw new StartupError(`Cannot listen on PORT ${address.port}: ${error.message}`);
  });

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const closed = once(server.close(), 'close');
      const idleTimer = setInterval(
        () => server.closeIdleConnections(),
        IDLE_CONNECTION_CHECK_INTERVAL_MS,
      );
      const drainTimer = setTimeout(() => server.closeAllConnections(), REQUEST_DRAIN_TIMEOUT_MS);
      await closed;
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
    },
  };
}
