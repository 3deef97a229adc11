import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { pageOf, pageQuerySchema } from './paging';
import { route } from './route';
import { oneOf } from './vocabulary';

export const storeSchema = oneOf('store', ['local', 'apple', 'google']);
export const productIdSchema = oneOf('product', ['listing', 'premium_monthly', 'premium_yearly']);

export const PREMIUM_DAYS = { premium_monthly: 30, premium_yearly: 365 } as const;

const orderSchema = z.object({ productId: productIdSchema, projectId: idSchema.nullish() });

/**
 * `POST /purchases/intents`, before the store opens. It refuses a project that cannot or need not be paid for.
 * The store carries the intent's id, so that a payment finds its member and project with the app closed.
 */
export const newIntentSchema = orderSchema.extend({
  /** The project's revision that was previewed: if another is stored, 409 `edit_conflict`. */
  revision: z.int32('Send the revision that you previewed').optional(),
});
export const intentSchema = z.object({ id: idSchema });

const TRANSACTION_RULE = 'Send the id that the store gave this purchase';

/** `POST /purchases`. Safe to send any number of times. Google's id is the purchase token. */
export const receiptSchema = orderSchema.extend({
  store: storeSchema,
  storeTransactionId: z
    .string(TRANSACTION_RULE)
    .trim()
    .regex(/^[!-~]{1,1000}$/, TRANSACTION_RULE),
});

/** A row of `GET /purchases`, and the answer to a receipt. */
export const purchaseSchema = z.object({
  id: idSchema,
  /** `operator` is a grant, for a payment made outside the stores. */
  store: z.enum([...storeSchema.options, 'operator']),
  productId: productIdSchema,
  storeTransactionId: z.string(),
  /** `cancelled` is a pending payment that never cleared. */
  status: z.enum(['pending', 'granted', 'refunded', 'cancelled']),
  /** The project that a listing was bought for, or was spent on. */
  projectId: idSchema.nullable(),
  kind: z.enum(['new', 'relist']).nullable(),
  /** A granted listing that has published nothing yet. The next publish or re-list spends it. */
  isCredit: z.boolean(),
  premiumUntil: instantSchema.nullable(),
  createdAt: instantSchema,
});

/** `POST /purchases/:id/settle`, in local mode only: plays the store's later word on one's own local purchase. */
export const settlementSchema = z.object({
  outcome: oneOf('outcome', ['paid', 'cancelled', 'refunded', 'lapsed']),
});

export const purchaseRoutes = {
  list: route({ method: 'GET', path: '/purchases', query: pageQuerySchema, answer: pageOf(purchaseSchema) }),
  intend: route({
    method: 'POST',
    path: '/purchases/intents',
    access: 'contributor',
    body: newIntentSchema,
    answer: intentSchema,
    status: 201,
  }),
  // Open to any member: by now the money has moved.
  receive: route({
    method: 'POST',
    path: '/purchases',
    body: receiptSchema,
    answer: purchaseSchema,
    status: 201,
  }),
  settleLocal: route({
    method: 'POST',
    path: '/purchases/:id/settle',
    body: settlementSchema,
    answer: purchaseSchema,
  }),
};

export type Store = z.infer<typeof storeSchema>;
export type ProductId = z.infer<typeof productIdSchema>;
export type NewIntent = z.infer<typeof newIntentSchema>;
export type Intent = z.infer<typeof intentSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type Purchase = z.infer<typeof purchaseSchema>;
export type PurchaseSource = Purchase['store'];
export type PurchaseStatus = Purchase['status'];
export type Settlement = z.infer<typeof settlementSchema>;
