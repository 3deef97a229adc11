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
  if ((a.eventKey && b.isTentative) || (b.eventKey && a.isTentative)) return true;
  for (const [unit, values] of a.figures) {
    if (areDisjoint(values, b.figures.get(unit), unit === 'year' ? agreeExactly : agreeRounded)) return true;
  }
  for (const [kind, labels] of a.labels) if (areDisjoint(labels, b.labels.get(kind))) return true;
  return false;
}

function isNamedIn(other: StorySignature, name: SignedName): boolean {
  if (other.names.some(({ key }) => key === name.key)) return true;
  const isSibling = ({ terms, branch }: SignedName) =>
    terms[0] === name.terms[0] && !!branch && !!name.branch && branch !== name.branch;
  return name.terms.every((term) => other.weights.has(term)) && !other.names.some(isSibling);
}

/** How one headline's names stand to another's. */
function compareNames({ names }: StorySignature, other: StorySignature) {
  const [subject] = names;
  const shared = names.filter(({ isCompany }) => isCompany).map((name) => isNamedIn(other, name));
  return {
    hasOwnSubject: subject !== undefined && !isNamedIn(other, subject),
    hasOwnCompany: shared.includes(false),
    sharesNoCompany: shared.length > 0 && !shared.includes(true),
  };
}

function nameOthers(a: StorySignature, b: StorySignature): boolean {
  const [ours, theirs] = [compareNames(a, b), compareNames(b, a)];
  return (
    ours.sharesNoCompany ||
    theirs.sharesNoCompany ||
    (ours.hasOwnCompany && theirs.hasOwnCompany) ||
    (ours.hasOwnSubject && theirs.hasOwnSubject)
  );
}

/** "Norvik Marine" is not Norvik. */
function areRelatives(a: StorySignature, b: StorySignature): boolean {
  const [ours, theirs] = [a.names[0], b.names[0]];
  if (!ours?.isCompany || !theirs?.isCompany || ours.terms[0] !== theirs.terms[0]) return false;
  return !isNamedIn(b, ours) || !isNamedIn(a, theirs);
}

const hasOwnMover = ({ mover }: StorySignature, other: StorySignature) =>
  mover.length > 0 && !mover.some((term) => other.weights.has(term));

/** "Dairy group files for IPO" and "Housebuilder files for IPO" name nobody, and share only what happened. */
function describeOthers(a: StorySignature, b: StorySignature): boolean {
  const opensOtherwise = ({ weights }: StorySignature, other: StorySignature) =>
    !other.weights.has([...weights.keys()][0] ?? '');
  const shared = [...a.weights.keys()].filter((term) => b.weights.has(term));
  const sharesName = a.names.some((name) => isNamedIn(b, name));
  return !sharesName && shared.length <= 2 && opensOtherwise(a, b) && opensOtherwise(b, a);
}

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
  if (swapCurrency(a, b) || areRelatives(a, b)) return true;
  if (a.eventKey !== undefined && a.eventKey === b.eventKey) return false;
  return (
    areDisjoint(a.countries, b.countries) ||
    (a.outcome === 'undone') !== (b.outcome === 'undone') ||
    (hasOwnMover(a, b) && hasOwnMover(b, a)) ||
    nameOthers(a, b) ||
    describeOthers(a, b)
  );
}
