import type { Token } from '../tagging/tokens';

/** A clause of a headline, with its tokens' forms as one line. */
export interface Clause {
  tokens: Token[];
  line: string;
}

export type Parts = Partial<Record<string, Token[]>>;

/** A pattern for a whole clause's line. */
export const clausePattern = (source: string) => new RegExp(`^${source}$`, 'd');

/** The tokens that each named group of a pattern covers. */
export function matchParts({ tokens, line }: Clause, pattern: RegExp): Parts | undefined {
  const groups = pattern.exec(line)?.indices?.groups;
  if (!groups) return undefined;
  const positionAt = (offset: number) => line.slice(0, offset).split(' ').length - 1;
  return Object.fromEntries(
    Object.entries<[number, number] | undefined>(groups).map(([name, span]) => [
      name,
      span && tokens.slice(positionAt(span[0]), positionAt(span[1] - 1) + 1),
    ]),
  );
}
