import type { z } from 'zod';
import { ApiError, invalid } from './errors';

const MAX_NESTING = 24;
const MAX_FIELD_ERRORS = 20;
// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function refusalOf(issues: z.core.$ZodIssue[]): ApiError {
  const fields: Record<string, string> = {};
  const sentences = new Set<string>();
  for (const { message, path } of issues.slice(0, MAX_FIELD_ERRORS)) {
    const field = path.map(String).join('.');
    if (field) fields[field] ??= message;
    // Zod's stock messages do not say which field they are about.
    sentences.add(/^(Invalid|Too) /.test(message) ? `${field || 'The request'}: ${message}` : message);
  }
  return new ApiError(400, 'invalid_input', [...sentences].slice(0, 3).join('. '), fields);
}

function refuseUnstorable(value: unknown, path: string[]): void {
  if (typeof value === 'string' && UNSTORABLE.test(value)) {
    const field = path.join('.') || undefined;
    throw invalid(
      `${field ?? 'The request'} holds a character that is not text (NUL or half a surrogate pair)`,
      field,
    );
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length >= MAX_NESTING) throw invalid(`The request is nested more than ${MAX_NESTING} levels deep`);
  for (const [key, inner] of Object.entries(value)) {
    refuseUnstorable(key, path);
    refuseUnstorable(inner, [...path, key]);
  }
}

/** Checks any input, and refuses it with a 400 that names the fields. `@Route` calls it for the contract's routes. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  refuseUnstorable(input, []);
  const result = schema.safeParse(input);
  if (!result.success) throw refusalOf(result.error.issues);
  return result.data;
}
