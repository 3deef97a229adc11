import { getLocales } from 'expo-localization';
import { currencySchema, DEFAULT_CURRENCY } from '@investor-network/contract/money';

/** The currency of the device's region, which a new amount starts in. */
export const homeCurrency = () =>
  currencySchema.safeParse(getLocales()[0]?.currencyCode).data ?? DEFAULT_CURRENCY;
