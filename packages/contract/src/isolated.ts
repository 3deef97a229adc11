const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\u200F\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;
const DIRECTION_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;

/**
 * A member's words for use within a sentence of ours, which they then cannot reorder. The left-to-right mark
 * keeps the sentence's direction where they come first.
 */
export function isolated(words: string): string {
  const plain = words.replace(DIRECTION_CONTROLS, '');
  return RIGHT_TO_LEFT.test(plain) ? `\u200E\u2068${plain}\u2069` : plain;
}
