import { plainText } from '@investor-network/contract/markdown';
import { formatAmount } from '@investor-network/contract/money';
import { SUMMARY_FORMAT } from '@investor-network/contract/project-card';
import type { DraftFields } from '@investor-network/contract/project-fields';

/** What a search finds a project by, a field to a line. */
export const searchedTextOf = ({ title, oneLiner, summary, team }: DraftFields) =>
  [title, oneLiner, plainText(summary, SUMMARY_FORMAT), ...team.map(({ name }) => name)]
    .filter(Boolean)
    .join('\n');

/** Everything that the owner wrote besides the title, for a moderator. */
export function writtenTextOf(project: DraftFields): string {
  const { oneLiner, summary, traction, team, website, links, currency } = project;
  const amounts = {
    Sought: project.amountSought,
    Committed: project.amountCommitted,
    'Minimum ticket': project.minimumTicket,
  };
  const parts = [
    [oneLiner],
    [summary],
    Object.entries(amounts).map(([name, amount]) => amount && `${name}: ${formatAmount(amount, currency)}`),
    traction.map(({ value, label }) => `${label}: ${value}`),
    team.map(({ name, role }) => [name, role].filter(Boolean).join(', ')),
    [website, ...links],
  ];
  return parts
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
