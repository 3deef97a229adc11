import { MAX_TAGS_PER_FACET } from '@investor-network/contract/tagging';
import { distinct, isFaint, totalPoints, type Clue } from './clues';
import type { Term } from './vocabulary';

/** A tag with the clues behind it. It has none when it comes from the source. */
export interface Choice<Tag extends string> {
  tag: Tag;
  clues: Clue[];
  points: number;
}

/** The points that the best tag needs, and the points and the share of the best one's that a further tag needs. */
export interface Bar {
  first: number;
  further: number;
  share: number;
}

const isFirm = ({ clues }: Choice<string>) => clues.some(({ term }) => !isFaint(term));

/** Every tag that the clues speak for, best first. Where none is firm, a fallback term or two weak words will do. */
export function rank<Tag extends string>(
  clues: Clue[],
  tagOf: (term: Term) => string | false | undefined,
): Choice<Tag>[] {
  const choices: Choice<Tag>[] = [];
  for (const clue of clues) {
    const tag = tagOf(clue.term);
    if (!tag) continue;
    const known = choices.find((choice) => choice.tag === tag);
    if (known) known.clues.push(clue);
    else choices.push({ tag: tag as Tag, clues: [clue], points: 0 });
  }
  for (const choice of choices) {
    choice.clues = distinct(choice.clues);
    choice.points = totalPoints(choice.clues);
  }
  const ranked = choices.some(isFirm)
    ? choices.filter(isFirm)
    : choices.filter(({ clues }) => clues.length > 1 || clues[0]?.term.strength === 'fallback');
  return ranked.length > 1 ? ranked.sort((a, b) => b.points - a.points) : ranked;
}

export function passing<Tag extends string>(ranked: Choice<Tag>[], bar: Bar): Choice<Tag>[] {
  const further = Math.max(bar.further, bar.share * (ranked[0]?.points ?? 0));
  return ranked
    .filter(({ points }, position) => points >= (position === 0 ? bar.first : further))
    .slice(0, MAX_TAGS_PER_FACET);
}

/** The tags that pass, and then those that are seldom a passing mention beside the best one. */
export function withCompanions<Tag extends string>(
  ranked: Choice<Tag>[],
  bar: Bar,
  companions: Partial<Record<Tag, Tag[]>>,
): Choice<Tag>[] {
  const chosen = passing(ranked, bar);
  const usual = chosen[0] && companions[chosen[0].tag];
  return usual
    ? topUp(
        chosen,
        ranked.filter(({ tag }) => usual.includes(tag)),
      )
    : chosen;
}

export function fromSource<Tag extends string>(hinted: readonly Tag[] = []): Choice<Tag>[] {
  if (hinted.length === 0) return [];
  return [...new Set(hinted)].slice(0, MAX_TAGS_PER_FACET).map((tag) => ({ tag, clues: [], points: 0 }));
}

/** The first list, then what the second adds while there is room. */
export function topUp<Tag extends string>(chosen: Choice<Tag>[], more: Choice<Tag>[]): Choice<Tag>[] {
  if (more.length === 0) return chosen;
  const added = more.filter((choice) => !chosen.some(({ tag }) => tag === choice.tag));
  return [...chosen, ...added].slice(0, MAX_TAGS_PER_FACET);
}

/** Narrows chosen tags to their children: those that the text names, or else those that the source covers. */
export function childrenOf<Child extends string, Parent extends string>(
  parents: Choice<Parent>[],
  parentOf: (child: Child) => Parent,
  named: Choice<Child>[],
  bar: Bar,
  hinted: readonly Child[] = [],
): Choice<Child>[] {
  const hasParent = (child: Child) => parents.some(({ tag }) => tag === parentOf(child));
  const chosen = passing(
    named.filter(({ tag }) => hasParent(tag)),
    bar,
  );
  return chosen.length > 0 ? chosen : fromSource(hinted.filter(hasParent));
}
