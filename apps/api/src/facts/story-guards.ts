import type { SignedName, StorySignature } from './story-signature';

const differ = <Value>(a: Value | undefined, b: Value | undefined) =>
  a !== undefined && b !== undefined && a !== b;

/** Both have some, and they share none. */
function areDisjoint<Value>(
  a: Value[] = [],
  b: Value[] = [],
  agree = (x: Value, y: Value) => x === y,
): boolean {
  return a.length > 0 && b.length > 0 && !a.some((x) => b.some((y) => agree(x, y)));
}

/** Whether one figure could be the other rounded, as 1.2 billion is 1,180 million. */
function agreeRounded(a: number, b: number): boolean {
  const rounds = (exact: number, round: number) =>
    [2, 3].some((digits) => Number(exact.toPrecision(digits)) === round) ||
    (Math.abs(exact) >= 5 && Math.round(exact) === round);
  return a === b || rounds(a, b) || rounds(b, a);
}

const agreeExactly = (a: number, b: number) => a === b;

/** What no two reports of one story may do, whichever of its reports a new one resembles. */
export function contradict(a: StorySignature, b: StorySignature): boolean {
  if (differ(a.direction, b.direction) || differ(a.outcome, b.outcome) || differ(a.eventKey, b.eventKey))
    return true;
  for (const [unit, values] of a.figures) {
    if (areDisjoint(values, b.figures.get(unit), unit === 'year' ? agreeExactly : agreeRounded)) return true;
  }
  for (const [kind, labels] of a.labels) if (areDisjoint(labels, b.labels.get(kind))) return true;
  return false;
}

const isNamedIn = (other: StorySignature) => (name: SignedName) =>
  name.stems.every((stem) => other.weights.has(stem)) || other.names.some(({ key }) => key === name.key);

/** The same figure in two currencies is two deals. Different figures may be one, converted. */
function swapCurrency(a: StorySignature, b: StorySignature): boolean {
  const amounts = ({ figures }: StorySignature) => [...figures].filter(([unit]) => /^[A-Z]{3}$/.test(unit));
  return amounts(a).some(
    ([unit, values]) =>
      !b.figures.has(unit) && amounts(b).some(([, others]) => others.some((value) => values.includes(value))),
  );
}

/** Whether two similar headlines are about different companies, countries or sums, or one denies the other. */
export function concernOthers(a: StorySignature, b: StorySignature): boolean {
  if (areDisjoint(a.countries, b.countries) || swapCurrency(a, b)) return true;
  if (a.eventKey !== undefined && a.eventKey === b.eventKey) return false;
  if ((a.outcome === 'undone') !== (b.outcome === 'undone')) return true;

  const [ours, theirs] = [a, b].map((one, side) => {
    const isShared = isNamedIn(side === 0 ? b : a);
    const companies = one.names.filter(({ isCompany }) => isCompany);
    const [subject] = one.names;
    return {
      subject,
      hasOwnSubject: subject !== undefined && !isShared(subject),
      hasOwnCompany: !companies.every(isShared),
      sharesNoCompany: companies.length > 0 && !companies.some(isShared),
    };
  });
  if (!ours || !theirs) return false;
  return (
    ours.sharesNoCompany ||
    theirs.sharesNoCompany ||
    (ours.hasOwnCompany && theirs.hasOwnCompany) ||
    (ours.hasOwnSubject && theirs.hasOwnSubject)
  );
}
