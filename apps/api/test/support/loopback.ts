import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves an Express app, or any request handler, on a free loopback port. */
export async function serve(handler?) {
  const server = createServer(handler);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    port: server.address().port as number,
    async close() {
      server.closeAllConnections();
      await new Promise((closed) => server.close(closed));
    },
  };
}

/** For a server whose address must be known before it starts. */
export async function freePort(): Promise<number> {
  const { port, close } = await serve();
  await close();
  return port;
}
