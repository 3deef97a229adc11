import { expect } from 'vitest';
import { dataOf } from '../chat/chatter';
import { eventually } from '../support/client';

export const invite = (device, roomId: string, isVideo = false) =>
  device.request('call.invite', { roomId, isVideo });
export const accept = (device, { id }) => device.request('call.accept', { callId: id });
export const end = (device, { id }) => dataOf(device.request('call.end', { callId: id }));

export const ring = async (device, roomId: string) => (await dataOf(invite(device, roomId))).call;
export const answer = async (device, call) => (await dataOf(accept(device, call))).call;

export const signal = (from, event: string, { id }, to, payload = 'sealed') =>
  from.request(event, { callId: id, toDeviceId: to.deviceId, payload });

export const refusalOf = async (pendingReply) => (await pendingReply).error?.code;

/** Waits until the device has been told that the call is in this state. */
export const hears = (device, { id }, state: object) =>
  eventually(() =>
    expect(device.frames).toContainEqual({
      event: 'call.changed',
      data: expect.objectContaining({ id, ...state }),
    }),
  );

export const currentCallOf = async (member) => (await member.get('/calls/current').expect(200)).body.call;

/** Runs the call's next heartbeat now, and waits for the answers of the devices that are still there. */
export async function runHeartbeat(api, { id }, present) {
  await api.retryJobs();
  await eventually(async () => {
    const silent = await api.sql(
      `SELECT member_id FROM call_seats JOIN calls ON id = call_id
       WHERE id = $1 AND member_id = ANY($2) AND ended_at IS NULL AND heard_round < round`,
      [id, present.map((device) => device.id)],
    );
    expect(silent).toEqual([]);
  });
}
