import { once } from 'node:events';
import { createServer } from 'node:net';

/** For servers that must know each other's addresses before either starts. */
export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}
