import { searchFor } from '@investor-network/contract/search';
import { chipsInSearch } from '@investor-network/contract/search-chips';
import {
  countriesOf,
  INDUSTRIES,
  industryOf,
  regionOf,
  REGIONS,
  sectorsOf,
  type Country,
  type Industry,
  type Region,
  type Sector,
} from '@investor-network/contract/vocabulary';
import { labelOf } from '@/i18n/vocabulary';

interface Levels {
  industry: { parent: Industry; child: Sector };
  region: { parent: Region; child: Country };
}

export type FamilyName = keyof Levels;
export type Parent<Name extends FamilyName> = Levels[Name]['parent'];
export type Child<Name extends FamilyName> = Levels[Name]['child'];

/** Chosen industries and sectors, or regions and countries. A child narrows its parent, which is listed too. */
export interface TagChoice<Name extends FamilyName> {
  parents: Parent<Name>[];
  children: Child<Name>[];
}

export interface Family<Name extends FamilyName> {
  parents: readonly Parent<Name>[];
  childrenOf: (parent: Parent<Name>) => Child<Name>[];
  parentOf: (child: Child<Name>) => Parent<Name>;
  parentLabel: (parent: Parent<Name>) => string;
  childLabel: (child: Child<Name>) => string;
}

export const FAMILIES: { [Name in FamilyName]: Family<Name> } = {
  industry: {
    parents: INDUSTRIES,
    childrenOf: sectorsOf,
    parentOf: industryOf,
    parentLabel: (id) => labelOf('industry', id),
    childLabel: (id) => labelOf('sector', id),
  },
  region: {
    parents: REGIONS,
    childrenOf: countriesOf,
    parentOf: regionOf,
    parentLabel: (id) => labelOf('region', id),
    childLabel: (id) => labelOf('country', id),
  },
};

/** The chosen parents that no child narrows. */
export function wholeParents<Name extends FamilyName>(name: Name, { parents, children }: TagChoice<Name>) {
  const narrowed = children.map(FAMILIES[name].parentOf);
  return parents.filter((parent) => !narrowed.includes(parent));
}

export function choiceLabels<Name extends FamilyName>(name: Name, choice: TagChoice<Name>) {
  const { parentLabel, childLabel } = FAMILIES[name];
  return [...wholeParents(name, choice).map(parentLabel), ...choice.children.map(childLabel)];
}

/** A whole parent goes. One that is narrowed or not chosen becomes whole. */
export function toggleParent<Name extends FamilyName>(name: Name, choice: TagChoice<Name>, id: Parent<Name>) {
  const others = choice.parents.filter((parent) => parent !== id);
  return {
    parents: wholeParents(name, choice).includes(id) ? others : [...new Set([...choice.parents, id])],
    children: choice.children.filter((child) => FAMILIES[name].parentOf(child) !== id),
  };
}

/** A parent goes with its last child. */
export function toggleChild<Name extends FamilyName>(name: Name, choice: TagChoice<Name>, id: Child<Name>) {
  const { parentOf } = FAMILIES[name];
  const parent = parentOf(id);
  if (!choice.children.includes(id)) {
    return { parents: [...new Set([...choice.parents, parent])], children: [...choice.children, id] };
  }
  const children = choice.children.filter((child) => child !== id);
  const hasSiblings = children.some((child) => parentOf(child) === parent);
  return { parents: choice.parents.filter((other) => other !== parent || hasSiblings), children };
}

/** Finds a tag by the beginnings of its words, by another name such as "UK", or among several: "India fintech". */
export function tagTest(typed: string): (id: string, label: string) => boolean {
  if (typed.trim() === '') return () => true;
  // In this box "IT" begins Italy, and is no name.
  const beginsLabel = searchFor(
    typed.replace(/^[A-Z]+$/, (code) => code.toLowerCase()),
    { isForNames: true },
  );
  const named: string[] = chipsInSearch(typed).chips.map(({ id }) => id);
  return (id, label) => named.includes(id) || beginsLabel(label);
}

/** The parents to list for what was typed, each with the children to list under it. */
export function findBranches<Name extends FamilyName>(name: Name, typed: string) {
  const { parents, childrenOf, parentLabel, childLabel } = FAMILIES[name];
  const isFound = tagTest(typed);
  return parents.flatMap((parent) => {
    const all = childrenOf(parent);
    const found = typed.trim() === '' ? [] : all.filter((id) => isFound(id, childLabel(id)));
    if (found.length > 0) return [{ parent, children: found, hasFoundChildren: true }];
    return isFound(parent, parentLabel(parent)) ? [{ parent, children: all, hasFoundChildren: false }] : [];
  });
}
