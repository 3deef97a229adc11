import { expect } from 'vitest';
import { eventually } from './devices';

export const reaches = (device, step: string) =>
  eventually(() => expect(device.verification?.step).toBe(step));

export async function compareEmoji(fresh, trusted) {
  await fresh.engine.requestVerification();
  await reaches(trusted, 'asked');
  await trusted.engine.acceptVerification();
  await Promise.all([reaches(fresh, 'compare'), reaches(trusted, 'compare')]);
  expect(fresh.verification.emoji).toHaveLength(7);
  expect(fresh.verification.emoji).toEqual(trusted.verification.emoji);
}

export async function verify(fresh, trusted) {
  await compareEmoji(fresh, trusted);
  await fresh.engine.confirmVerification();
  await trusted.engine.confirmVerification();
  await Promise.all([reaches(fresh, 'done'), reaches(trusted, 'done')]);
}
