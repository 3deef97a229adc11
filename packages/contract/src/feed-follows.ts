import { z } from 'zod';
import { COMPANY_NAME_LENGTH, companyNameSchema } from './events';
import { idSchema, lineOfText } from './fields';
import { route } from './route';

export const FOLLOW_LIMITS = { perMember: 200, aliases: 5 } as const;

const typedNameSchema = lineOfText('A company’s name', { max: COMPANY_NAME_LENGTH.max }).pipe(
  companyNameSchema,
);

const followShape = {
  name: typedNameSchema,
  /** Other spellings, such as a ticker or a former name. */
  aliases: z
    .array(typedNameSchema, 'Give the other spellings as a list')
    .max(FOLLOW_LIMITS.aliases, `A company can have ${FOLLOW_LIMITS.aliases} other spellings`),
  /** Send a notice when a story or a new project names it. */
  alert: z.boolean(),
};

export const followFormSchema = z.object({
  ...followShape,
  aliases: followShape.aliases.default([]),
  alert: followShape.alert.default(false),
});

export const followChangeSchema = z.object(followShape).partial().prefault({});

export const followSchema = z.object({
  id: idSchema,
  name: z.string(),
  aliases: z.array(z.string()),
  alert: z.boolean(),
  /** A story's company is this one if its `key` is among these. */
  keys: z.array(z.string()),
});

export const followRoutes = {
  /** In the order of their names. */
  list: route({ method: 'GET', path: '/feed/follows', answer: z.object({ items: z.array(followSchema) }) }),
  /** A company that is already followed stays one follow, which gains the given spellings and alert. */
  create: route({
    method: 'POST',
    path: '/feed/follows',
    body: followFormSchema,
    answer: followSchema,
    status: 201,
  }),
  change: route({
    method: 'PATCH',
    path: '/feed/follows/:id',
    body: followChangeSchema,
    answer: followSchema,
  }),
  delete: route({ method: 'DELETE', path: '/feed/follows/:id' }),
  /** Up to ten companies in the stored news whose names begin so. */
  companies: route({
    method: 'GET',
    path: '/feed/companies',
    query: z.object({ q: lineOfText('The search', { max: COMPANY_NAME_LENGTH.max }).default('') }),
    answer: z.object({ items: z.array(z.object({ name: z.string(), key: z.string() })) }),
  }),
};

export type FollowForm = z.infer<typeof followFormSchema>;
export type FollowChange = z.infer<typeof followChangeSchema>;
export type Follow = z.infer<typeof followSchema>;
