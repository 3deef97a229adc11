import type { SuggestedTags } from '@investor-network/contract/posts';
import { industryOf, regionOf, type Tags } from '@investor-network/contract/vocabulary';

const NONE: SuggestedTags = { industry: null, sector: null, region: null, country: null, topic: null };

/**
 * What a post adds to the tags that it inherits. A facet that its story
 * or project fills takes no other.
 */
export function ownTags(given: Partial<SuggestedTags>, inherited?: Tags): SuggestedTags {
  const { sector, country, ...wide } = { ...NONE, ...given };
  const industry = inherited?.industries.length ? null : wide.industry;
  const region = inherited?.regions.length ? null : wide.region;
  return {
    industry,
    sector: sector && industryOf(sector) === industry ? sector : null,
    region,
    country: country && regionOf(country) === region ? country : null,
    topic: inherited?.topics.length ? null : wide.topic,
  };
}
