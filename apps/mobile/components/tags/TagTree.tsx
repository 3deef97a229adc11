import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MultipleChoice, SingleChoice } from '../form/ChoiceGroup';
import {
  FAMILIES,
  findBranches,
  toggleChild,
  toggleParent,
  wholeParents,
  type Child,
  type FamilyName,
  type Parent,
  type TagChoice,
} from './families';
import { MoreBranches, TagBranch } from './TagBranch';

const MOST_CHILDREN_SHOWN = 7;

/** A long list of countries begins with those that have items. */
function shownAtFirst(counts: number[]) {
  const busy = counts.filter((count) => count > 0).length;
  return counts.length > MOST_CHILDREN_SHOWN && busy > 0
    ? Math.min(busy, MOST_CHILDREN_SHOWN)
    : MOST_CHILDREN_SHOWN;
}

export interface TagTreeProps<Name extends FamilyName> {
  family: Name;
  value: TagChoice<Name>;
  onChange: (value: TagChoice<Name>) => void;
  /** One parent, and at most one of its children. */
  single?: boolean;
  maxParents?: number;
  /** What was typed to find a tag. */
  search?: string;
  /** By id. With them, the busiest children come first. */
  counts?: Partial<Record<string, number>>;
  /** Shows this many parents before an "N more" row. Those chosen when it opened come first. */
  collapseAfter?: number;
  /** Parents to list next, such as the profile's. */
  favourites?: readonly Parent<Name>[];
}

/** Industries that open into sectors, or regions that open into countries. */
export function TagTree<Name extends FamilyName>(props: TagTreeProps<Name>) {
  const {
    family,
    value,
    onChange,
    single,
    search = '',
    counts,
    maxParents = Infinity,
    collapseAfter,
  } = props;
  const { t } = useTranslation();
  const { parentLabel, childLabel, parentOf } = FAMILIES[family];
  const [chosenAtFirst] = useState(collapseAfter ? value.parents : []);
  const [isExpanded, setIsExpanded] = useState(false);
  const isSearching = search.trim() !== '';

  // Widened, because i18next cannot check a key that holds a type parameter.
  const familyName: FamilyName = family;
  const rank = (parent: Parent<Name>) =>
    chosenAtFirst.includes(parent) ? 0 : props.favourites?.includes(parent) ? 1 : 2;
  const branches = findBranches(family, search).sort((a, b) => rank(a.parent) - rank(b.parent));
  const limit = isExpanded || isSearching ? Infinity : (collapseAfter ?? Infinity);
  const shown = branches.filter(
    ({ parent }, position) => position < limit || rank(parent) === 0 || value.parents.includes(parent),
  );
  const whole = wholeParents(family, value);
  const countOf = (id: string) => counts && (counts[id] ?? 0);

  function chips(parent: Parent<Name>, children: Child<Name>[], label: string) {
    const chosen = value.children.filter((child) => parentOf(child) === parent);
    const group = {
      label,
      hideLabel: true,
      options: children
        .map((id) => ({ value: id, label: childLabel(id), count: countOf(id) }))
        .sort((a, b) => (b.count ?? 0) - (a.count ?? 0)),
      collapseAfter: counts && shownAtFirst(children.map((id) => counts[id] ?? 0)),
    };
    if (single) {
      const choose = (...picked: Child<Name>[]) => onChange({ parents: [parent], children: picked });
      return <SingleChoice {...group} value={chosen[0]} onChange={choose} onClear={choose} />;
    }
    const toggle = (next: Child<Name>[]) => {
      const changed = children.find((child) => next.includes(child) !== chosen.includes(child));
      if (changed) onChange(toggleChild(family, value, changed));
    };
    return <MultipleChoice {...group} value={chosen} onChange={toggle} />;
  }

  return (
    <View role="group" aria-label={t(`feed.tags.${familyName}.name`)}>
      {shown.map(({ parent, children, hasFoundChildren }) => {
        const isChosen = value.parents.includes(parent);
        const isNarrowed = isChosen && !whole.includes(parent);
        const isBarred = !isChosen && value.parents.length >= maxParents;
        const label = parentLabel(parent);
        const childrenLabel = t(`feed.tags.${familyName}.children`, { parent: label });
        return (
          <TagBranch
            key={`${parent} ${hasFoundChildren}`}
            label={label}
            count={countOf(parent)}
            role={single ? 'radio' : 'checkbox'}
            checked={isNarrowed ? 'mixed' : isChosen}
            disabled={isBarred}
            onToggle={() =>
              onChange(single ? { parents: [parent], children: [] } : toggleParent(family, value, parent))
            }
            childrenLabel={childrenLabel}
            startsOpen={hasFoundChildren || (single ? isChosen : isNarrowed)}
          >
            {children.length > 0 && !isBarred ? chips(parent, children, childrenLabel) : undefined}
          </TagBranch>
        );
      })}
      {shown.length < branches.length && (
        <MoreBranches count={branches.length - shown.length} onPress={() => setIsExpanded(true)} />
      )}
    </View>
  );
}
