import { z } from 'zod';
import { invalid } from '../../common/errors';
import { parseInput } from '../../common/validation';

/** Short enough for an index entry. */
const MAX_URL_LENGTH = 1000;

const urlSchema = z
  .url({ protocol: /^https?$/, normalize: true })
  .refine((url) => url.length <= MAX_URL_LENGTH, `An address can have ${MAX_URL_LENGTH} characters`);

/** Anything can be named by its address, or given whole. */
const referenceSchema = z.union([urlSchema, z.object({ id: urlSchema }).transform(({ id }) => id)]);

const activitySchema = z.object({
  id: urlSchema.optional(),
  type: z.string(),
  actor: referenceSchema,
  object: z.unknown().optional(),
});

/** The envelope, which is all that is read before the signature is checked. */
export type Activity = z.infer<typeof activitySchema>;

export function parseActivity(body: Buffer): Activity {
  let json: unknown;
  try {
    json = JSON.parse(body.toString());
  } catch {
    throw invalid('The activity is not valid JSON');
  }
  return parseInput(activitySchema, json);
}

export const urlOf = (reference: unknown) => referenceSchema.safeParse(reference).data;

/** What an Undo holds, where it holds more than an address. */
export const undoneBy = ({ object }: Activity) => activitySchema.safeParse(object).data;
