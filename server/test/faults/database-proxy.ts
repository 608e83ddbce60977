import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { afterAll } from 'vitest';

/** A TCP proxy in front of the test database, through which a test cuts the connections. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isCut = false;

  const server = createServer({ noDelay: true }, (socket) => {
    if (isCut) return void socket.destroy();
    sockets.add(socket);
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    pipeline(socket, upstream, socket, () => {
      upstream.destroy();
      sockets.delete(socket);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function cutConnections(): void {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }
  afterAll(() => {
    cutConnections();
    server.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    cutConnections,
    restoreConnections() {
      isCut = false;
    },
  };
}
