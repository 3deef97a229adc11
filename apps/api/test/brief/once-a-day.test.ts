import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { DAY, HOUR, MINUTE } from '../../src/common/clock';
import { Jobs } from '../../src/common/jobs/jobs';
import { Mailer } from '../../src/common/mail/mailer';
import { useFeed } from '../feed/items';
import { briefOf } from './reading';

const { api, news, put } = useFeed();

// Clocks that change at midnight and by half an hour, odd offsets, and both sides of the date line.
const ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'America/Havana',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
const HOURS = [0, 1, 2, 3, 7, 22, 23];

/** Two days before clocks change in the first zones named. */
const SCENES = [
  { seed: 1, start: '2030-03-08', zones: ['America/New_York', 'America/Havana'] },
  { seed: 2, start: '2030-04-05', zones: ['America/Santiago', 'Australia/Lord_Howe'] },
  { seed: 3, start: '2030-10-25', zones: ['Europe/Berlin', 'Asia/Kathmandu'] },
  { seed: 4, start: '2030-11-01', zones: ['America/Havana', 'America/New_York'] },
];

/** Worked out without the rule's own code. */
function wallClock(instant: Date, timeZone: string) {
  const [day, time] = instant.toLocaleString('sv-SE', { timeZone }).split(' ');
  return { day, hour: parseInt(time) };
}

const stepArbitrary = fc.record({
  // Mostly onwards; sometimes a server that was down, or a clock that is set back.
  wait: fc.oneof(
    { weight: 16, arbitrary: fc.constantFrom(15 * MINUTE, HOUR, 2 * HOUR, 4 * HOUR) },
    { weight: 1, arbitrary: fc.constantFrom(20 * HOUR, -3 * HOUR) },
  ),
  zone: fc.constantFrom(...ZONES),
  hour: fc.constantFrom(...HOURS),
  act: fc.constantFrom('none', 'none', 'move', 'set hour', 'turn off and on', 'open'),
});

it.each(SCENES)(
  'sends one brief a local day, from $start (seed $seed)',
  async ({ seed, start, zones }) => {
    await api.sql('DELETE FROM notice_choices');
    api.travel(Date.parse(start) - 2 * DAY - api.now());
    const choose = (member, mail) => member.patch('/me/notice-settings', { brief: { mail } }).expect(200);
    async function join(zone, hour) {
      const member = await api.signUp({ timeZone: zone });
      await member.put('/feed/brief/schedule', { hour }).expect(200);
      await choose(member, true);
      return { ...member, zone, hour, sentAt: [] };
    }
    const settled = await Promise.all(zones.flatMap((zone) => [0, 2, 23].map((hour) => join(zone, hour))));
    const restless = await join(zones[0], 7);
    const mails = vi.spyOn(api.service(Mailer), 'deliver').mockResolvedValue();
    api.travel(2 * DAY);

    let latest = api.now();
    for (const { wait, zone, hour, act } of fc.sample(stepArbitrary, { seed, numRuns: 36 })) {
      api.travel(wait);
      if (act === 'move') await restless.patch('/me', { timeZone: (restless.zone = zone) }).expect(200);
      if (act === 'set hour')
        await restless.put('/feed/brief/schedule', { hour: (restless.hour = hour) }).expect(200);
      if (act === 'turn off and on') for (const mail of [false, true]) await choose(restless, mail);
      if (act === 'open') await briefOf(settled[hour % settled.length]);
      await put(news());
      mails.mockClear();
      // As two instances would.
      await Promise.all([1, 2].map(() => api.service(Jobs).runNow('briefs.send')));
      await api.settle();

      const now = api.now();
      for (const member of [...settled, restless]) {
        const local = wallClock(now, member.zone);
        const hadOneToday = member.sentAt.some((at) => wallClock(at, member.zone).day >= local.day);
        const isDue = local.hour >= member.hour && !hadOneToday;
        const sent = mails.mock.calls.filter(([{ to }]) => to === member.email).length;
        const where = `at ${now.toISOString()} for ${member.hour}:00 in ${member.zone}`;
        if (member !== restless && now > latest) expect(sent, where).toBe(Number(isDue));
        else expect(sent, where).toBeLessThanOrEqual(Number(isDue));
        if (sent) member.sentAt.push(now);
      }
      if (now > latest) latest = now;
    }
    mails.mockRestore();
    expect(restless.sentAt.length).toBeGreaterThan(0);
  },
  120_000,
);
