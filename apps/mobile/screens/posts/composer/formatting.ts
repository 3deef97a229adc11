export interface Selection {
  start: number;
  end: number;
}

interface Edit {
  text: string;
  selection: Selection;
}

const WORD_START = /^[\p{L}\p{N}]*/u;

/** Grows each end that lies inside a word to the edge of that word. */
function wholeWords(text: string, { start, end }: Selection): Selection {
  const lengthsAround = (position: number) => {
    const before = WORD_START.exec(Array.from(text.slice(0, position)).reverse().join(''))?.[0].length;
    const after = WORD_START.exec(text.slice(position))?.[0].length;
    return before && after ? { before, after } : { before: 0, after: 0 };
  };
  return { start: start - lengthsAround(start).before, end: end + lengthsAround(end).after };
}

/** Spaces inside the marks would stop them working, so they are left out. A cursor within a word takes the word. */
function wordsAt({ text, selection: { start, end } }: Edit): Selection {
  if (start === end) return wholeWords(text, { start, end });
  const chosen = text.slice(start, end);
  const from = end - chosen.trimStart().length;
  return { start: from, end: from + chosen.trim().length };
}

const LINE_MARK = /^(?:[>*•-]|#{1,6}|\d{1,3}[.)]) /;

const wrap =
  (mark: string) =>
  (edit: Edit): Edit => {
    const chosen = wordsAt(edit);
    // One star inside a Latin word or a figure is read as a multiplication.
    const needsWholeWords = mark === '*' && /[a-z\d]/i.test(edit.text.slice(chosen.start, chosen.end));
    const { start, end } = needsWholeWords ? wholeWords(edit.text, chosen) : chosen;
    const [before, words, after] = [
      edit.text.slice(0, start),
      edit.text.slice(start, end),
      edit.text.slice(end),
    ];
    const size = mark.length;
    // One star of a bold pair is not an italic mark.
    const isOnlyBold = mark === '*' && before.endsWith('**') && !before.endsWith('***');
    // At the end of marked words, the button steps out of the marks so that typing goes on unmarked.
    const written = before.trimEnd();
    const isOpen = written.split(mark).length % 2 === 0;
    if (!words && after.startsWith(mark) && /[^*`]$/.test(written) && (isOpen || written === before)) {
      // A closing mark works only straight after a word, so the spaces that were typed move behind it.
      const closing = written === before ? mark : (/^[*`]+/.exec(after)?.[0] ?? mark);
      const cursor = start + closing.length;
      return {
        text: written + closing + before.slice(written.length) + after.slice(closing.length),
        selection: { start: cursor, end: cursor },
      };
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
  heading: startLines(() => '## '),
  bold: wrap('**'),
  italic: wrap('*'),
  link,
  quote: startLines(() => '> '),
  bullets: startLines(() => '- '),
  numbers: startLines((index) => `${index + 1}. `),
  code: wrap('`'),
};

export type Format = keyof typeof FORMATS;
