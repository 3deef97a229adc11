export const EXCERPT_LENGTH = 280;

/** The beginning of a summary, on one line, for a row of a list. */
export function excerptOf(summary: string): string {
  const beginning =
    summary.length > EXCERPT_LENGTH
      ? `${summary.slice(0, EXCERPT_LENGTH).replace(/\s+\S*$|\p{Surrogate}$/u, '')}…`
      : summary;
  return beginning.replace(/\s+/g, ' ');
}

/** Words as written, for a search that is half typed, and their stems, so that "battery" finds "batteries". */
export const wordsSql = (text: string) =>
  `strip(to_tsvector('simple', ${text}) || to_tsvector('english', ${text}))`;

export const matchesWordSql = (word: string) =>
  `words @@ (to_tsquery('simple', ${word}::text || ':*') || plainto_tsquery('english', ${word}))`;
