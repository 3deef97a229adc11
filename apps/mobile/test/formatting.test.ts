import { FORMATS } from '@/screens/posts/composer/formatting';

/** `‹` and `›` stand for the ends of the selection. */
function press(format, marked) {
  const selection = { start: marked.indexOf('‹'), end: marked.indexOf('›') - 1 };
  const edit = FORMATS[format]({ text: marked.replace(/[‹›]/g, ''), selection });
  const { start, end } = edit.selection;
  return `${edit.text.slice(0, start)}‹${edit.text.slice(start, end)}›${edit.text.slice(end)}`;
}

test.each([
  ['bold', 'a ‹big › day', 'a **‹big›**  day'],
  ['bold', 'a grö‹›ße day', 'a **‹größe›** day'],
  ['bold', 'a ‹›', 'a **‹›**'],
  ['bold', 'a **‹big›** day', 'a ‹big› day'],
  ['bold', 'a **big‹›**', 'a **big**‹›'],
  ['bold', '**spaced ‹›**', '**spaced** ‹›'],
  ['bold', '**a** b **c  ‹›** d', '**a** b **c**  ‹› d'],
  ['italic', '*spaced ‹›*', '*spaced* ‹›'],
  ['italic', 'un‹real›ly', '*‹unreally›*'],
  ['code', '`IRR ‹›`', '`IRR` ‹›'],
  ['bold', '‹one\n\n- two›', '**‹one**\n\n- **two›**'],
  ['italic', '**‹big›**', '***‹big›***'],
  ['italic', '***‹big›***', '**‹big›**'],
  ['code', '‹IRR›', '`‹IRR›`'],
  ['link', 'see ‹this›', 'see [this](‹https://›)'],
  ['link', '‹https://a.example›', '[‹›](https://a.example)'],
  ['quote', 'one\ntw‹›o\nthree', 'one\n> two‹›\nthree'],
  ['quote', '> o‹›ne', 'one‹›'],
  ['bullets', '‹›', '- ‹›'],
  ['numbers', '‹- one\n\n- two\n›three', '1. one\n2. two‹›\nthree'],
])('%s on %j', (format, before, after) => {
  expect(press(format, before)).toBe(after);
});
