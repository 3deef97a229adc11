import { z } from 'zod';

export const idSchema = z.uuid('This is not a valid id');

/** An instant, as ISO 8601 in UTC. */
export const instantSchema = z.iso.datetime();

/** Length as counters show it and PostgreSQL measures it: an emoji is one character, not two. */
export function characterCount(text: string): number {
  return text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);
}

interface Length {
  min?: number;
  max: number;
}

function sizedText(label: string, { min = 0, max }: Length, tidy: (text: string) => string) {
  return z
    .string(`${label} is required`)
    .overwrite(tidy)
    .refine(
      (text) => characterCount(text) >= min,
      min === 1 ? `${label} is required` : `${label} needs at least ${min} characters`,
    )
    .refine(
      (text) => characterCount(text) <= max,
      // Worded on demand: the first use of a locale would slow the app's start.
      { error: () => `${label} can have at most ${max.toLocaleString('en')} characters` },
    )
    .meta({ minLength: min, maxLength: max });
}

/** Control characters, invisible marks that split text or turn it around, and Hangul's blank letters. */
const UNSEEN = /(?!\s)[^ -~\u00A0-\uFFFF]|[\u00AD\u115F\u1160\u200B\u202A-\u202E\u2060-\u2069\u3164\uFFA0]/g;
/** These help to spell words and emoji, and show nothing by themselves. */
const ONLY_JOINERS = /^[\u200C-\u200F ]+$/;

/** A name or title. Pasted line breaks and runs of spaces become one space. */
export function lineOfText(label: string, length: Length) {
  return sizedText(label, length, (text) =>
    text.replace(UNSEEN, '').replace(/\s+/g, ' ').replace(ONLY_JOINERS, '').trim(),
  );
}

/** Text of several lines. */
export function blockOfText(label: string, length: Length) {
  return sizedText(label, length, (text) => text.replace(/\r\n?/g, '\n').trim());
}

const withoutRepeats = <Item>(items: Item[]) => [...new Set(items)];

/** A multiple choice. Repeats count once. */
export function choices<Item extends z.ZodType>(item: Item, plural: string, { min = 0, max }: Length) {
  return z
    .array(item, `Choose from the ${plural}`)
    .overwrite(withoutRepeats)
    .min(min, `Choose at least ${min} of the ${plural}`)
    .max(max, `Choose at most ${max} ${plural}`);
}

/** A query value such as `energy,climate`. The parameter may also be repeated, empty or absent. */
export function commaList<Id extends string>(item: z.ZodType<Id>) {
  return z
    .union([z.string(), z.array(z.string())])
    .default('')
    .transform((given) =>
      withoutRepeats(
        String(given)
          .split(',')
          .map((id) => id.trim().toLowerCase())
          .filter(Boolean),
      ),
    )
    .pipe(z.array(item as z.ZodType<Id, string>));
}

/** An optional query value, for which `name=` means the same as leaving it out. */
export function blankable<Value extends z.ZodType>(value: Value) {
  return z.preprocess((given) => (given === '' ? undefined : given), value.optional());
}
