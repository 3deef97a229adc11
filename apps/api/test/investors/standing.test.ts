import { describe, expect, it } from 'vitest';
import { DAY } from '../../src/common/clock';
import { bodyOf, draft, idsAt, listFree, pay, removeAsModerator } from '../projects/founders';
import { useTestApi } from '../support/test-api';
import { invest, listed, namedIn, noticesOf, pass, reportOf, showInterest, signUpMany } from './parties';

const api = useTestApi();

describe('interest', () => {
  it('names the investor once, however often it is sent, until it is withdrawn', async () => {
    const { founder, project } = await listed(api);
    const investor = await api.signUp({ displayName: 'Claire Dumont', firm: 'Norda Seed' });
    await invest(investor, { chequeMin: 10_000, chequeMax: 50_000, currency: 'EUR' });
    const interest = { note: 'Send me the meter data', amount: 50_000 };
    const answers = await Promise.all([1, 2, 3].map(() => bodyOf(showInterest(investor, project, interest))));
    api.travel(DAY);
    await showInterest(investor, project, interest).expect(200, answers[0]);

    expect((await reportOf(founder, project)).people).toMatchObject([
      {
        member: { id: investor.id },
        firm: 'Norda Seed',
        cheque: { min: 10_000, max: 50_000 },
        interest: { ...interest, currency: 'EUR' },
        status: 'new',
      },
    ]);
    expect(await noticesOf(api, founder, 'interest')).toMatchObject([
      { title: 'Claire Dumont is interested' },
    ]);

    await founder.put(`/projects/${project.id}/people/${investor.id}`, { note: 'Met in Oslo' }).expect(204);
    for (let turn = 0; turn < 2; turn++)
      await investor.delete(`/projects/${project.id}/interest`).expect(204);
    expect(await namedIn(founder, project)).toEqual([]);
    const data = JSON.stringify(await bodyOf(founder.get('/me/data')));
    expect(data).toContain('Met in Oslo');
    for (const trace of [investor.id, 'Claire', 'meter data']) expect(data).not.toContain(trace);
  });

  it('ends with a block, also when the founder is a moderator', async () => {
    const founder = await api.signUpModerator();
    const [project, investor] = [await listFree(founder), await api.signUp()];
    await showInterest(investor, project).expect(200);
    await investor.put(`/blocks/${founder.id}`).expect(204);
    expect(await reportOf(founder, project)).toMatchObject({
      people: [],
      allPeriods: { investors: { interested: 0 } },
    });
  });

  it('is refused with the cause, as is a pass', async () => {
    const [{ founder, project }, removed, blocked] = [
      await listed(api),
      await listed(api),
      await listed(api),
    ];
    const investor = await api.signUp();
    await showInterest(investor, project).expect(200);
    await removeAsModerator(api, removed.project);
    await blocked.founder.put(`/blocks/${investor.id}`).expect(204);
    const tooLong = await bodyOf(showInterest(investor, project, { note: 'x'.repeat(501) }), 400);
    expect(tooLong.fields.note).toBe('The note can have at most 500 characters');
    expect((await bodyOf(pass(investor, project, 'vibes'), 400)).message).toContain('"vibes"');
    await founder.post(`/projects/${project.id}/close`, { reason: 'paused' }).expect(200);

    for (const act of [showInterest, pass]) {
      expect((await bodyOf(act(founder, project), 409)).code).toBe('own_project');
      expect((await bodyOf(act(investor, project), 409)).code).toBe('not_live');
      for (const hidden of [removed.project, blocked.project, await draft(founder)])
        await act(investor, hidden).expect(404);
    }
    expect(await namedIn(founder, project)).toEqual([investor.id]);
    await investor.delete(`/projects/${project.id}/interest`).expect(204);
    expect(await namedIn(founder, project)).toEqual([]);
  });
});

describe('a pass', () => {
  it('hides the project from that member’s Browse and Matches until it is undone', async () => {
    const { project } = await listed(api);
    const [investor, other] = await signUpMany(api, 2);
    await api.settle();
    const isShownTo = async (member) => [
      (await idsAt(member, '/projects')).includes(project.id),
      (await idsAt(member, '/projects?fits=true')).includes(project.id),
      (await bodyOf(member.get('/matches?type=project'))).items.some(
        ({ targetId }) => targetId === project.id,
      ),
    ];
    expect((await bodyOf(pass(investor, project, 'team'))).pass).toEqual({ reason: 'team' });
    expect([await isShownTo(investor), await isShownTo(other)]).toEqual([
      [false, false, false],
      [true, true, true],
    ]);
    expect(await idsAt(investor, '/me/passes')).toEqual([project.id]);
    await investor.delete(`/projects/${project.id}/pass`).expect(204);
    expect(await isShownTo(investor)).toEqual([true, true, true]);
  });

  it('shows in totals from the fifth on, and no block or withdrawn interest gives a reason away', async () => {
    const { founder, project } = await listed(api);
    const [known, last, fifth, ...four] = await signUpMany(api, 7);
    const passes = async () => (await reportOf(founder, project)).passes;
    for (const member of [...four, ...four]) await pass(member, project, 'too-early').expect(200);
    expect(await passes()).toBeNull();
    await pass(fifth, project).expect(200);
    const five = { 'too-early': 4, ticket: 0, thesis: 0, team: 0, market: 0, other: 1 };
    expect(await passes()).toEqual(five);

    await founder.put(`/blocks/${fifth.id}`).expect(204);
    await showInterest(known, project).expect(200);
    expect(await bodyOf(pass(known, project, 'team'))).toMatchObject({ interest: null });
    await pass(four[0], project, 'too-early').expect(200);
    expect([await namedIn(founder, project), await passes()]).toEqual([[], five]);
    await pass(last, project, 'market').expect(200);
    expect(await passes()).toEqual({ ...five, team: 1, market: 1 });
  });

  it('stays in the totals when its member turns to interest, so that no total falls as a name appears', async () => {
    const { founder, project } = await listed(api);
    const [direct, undoing, leaving, last, ...three] = await signUpMany(api, 7);
    const passes = async () => (await reportOf(founder, project)).passes;
    const undo = (member) => member.delete(`/projects/${project.id}/pass`).expect(204);
    for (const member of [leaving, ...three]) await pass(member, project, 'market').expect(200);
    await pass(direct, project, 'team').expect(200);
    await pass(undoing, project, 'thesis').expect(200);
    const six = { 'too-early': 0, ticket: 0, thesis: 1, team: 1, market: 4, other: 0 };

    await undo(undoing);
    for (const member of [direct, undoing]) {
      expect((await bodyOf(showInterest(member, project))).pass).toBeNull();
      expect(await idsAt(member, '/projects')).toContain(project.id);
    }
    expect(await passes()).toEqual(six);

    await pass(direct, project, 'ticket').expect(200);
    await pass(last, project, 'market').expect(200);
    expect(await passes()).toEqual({ ...six, market: 5 });

    await undo(leaving);
    expect(await passes()).toEqual(six);
    api.travel(DAY);
    await showInterest(leaving, project).expect(200);
    expect(await passes()).toEqual(six);
    expect((await bodyOf(undoing.get('/me/data'))).undonePasses).toMatchObject([{ reason: 'thesis' }]);
  });
});

describe('interest that is withdrawn and shown again', () => {
  it('is mailed once a period, and is back in the list only if it had not been read', async () => {
    const { founder, project } = await listed(api);
    const investor = await api.signUp({ displayName: 'Claire Dumont' });
    await founder.patch('/me/notice-settings', { interest: { mail: true } }).expect(200);
    async function showAgain() {
      await investor.delete(`/projects/${project.id}/interest`).expect(204);
      await showInterest(investor, project).expect(200);
      const mails = (await api.mailTo(founder.email)).filter(({ subject }) => /is interested/.test(subject));
      return { mails: mails.length, listed: (await noticesOf(api, founder, 'interest')).length };
    }
    expect(await showAgain()).toEqual({ mails: 1, listed: 1 });
    expect(await showAgain()).toEqual({ mails: 1, listed: 1 });

    await founder.post('/notices/read', { upTo: api.now() }).expect(204);
    for (let turn = 0; turn < 2; turn++) expect(await showAgain()).toEqual({ mails: 1, listed: 0 });
    expect(await namedIn(founder, project)).toEqual([investor.id]);

    api.travel(30 * DAY);
    await pay(founder, project);
    expect(await showAgain()).toEqual({ mails: 2, listed: 1 });
  });
});
