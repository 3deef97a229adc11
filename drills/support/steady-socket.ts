import { setTimeout as sleep } from 'node:timers/promises';
import { WebSocket } from 'ws';

const UNREACHABLE = { error: { statusCode: 0 } };

/** A chat device's socket that reconnects by itself, as the app's does. */
export function holdSocket(url: string, token: string) {
  const waiting = new Map();
  let wire, credentials;
  let lastId = 0;
  let isWanted = true;

  const ask = (event: string, data: unknown) =>
    new Promise((resolve) => {
      waiting.set(++lastId, resolve);
      wire.send(JSON.stringify({ event, id: lastId, data }));
    });

  const device = {
    isAttached: false,
    /** How many `message` events it has had. */
    nudges: 0,
    /** Gives `{data}` or `{error}`. */
    request: async (event: string, data: unknown) => (device.isAttached ? ask(event, data) : UNREACHABLE),
    close() {
      isWanted = false;
      wire.terminate();
    },
  };

  async function receive({ event, id, data, error }) {
    if (event === 'message') device.nudges++;
    if (event === 'reply') {
      waiting.get(id)({ data, error });
      waiting.delete(id);
    }
    if (event !== 'ready') return;
    const attached = await ask('chat.attach', { credentials });
    if (attached.error) return wire.terminate();
    credentials ??= { deviceId: attached.data.deviceId, secret: attached.data.secret };
    device.isAttached = true;
  }

  function connect() {
    wire = new WebSocket(`${url.replace('http', 'ws')}/socket`);
    wire.on('open', () => wire.send(JSON.stringify({ event: 'auth', data: { token } })));
    wire.on('message', (raw) => receive(JSON.parse(String(raw))));
    // `close` follows.
    wire.on('error', () => undefined);
    wire.on('close', async () => {
      device.isAttached = false;
      for (const resolve of waiting.values()) resolve(UNREACHABLE);
      waiting.clear();
      await sleep(500 + Math.random() * 2000);
      if (isWanted) connect();
    });
  }

  connect();
  return device;
}
