import { ALERT_CHANNEL, type PushMessage } from '@investor-network/contract/push';
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Device, PushSender } from './push-sender';

const NOTIFY_PATH = '/_matrix/push/v1/notify';
// Sygnal answers only after its own retries, which wait 10 and then 20 seconds.
const TIMEOUT = 45_000;

const answerSchema = z.object({ rejected: z.array(z.string()) });

/** Payloads are in the shapes that expo-notifications reads: the app's data goes under `body`. */
function routeOf({ platform, pushToken, voipToken }: Device, message: PushMessage) {
  if (platform === 'android') {
    // FCM takes only strings. A title makes the phone show the push without running the app's code.
    const shown = message.kind === 'alert' && {
      title: message.title,
      tag: message.path,
      channelId: ALERT_CHANNEL,
    };
    return { app: 'android', token: pushToken, payload: { ...shown, body: JSON.stringify(message) } };
  }
  if (message.kind !== 'alert') return { app: 'ios.voip', token: voipToken, payload: { body: message } };
  const aps = { alert: { title: message.title }, sound: 'default', 'thread-id': message.path };
  return { app: 'ios', token: pushToken, payload: { aps, body: message } };
}

/** Speaks the Matrix push gateway API to the operator's Sygnal, which holds the Apple and Google keys. */
export class GatewaySender implements PushSender {
  private readonly url: string;

  constructor(
    gatewayUrl: string,
    private readonly appId: string,
  ) {
    this.url = new URL(NOTIFY_PATH, gatewayUrl).href;
  }

  async send(device: Device, message: PushMessage): Promise<string[]> {
    const { app, token, payload } = routeOf(device, message);
    const notification = {
      // With an event id and no type, Sygnal passes `default_payload` on as it is.
      event_id: `$${randomUUID()}`,
      prio: 'high',
      devices: [{ app_id: `${this.appId}.${app}`, pushkey: token, data: { default_payload: payload } }],
    };
    const { data } = await axios.post<unknown>(
      this.url,
      { notification },
      { timeout: TIMEOUT, maxRedirects: 0, maxContentLength: 64 * 1024, proxy: false },
    );
    return answerSchema.parse(data).rejected;
  }
}
