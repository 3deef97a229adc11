import { BRIEF_SECTION_TITLES, type BriefItem, type BriefSection } from '@investor-network/contract/brief';
import type { NewsEvent } from '@investor-network/contract/events';
import { isolated } from '@investor-network/contract/isolated';
import { LABELS } from '@investor-network/contract/labels';
import { excerpt, plainText } from '@investor-network/contract/markdown';
import { formatCompactAmount } from '@investor-network/contract/money';

const TITLE_LENGTH = 200;
const SUBJECT_LENGTH = 90;
const PATHS = { news: '/news', post: '/posts', project: '/projects' };

/** Others' words stay on one line, where they cannot pose as a part of the mail or reorder ours. */
const quoted = (words: string, length = TITLE_LENGTH) =>
  isolated(excerpt(words.replace(/[\s\p{Cc}]+/gu, ' ').trim(), length));

const moneyOf = (amount: number | null, currency: string | null) =>
  amount && currency ? formatCompactAmount(amount, currency) : undefined;

function eventText(event: NewsEvent): string {
  const what = event.type === 'acquisition' ? 'acquisition' : event.round && LABELS.round[event.round];
  return [moneyOf(event.amount, event.currency), what].filter(Boolean).join(' ');
}

function titleOf(item: BriefItem): string {
  if (item.kind === 'news') return item.headline;
  if (item.kind === 'project') return item.title;
  return item.isExcerpt ? item.body : plainText(item.body);
}

function detailsOf(item: BriefItem) {
  if (item.kind === 'post') return [item.author?.displayName];
  if (item.kind === 'project')
    return item.ended ? [] : [moneyOf(item.amountSought, item.currency), LABELS.stage[item.stage]];
  const sources = item.alsoInCount > 0 ? `${item.alsoInCount + 1} sources` : undefined;
  return [item.event && eventText(item.event), item.source.name, sources];
}

/** `linkTo` gives the address of a path in the app. */
export function briefMail(sections: BriefSection[], briefPath: string, linkTo: (path: string) => string) {
  const entry = (item: BriefItem) => {
    const details = [...(item.followed ?? []), ...detailsOf(item), item.view];
    return [
      `- ${quoted(titleOf(item))}`,
      `  ${details.flatMap((detail) => (detail ? quoted(detail) : [])).join(' · ')}`,
      `  ${linkTo(`${PATHS[item.kind]}/${item.id}`)}`,
    ].join('\n');
  };
  const [first = '', ...others] = sections.flatMap(({ items }) => items.map(titleOf));
  return {
    subject: `Your brief: ${quoted(first, SUBJECT_LENGTH)}${others.length > 0 ? `, and ${others.length} more` : ''}`,
    text: [
      ...sections.flatMap(({ name, items }) => [
        BRIEF_SECTION_TITLES[name].toUpperCase(),
        ...items.map(entry),
      ]),
      `Open this brief: ${linkTo(briefPath)}`,
    ].join('\n\n'),
  };
}
