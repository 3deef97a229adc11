import { z } from 'zod';
import { idSchema, lineOfText } from './fields';

export const AD_LIMITS = {
  advertiser: { min: 2, max: 40 },
  headline: { min: 5, max: 80 },
  text: { max: 160 },
  addressLength: 2000,
  count: 100,
} as const;

const ADDRESS_RULE = 'Enter the web address that the ad opens, such as https://example.com/offer';

/** `POST /ads` and `PUT /ads/:id`. */
export const adFormSchema = z.object({
  advertiser: lineOfText('The advertiser', AD_LIMITS.advertiser),
  headline: lineOfText('The headline', AD_LIMITS.headline),
  text: lineOfText('The text', AD_LIMITS.text).default(''),
  url: z
    .string(ADDRESS_RULE)
    .trim()
    .overwrite((typed) => (/^[a-z][\w+.-]*:\/\//i.test(typed) ? typed : `https://${typed}`))
    .max(AD_LIMITS.addressLength, 'This address is too long')
    .pipe(z.httpUrl({ normalize: true, error: ADDRESS_RULE, abort: true }))
    .refine((address) => !/^https?:\/\/[^/]*@/.test(address), 'Leave the user name and password out'),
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

/** `GET /ads` has those that run, and `GET /ads/all` the paused ones too. Newest first. */
export const adsSchema = z.object({ items: z.array(adSchema) });

export type AdForm = z.infer<typeof adFormSchema>;
export type Ad = z.infer<typeof adSchema>;
export type Ads = z.infer<typeof adsSchema>;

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
