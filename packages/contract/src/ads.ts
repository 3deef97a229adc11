import { z } from 'zod';
import { idSchema, lineOfText } from './fields';
import { webLinkSchema } from './links';
import { route } from './route';

export const AD_LIMITS = {
  advertiser: { min: 2, max: 40 },
  headline: { min: 5, max: 80 },
  text: { max: 160 },
  count: 100,
} as const;

export const adFormSchema = z.object({
  advertiser: lineOfText('The advertiser', AD_LIMITS.advertiser),
  headline: lineOfText('The headline', AD_LIMITS.headline),
  text: lineOfText('The text', AD_LIMITS.text).default(''),
  url: webLinkSchema,
  isRunning: z.boolean().default(true),
});

export const adSchema = z.object({
  id: idSchema,
  advertiser: z.string(),
  headline: z.string(),
  text: z.string(),
  url: z.string(),
  isRunning: z.boolean(),
  isSample: z.boolean(),
});

const newAdSchema = adFormSchema.extend({
  /** Becomes the ad's id, so that a repeated request changes that ad and adds no second one. */
  clientId: idSchema.optional(),
});

/** Newest first. */
const adsSchema = z.object({ items: z.array(adSchema) });

const access = 'moderator';

export const adRoutes = {
  listRunning: route({ method: 'GET', path: '/ads', answer: adsSchema }),
  listAll: route({ method: 'GET', path: '/ads/all', access, answer: adsSchema }),
  find: route({ method: 'GET', path: '/ads/:id', access, answer: adSchema }),
  create: route({ method: 'POST', path: '/ads', access, body: newAdSchema, answer: adSchema, status: 201 }),
  update: route({ method: 'PUT', path: '/ads/:id', access, body: adFormSchema, answer: adSchema }),
  delete: route({ method: 'DELETE', path: '/ads/:id', access }),
};

export type NewAd = z.infer<typeof newAdSchema>;
export type AdForm = z.infer<typeof adFormSchema>;
export type Ad = z.infer<typeof adSchema>;

/** Socket event to everyone, without data. */
export const ADS_CHANGED = 'ads.changed';

const ITEMS_BETWEEN_ADS = 7;

export interface AdSlot {
  kind: 'ad';
  /** 0 for a list's first ad. */
  turn: number;
}

/** Ads take positions 8, 16, 24 and so on of the result. */
export function withAdSlots<Item>(items: readonly Item[]): (Item | AdSlot)[] {
  return items.flatMap((item, index): (Item | AdSlot)[] => {
    const turn = (index + 1) / ITEMS_BETWEEN_ADS - 1;
    return Number.isInteger(turn) ? [item, { kind: 'ad', turn }] : [item];
  });
}
