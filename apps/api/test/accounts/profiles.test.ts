import { INDUSTRIES, industryOf, regionOf, SECTORS } from '@investor-network/contract/vocabulary';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { Jobs } from '../../src/common/jobs/jobs';
import { changeInterests } from '../../src/members/interests';
import { PROFILE_CHANGED } from '../../src/members/member-events';
import { useTestApi } from '../support/test-api';

const api = useTestApi();
const change = async (member, fields) => (await member.patch('/me', fields).expect(200)).body;

it('shows others a firm, a line and links, but not the time zone, and holds all in the download', async () => {
  const [member, other] = [await api.signUp(), await api.signUp()];
  await change(member, {
    firm: ' Vinter  Capital ',
    about: 'Seed cheques\nin storage',
    links: ['example.com', '', 'http://blog.example/ada'],
    timeZone: 'Asia/Kolkata',
  });
  const shown = {
    firm: 'Vinter Capital',
    about: 'Seed cheques in storage',
    links: ['https://example.com/', 'http://blog.example/ada'],
  };
  const { body } = await other.get(`/members/${member.id}`).expect(200);
  expect(body).toMatchObject(shown);
  expect(body).not.toHaveProperty('timeZone');
  expect((await member.get('/me/data')).body.account).toMatchObject({ ...shown, timeZone: 'Asia/Kolkata' });
  expect(await change(member, { firm: ' ', about: null })).toMatchObject({
    ...shown,
    firm: null,
    about: null,
  });
});

it.each([
  [{ links: ['javascript:alert(1)'] }, 'web address'],
  [{ links: ['a.example', 'b.example', 'c.example', 'd.example', 'e.example'] }, 'at most 4 links'],
  [{ about: 'a'.repeat(161) }, 'at most 160'],
  [{ timeZone: 'Mars/Olympus' }, 'time zone'],
  [{ timeZone: '+02:00' }, 'time zone'],
  [{ sectors: ['alchemy'] }, 'alchemy'],
  [{ countries: ['IN', 'BR', 'KE'] }, 'at most 3 regions'],
])('refuses %j with its cause, and changes nothing', async (fields, cause) => {
  const member = await api.signUp();
  const { body } = await member.patch('/me', { firm: 'Changed', ...fields }).expect(400);
  expect(body.message).toContain(cause);
  expect((await member.get('/me')).body.firm).toBeNull();
});

it('gives a sector or country its parent, and drops it with its parent', async () => {
  const member = await api.signUp({ industries: ['energy'], regions: ['europe'] });
  expect(await change(member, { sectors: ['solar', 'fintech'], countries: ['IN', 'DE'] })).toMatchObject({
    industries: ['energy', 'financial-services'],
    regions: ['europe', 'asia-pacific'],
  });
  expect(await change(member, { industries: ['energy'], regions: ['asia-pacific'] })).toMatchObject({
    sectors: ['solar'],
    countries: ['IN'],
  });
});

it('never stores a sector without its industry, whatever the changes', () => {
  const few = (ids) => fc.uniqueArray(fc.constantFrom(...ids), { maxLength: 2 });
  const changes = fc.record({ industries: few(INDUSTRIES), sectors: few(SECTORS) }, { requiredKeys: [] });
  fc.assert(
    fc.property(changes, changes, (first, second) => {
      const blank = { industries: [], sectors: [], regions: [regionOf('DE')], countries: ['DE'] };
      const between = changeInterests(blank, first);
      fc.pre(between.industries.length <= 3);
      const { industries, sectors, countries } = changeInterests(between, second);
      expect(industries).toEqual(expect.arrayContaining(sectors.map(industryOf)));
      expect(countries).toEqual(['DE']);
    }),
    { seed: 6, numRuns: 300 },
  );
});

it('announces a narrowed profile, and not a new time zone', async () => {
  const member = await api.signUp();
  await api.settle();
  const announced = vi.fn();
  api.service(Jobs).subscribe(PROFILE_CHANGED, 'test', announced);
  await change(member, { timeZone: 'Europe/Berlin' });
  await change(member, { sectors: ['wind'] });
  await api.settle();
  expect(announced).toHaveBeenCalledOnce();
});
