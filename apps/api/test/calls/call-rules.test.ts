import fc from 'fast-check';
import { expect, it } from 'vitest';
import { join, leave, seatsIn, settle } from '../../src/calls/call-rules';
import { ApiError } from '../../src/common/errors';

const member = fc.integer({ min: 0, max: 10 }).map(String);
const deviceId = fc.constantFrom('PHONE', 'LAPTOP');
const step = fc.record({
  action: fc.constantFrom('join', 'join', 'join', 'leave', 'wait'),
  memberId: member,
  deviceId,
  seconds: fc.integer({ min: 0, max: 20 }),
});

it('keeps every call within its seats and its ringing time, and nobody in one that has ended', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 10 }),
      fc.array(step, { maxLength: 60, size: 'max' }),
      (invited, steps) => {
        let now = new Date(0);
        const seats = Array.from({ length: invited }, (_, index) => ({
          memberId: `${index + 1}`,
          state: 'ringing',
        }));
        const call = { revision: 0, round: 0, startedAt: now, answeredAt: null, endedAt: null, seats };
        join(call, { memberId: '0', userId: '0', deviceId: 'PHONE' }, now);
        let mostPresent = 1;

        for (const { action, memberId, deviceId, seconds } of steps) {
          const [before, wasOver] = [structuredClone(call), call.endedAt !== null];
          try {
            if (action === 'join') join(call, { memberId, userId: memberId, deviceId }, now);
            if (action === 'leave') leave(call, memberId, deviceId);
            if (action === 'wait') now = new Date(now.getTime() + seconds * 1000);
          } catch (error) {
            expect(error).toBeInstanceOf(ApiError);
            expect(call).toEqual(before);
          }
          settle(call, now);

          const [present, ringing] = [seatsIn(call, 'joined').length, seatsIn(call, 'ringing').length];
          mostPresent = Math.max(mostPresent, present);
          expect(present).toBeLessThanOrEqual(8);
          expect(new Set(call.seats.map((seat) => seat.memberId)).size).toBe(call.seats.length);
          if (now.getTime() >= 45_000) expect(ringing).toBe(0);
          if (wasOver) expect(call).toEqual(before);
          if (call.endedAt) {
            expect(present + ringing).toBe(0);
            expect(call.outcome === 'completed').toBe(mostPresent > 1);
          } else expect(present > 1 || (present === 1 && ringing > 0)).toBe(true);
        }
      },
    ),
    { seed: 45, numRuns: 200 },
  );
});
