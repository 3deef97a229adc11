export const EXCERPT_LENGTH = 280;

/** The beginning of a summary, on one line, for a row of a list. */
export function excerptOf(summary: string): string {
  // Single spaces are passed over, because replacing each one shows in the cost of a page.
  const line = summary.slice(0, EXCERPT_LENGTH).replace(/\s{2,}|[^\S ]/g, ' ');
  if (summary.length <= EXCERPT_LENGTH) return line;
  const lastSpace = line.lastIndexOf(' ');
  return `${lastSpace < 0 ? line.replace(/\p{Surrogate}$/u, '') : line.slice(0, lastSpace)}…`;
}

/** Words as written, for a search that is half typed, and their stems, so that "battery" finds "batteries". */
export const wordsSql = (text: string) =>
  `strip(to_tsvector('simple', ${text}) || to_tsvector('english', ${text}))`;

export const matchesWordSql = (word: string) =>
  `words @@ (to_tsquery('simple', ${word}::text || ':*') || plainto_tsquery('english', ${word}))`;
