import { amountSchema, currencySchema } from '@investor-network/contract/money';
import {
  COUNTRIES,
  INDUSTRIES,
  NEEDS,
  REGIONS,
  SECTORS,
  STAGES,
  withParents,
} from '@investor-network/contract/vocabulary';
import { wholeParents } from '@/components/tags/families';

const FILTER_NAMES = [
  'industry',
  'sector',
  'region',
  'country',
  'stage',
  'need',
  'ticket',
  'currency',
  'fits',
] as const;

/** As in the link and the request: `industry=energy,climate`. */
export type BrowseFilter = Partial<Record<(typeof FILTER_NAMES)[number] | 'q', string>>;

export const NO_FILTER: BrowseFilter = Object.fromEntries(FILTER_NAMES.map((name) => [name, undefined]));

export const listParam = (ids: string[]) => ids.join(',') || undefined;

/** A filter as the pickers hold it. What a link has that the app does not know is left out. */
export function choicesIn(filter: BrowseFilter) {
  const known = <Id extends string>(ids: readonly Id[], param = '') =>
    ids.filter((id) => param.split(',').includes(id));
  const { industries, sectors, regions, countries } = withParents({
    industries: known(INDUSTRIES, filter.industry),
    sectors: known(SECTORS, filter.sector),
    regions: known(REGIONS, filter.region),
    countries: known(COUNTRIES, filter.country),
  });
  const amount = amountSchema.safeParse(Number(filter.ticket)).data;
  const currency = currencySchema.safeParse(filter.currency).data;
  return {
    industry: { parents: industries, children: sectors },
    region: { parents: regions, children: countries },
    stage: known(STAGES, filter.stage),
    need: known(NEEDS, filter.need),
    ticket: amount && currency ? { amount, currency } : undefined,
    fits: filter.fits === 'true',
  };
}

export type BrowseChoices = ReturnType<typeof choicesIn>;

/** A sector or a country narrows its parent, so that parent is not asked for. */
export const paramsOf = ({ industry, region, stage, need, ticket, fits }: BrowseChoices) => ({
  industry: listParam(wholeParents('industry', industry)),
  sector: listParam(industry.children),
  region: listParam(wholeParents('region', region)),
  country: listParam(region.children),
  stage: listParam(stage),
  need: listParam(need),
  ticket: ticket?.amount,
  currency: ticket?.currency,
  fits: fits ? 'true' : undefined,
});
