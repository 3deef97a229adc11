import fc from 'fast-check';
import { blankFields } from '@investor-network/contract/project-fields';
import {
  editOf,
  isSaved,
  rebased,
  resolved,
  restoredEdit,
  unsentFields,
} from '@/screens/projects/editor/edit';
import { checkDraft } from '@/screens/projects/editor/project-form';
import { upgraded } from '@/services/saved-copy-upgrade';

const STORED = {
  ...blankFields('EUR'),
  title: 'Tidal pumps',
  amountSought: 750_000,
  state: 'draft',
  revision: 3,
};

const typed = (fields, edit = editOf(STORED)) => ({ ...edit, form: { ...edit.form, ...fields } });
const savedElsewhere = (fields) => ({ ...STORED, ...fields, revision: 4 });

test('whatever two devices change, nothing is lost, and only a field that both changed is asked about', () => {
  const [ana, bo] = [
    { name: 'Ana', role: '' },
    { name: 'Bo', role: 'CTO' },
  ];
  const changes = fc.record(
    {
      title: fc.constantFrom('Wave pumps', 'Salt pumps'),
      summary: fc.constantFrom('No diesel.', 'No noise.'),
      stage: fc.constantFrom('idea', 'mvp'),
      team: fc.constantFrom([ana, bo], [bo, ana]),
      isPublic: fc.constant(true),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(changes, changes, (ours, theirs) => {
      const disputed = Object.keys(ours).filter((name) => name in theirs && theirs[name] !== ours[name]);
      const merged = rebased(typed(ours), savedElsewhere(theirs));
      expect(merged.form).toMatchObject({ ...theirs, ...ours });
      expect([...(merged.conflicts ?? [])].sort()).toEqual(disputed.sort());
      expect(rebased(merged, savedElsewhere(theirs))).toEqual(merged);

      const given = resolved(merged, disputed);
      expect(given.form).toMatchObject({ ...ours, ...theirs });
      expect(unsentFields(given).sort()).toEqual(
        Object.keys(ours)
          .filter((name) => !(name in theirs))
          .sort(),
      );
    }),
    { seed: 16 },
  );
});

test('an amount typed another way is no change, and one that cannot be read is never overwritten', () => {
  expect(isSaved(typed({ amountSought: '750k', title: ' Tidal  pumps ' }))).toBe(true);
  const merged = rebased(typed({ amountSought: '1.500m' }), savedElsewhere({ amountSought: 900_000 }));
  expect(merged).toMatchObject({ form: { amountSought: '1.500m' }, conflicts: ['amountSought'] });
});

test('a currency from one device never silently meets an amount from the other', () => {
  for (const [ours, theirs] of [
    [{ currency: 'JPY' }, { amountSought: 900_000 }],
    [{ minimumTicket: '25k' }, { currency: 'JPY' }],
  ])
    expect(rebased(typed(ours), savedElsewhere(theirs)).conflicts).toEqual(['currency']);
  expect(checkDraft(typed({ amountSought: '€750k', currency: 'JPY' }).form).sendable).not.toContain(
    'currency',
  );
});

test('our own write, whose answer was lost, is no conflict with what was typed after it', () => {
  const edit = { ...typed({ title: 'Tidal pumps for salt' }), unanswered: { title: 'Tidal pumps for' } };
  const merged = rebased(edit, savedElsewhere({ title: 'Tidal pumps for' }));
  expect([merged.conflicts, unsentFields(merged)]).toEqual([undefined, ['title']]);
});

describe('an edit that the released app kept, without a base', () => {
  const form = {
    title: 'Tidal pumps',
    summary: 'Typed on a plane',
    industry: null,
    region: null,
    stage: null,
  };
  const kept = restoredEdit({
    form: { ...form, needs: [], amountSought: '750,000', currency: 'EUR', federate: false },
    revision: 3,
    isDraft: true,
    isSaved: false,
  });

  test('sends only what differs while the project is as it was', () => {
    expect(isSaved(kept)).toBe(false);
    expect(unsentFields(rebased(kept, STORED))).toEqual(['summary']);
  });

  test('asks about what differs once the project has moved on, and takes the fields that it never had', () => {
    const merged = rebased(kept, savedElsewhere({ title: 'Wave pumps', oneLiner: 'No diesel' }));
    expect(merged.conflicts).toEqual(['title', 'summary']);
    expect(merged.form).toMatchObject({ ...form, oneLiner: 'No diesel' });
  });
});

test('a project in the released app’s saved copy opens in the editor with every field, and nothing unsent', () => {
  const { title, summary, industry, region, stage, needs, amountSought, currency, federate } = STORED;
  const saved = { title, summary, industry, region, stage, needs, amountSought, currency, federate };
  const edit = editOf(upgraded({ ...saved, isOwn: true, state: 'draft', revision: 3 }));
  expect(edit).toEqual(editOf(STORED));
  expect(isSaved(edit)).toBe(true);
});
