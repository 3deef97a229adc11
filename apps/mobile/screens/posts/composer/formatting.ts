export interface Selection {
  start: number;
  end: number;
}

interface Edit {
  text: string;
  selection: Selection;
}

/** Spaces inside the marks would stop them working, so they are left out. A cursor within a word takes the word. */
function wordsAt({ text, selection: { start, end } }: Edit): Selection {
  if (start === end) {
    const before = /^[\p{L}\p{N}]*/u.exec(Array.from(text.slice(0, start)).reverse().join(''))?.[0] ?? '';
    const after = /^[\p{L}\p{N}]*/u.exec(text.slice(end))?.[0] ?? '';
    return before && after ? { start: start - before.length, end: end + after.length } : { start, end };
  }
  const chosen = text.slice(start, end);
  const from = end - chosen.trimStart().length;
  return { start: from, end: from + chosen.trim().length };
}

const LINE_MARK = /^(?:[>*•-]|\d{1,3}[.)]) /;

const wrap =
  (mark: string) =>
  (edit: Edit): Edit => {
    const { start, end } = wordsAt(edit);
    const [before, words, after] = [
      edit.text.slice(0, start),
      edit.text.slice(start, end),
      edit.text.slice(end),
    ];
    const size = mark.length;
    // One star of a bold pair is not an italic mark.
    const isOnlyBold = mark === '*' && before.endsWith('**') && !before.endsWith('***');
    // At the end of marked words, the button steps out of the marks so that typing goes on unmarked.
    if (!words && after.startsWith(mark) && /[^\s*`]$/.test(before)) {
      return { text: edit.text, selection: { start: start + size, end: start + size } };
    }
    if (before.endsWith(mark) && after.startsWith(mark) && !isOnlyBold) {
      return {
        text: before.slice(0, -size) + words + after.slice(size),
        selection: { start: start - size, end: end - size },
      };
    }
    // Marks cannot reach from one block into the next, so each line gets its own.
    const wrapped = words
      ? words.replace(/.+/g, (line) => {
          const lead = LINE_MARK.exec(line)?.[0] ?? '';
          const rest = line.slice(lead.length).trim();
          return rest ? lead + mark + rest + mark : line;
        })
      : mark + mark;
    return {
      text: before + wrapped + after,
      selection: { start: start + size, end: start + wrapped.length - size },
    };
  };

const startLines =
  (markOf: (index: number) => string) =>
  ({ text, selection }: Edit): Edit => {
    const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
    const end = `${text}\n`.indexOf('\n', Math.max(selection.start, selection.end - 1));
    const lines = text.slice(start, end).split('\n');
    const filled = lines.filter((line) => line !== '' || lines.length === 1);
    const isSet = filled.every((line, index) => line.startsWith(markOf(index)));
    const changed = filled
      .map((line, index) => (isSet ? '' : markOf(index)) + line.replace(LINE_MARK, ''))
      .join('\n');
    const cursor = start + changed.length;
    return {
      text: text.slice(0, start) + changed + text.slice(end),
      selection: { start: cursor, end: cursor },
    };
  };

const ADDRESS_START = 'https://';

/** Leaves the part that is still to be written selected, so that typing or pasting replaces it. */
function link(edit: Edit): Edit {
  const { start, end } = wordsAt(edit);
  const words = edit.text.slice(start, end);
  const isAddress = /^https?:\/\/\S+$/.test(words);
  const [label, address] = isAddress ? ['', words] : [words, ADDRESS_START];
  const addressAt = start + `[${label}](`.length;
  return {
    text: `${edit.text.slice(0, start)}[${label}](${address})${edit.text.slice(end)}`,
    selection: label
      ? { start: addressAt, end: addressAt + address.length }
      : { start: start + 1, end: start + 1 },
  };
}

/** What each toolbar button does to the text and the selection. Pressing it again undoes it, except for a link. */
export const FORMATS = {
  bold: wrap('**'),
  italic: wrap('*'),
  link,
  quote: startLines(() => '> '),
  bullets: startLines(() => '- '),
  numbers: startLines((index) => `${index + 1}. `),
  code: wrap('`'),
};

export type Format = keyof typeof FORMATS;
