import { industryOf, regionOf, STAGES } from '@investor-network/contract/vocabulary';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { bodyOf, deleteAccount, draft, listFree, pay, removeAsModerator } from '../projects/founders';
import { itemsOfPages } from '../support/pages';
import { useTestApi } from '../support/test-api';
import { invest, listed, noticesOf, pass, signUpMany } from './parties';

const api = useTestApi();

const fitOf = async (member, { id }) => (await bodyOf(member.get(`/projects/${id}/standing`))).fit;
const fitting = async (member) =>
  (
    await itemsOfPages((cursor) => bodyOf(member.get('/projects').query({ fits: true, limit: 3, cursor })))
  ).map(({ id }) => id);

/** The rule as the docs state it. It shares no code with the product. */
function fits(investor, project) {
  const allows = (children, parentOf, parent, child) => {
    const narrowed = children.filter((each) => parentOf(each) === parent);
    return !child || narrowed.length === 0 || narrowed.includes(child);
  };
  const { minimumTicket: ticket } = project;
  return (
    investor.role === 'investor' &&
    investor.industries.includes(project.industry) &&
    investor.regions.includes(project.region) &&
    allows(investor.sectors, industryOf, project.industry, project.sector) &&
    allows(investor.countries, regionOf, project.region, project.country) &&
    (investor.stages.length === 0 || investor.stages.includes(project.stage)) &&
    (!ticket || !investor.chequeMax || investor.currency !== project.currency || ticket <= investor.chequeMax)
  );
}

it('agrees with the plain rule in Fits me, on the listing and in the count, as profiles change', async () => {
  const oneOf = fc.constantFrom;
  const money = { amount: oneOf(null, 10_000, 25_000, 50_000), currency: oneOf('EUR', 'EUR', 'USD') };
  const anyInvestor = fc.record({
    role: oneOf('investor', 'investor', 'investor', 'investor', 'analyst'),
    industries: oneOf(['education', 'transport'], ['education', 'transport'], ['transport']),
    regions: oneOf(['africa', 'middle-east'], ['africa', 'middle-east'], ['africa']),
    sectors: fc.subarray(['aviation', 'automotive']),
    countries: fc.subarray(['KE', 'NG']),
    stages: oneOf([], [], ['mvp'], ['idea', 'mvp', 'growth']),
    chequeMax: money.amount,
    currency: money.currency,
  });
  const anyProject = fc.tuple(
    oneOf(
      { industry: 'education', sector: 'edtech' },
      ...[null, 'aviation', 'shipping-logistics'].map((sector) => ({ industry: 'transport', sector })),
    ),
    oneOf(
      { region: 'middle-east', country: 'AE' },
      ...[null, 'KE', 'GH'].map((country) => ({ region: 'africa', country })),
    ),
    fc.record({ stage: oneOf(...STAGES), minimumTicket: money.amount, currency: money.currency }),
  );
  const profiles = fc.sample(anyInvestor, { seed: 7, numRuns: 40, unbiased: true });
  const members = await signUpMany(api, 20);
  const projects = [];
  for (const [index, parts] of fc.sample(anyProject, { seed: 8, numRuns: 14, unbiased: true }).entries()) {
    const fields = Object.assign({}, ...parts);
    projects.unshift({ ...fields, owner: members[index], id: (await listFree(members[index], fields)).id });
  }

  const counts = new Set();
  for (const leaving of [[], members.slice(-2)]) {
    for (const member of members) {
      const { stages, chequeMax, currency, ...profile } = (member.terms = profiles.pop());
      await Promise.all([
        member.patch('/me', profile).expect(200),
        invest(member, { stages, chequeMax, currency }),
      ]);
    }
    if (leaving.length > 0) {
      await api.sql('UPDATE members SET suspended_at = now() WHERE id = $1', [leaving[0].id]);
      await deleteAccount(api, leaving[1]);
    }
    const present = members.filter((member) => !leaving.includes(member));
    for (const member of present)
      expect(await fitting(member)).toEqual(
        projects
          .filter((project) => project.owner !== member && fits(member.terms, project))
          .map(({ id }) => id),
      );
    for (const project of projects) {
      const others = present.filter((member) => member !== project.owner);
      const count = others.filter(({ terms }) => fits(terms, project)).length;
      const { fit } = await bodyOf(project.owner.get(`/projects/${project.id}/offer`));
      expect(fit).toBe(count < 5 ? null : count);
      counts.add(fit);
      for (const member of others.slice(0, 4))
        expect((await fitOf(member, project))?.missed.length === 0).toBe(fits(member.terms, project));
    }
  }
  expect(counts).toContain(null);
  expect(counts.size).toBeGreaterThan(3);
}, 120_000);

it('gives the reason, and leaves out what cannot be compared', async () => {
  const investor = await api.signUp({ industries: ['energy'], regions: ['europe'], sectors: ['batteries'] });
  const { project } = await listed(api, { sector: 'batteries', country: 'DE', minimumTicket: 25_000 });
  expect(await fitOf(investor, project)).toEqual({ met: ['sector', 'region'], missed: [] });
  await invest(investor, { stages: ['mvp'], chequeMax: 25_000, currency: 'eur' });
  expect(await fitOf(investor, project)).toEqual({
    met: ['sector', 'region', 'stage', 'cheque'],
    missed: [],
  });
  await invest(investor, { stages: ['growth'], chequeMax: 1000, currency: 'USD' });
  expect(await fitOf(investor, project)).toEqual({ met: ['sector', 'region'], missed: ['stage'] });
  api.travel(30 * DAY);
  expect(await fitOf(investor, project)).toBeNull();
});

it('refuses a cheque range that is upside down and an unknown stage, and keeps what was stored', async () => {
  const investor = await api.signUp();
  expect(await bodyOf(investor.get('/me/criteria'))).toEqual({ criteria: null });
  const criteria = await invest(investor, { stages: ['idea'] });
  const refusalOf = async (body) => (await bodyOf(investor.put('/me/criteria', body), 400)).message;
  expect(await refusalOf({ chequeMin: 50_000, chequeMax: 10_000 })).toContain('cannot be below the smallest');
  expect(await refusalOf({ stages: ['seed'] })).toContain('"seed"');
  expect(await bodyOf(investor.get('/me/criteria'))).toEqual({ criteria });
});

it('tells the fitting investors who asked for it of a new listing, once', async () => {
  const field = { industries: ['healthcare'], regions: ['europe'] };
  const [eager, quiet, choosy, blocking, passing] = await signUpMany(api, 5, field);
  const askForNotices = (member) => member.patch('/me/notice-settings', { fit: { app: true } }).expect(200);
  for (const member of [eager, choosy, blocking]) await askForNotices(member);
  await invest(choosy, { stages: ['growth'] });
  const founder = await api.signUp(field);
  await askForNotices(founder);
  await blocking.put(`/blocks/${founder.id}`).expect(204);
  await draft(founder, { industry: 'healthcare' });
  const project = await listFree(founder, { industry: 'healthcare', oneLiner: 'Fridges that need no grid' });
  await api.settle();

  await pass(passing, project).expect(200);
  await askForNotices(passing);
  api.travel(31 * DAY);
  await api.runJob('projects.expire');
  expect(await noticesOf(api, eager, 'fit')).toMatchObject([{ body: 'This listing has ended.' }]);
  await pay(founder, project);
  expect(await noticesOf(api, eager, 'fit')).toMatchObject([
    { body: 'Fridges that need no grid', path: `/projects/${project.id}` },
  ]);
  for (const member of [quiet, choosy, blocking, passing, founder])
    expect(await noticesOf(api, member, 'fit')).toEqual([]);

  await removeAsModerator(api, project);
  expect(await noticesOf(api, eager, 'fit')).toEqual([]);
});
