import express from 'express';
import { randomUUID } from 'node:crypto';
import { afterAll } from 'vitest';
import { serve } from '../support/loopback';

/** Stands in for Sygnal: records each device's notification, and rejects or fails when told to. */
export function useGateway() {
  const received = [];
  let server;
  afterAll(() => server.close());
  const gateway = {
    isDown: false,
    dead: new Set<string>(),
    notificationsTo: (token: string) => received.filter(({ devices }) => devices[0].pushkey === token),
    payloadsTo: (token: string) =>
      gateway.notificationsTo(token).map(({ devices }) => devices[0].data.default_payload),
    async settings() {
      server = await serve(
        express().post('/_matrix/push/v1/notify', express.json(), ({ body: { notification } }, response) => {
          if (gateway.isDown) return response.sendStatus(502);
          received.push(notification);
          const tokens = notification.devices.map(({ pushkey }) => pushkey);
          response.json({ rejected: tokens.filter((token) => gateway.dead.has(token)) });
        }),
      );
      return { PUSH_GATEWAY_URL: server.url };
    },
  };
  return gateway;
}

export async function addDevice(member, platform: string) {
  const device = {
    platform,
    pushToken: randomUUID(),
    ...(platform === 'ios' && { voipToken: randomUUID() }),
  };
  await member.post('/devices', device).expect(204);
  return device;
}
