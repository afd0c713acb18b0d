import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";

/** A loopback proxy in front of a test schema's PostgreSQL, with which a test causes an outage. */
export const startDatabaseProxy = async ({ url, host, port }) => {
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isOnline = true;
  let fatalStatement = null;

  const server = createServer((socket) => {
    if (!isOnline) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    socket.on(
      "data",
      (chunk) => fatalStatement && chunk.includes(fatalStatement) && socket.destroy(),
    );
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const proxyUrl = new URL(url);
  proxyUrl.searchParams.set("host", "127.0.0.1");
  proxyUrl.searchParams.set("port", server.address().port);

  return {
    url: proxyUrl.href,
    disconnect: () => {
      isOnline = false;
      sockets.forEach((socket) => socket.destroy());
    },
    /** Drops each connection that sends SQL containing `statement`. */
    disconnectOnStatement: (statement) => {
      fatalStatement = statement;
    },
    reconnect: () => {
      isOnline = true;
      fatalStatement = null;
    },
    close: () => server.close(),
  };
};
