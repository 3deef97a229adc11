import { TAG_LISTS, type FeedCounts, type FeedFilter } from '@investor-network/contract/feed-filter';
import { INDUSTRIES, REGIONS, TOPICS } from '@investor-network/contract/vocabulary';
import { bitsOf, placesOfFilter } from './tag-bits';

/** Each item's industry, region and topic masks, side by side in 64 bits. */
export const PACKED_TAGS = 'industry_bits::bigint << 32 | (region_bits << 16) | topic_bits';
const PACKED_BYTES = 8;

/** One facet's count for each place. Place 0, which every item has, is the count without that facet's choice. */
class FacetTally {
  private readonly counts = new Uint32Array(32);

  add(bits: number): void {
    for (let rest = bits; rest !== 0; rest &= rest - 1) {
      const place = 31 - Math.clz32(rest & -rest);
      this.counts[place] = this.at(place) + 1;
    }
  }

  at(place: number): number {
    return this.counts[place] ?? 0;
  }

  byId<Id extends string>(ids: readonly Id[]) {
    return Object.fromEntries(ids.map((id, index) => [id, this.at(index + 1)])) as Record<Id, number>;
  }
}

/** Counts every facet's values under the other facets' choices, in one pass over the items' `PACKED_TAGS`. */
export function tally(packed: Buffer, filter: FeedFilter) {
  const chosen = bitsOf(placesOfFilter(filter));
  const facets = { industries: new FacetTally(), regions: new FacetTally(), topics: new FacetTally() };
  let total = 0;
  for (let at = 0; at < packed.length; at += PACKED_BYTES) {
    const industryBits = packed.readInt32BE(at);
    const regionBits = packed.readUInt16BE(at + 4);
    const topicBits = packed.readUInt16BE(at + 6);
    const industry = industryBits & chosen.industry_bits;
    const region = regionBits & chosen.region_bits;
    const topic = topicBits & chosen.topic_bits;
    if (region && topic) facets.industries.add(industryBits);
    if (industry && topic) facets.regions.add(regionBits);
    if (industry && region) facets.topics.add(topicBits);
    if (industry && region && topic) total += 1;
  }
  const counts: Omit<FeedCounts, 'bestRemoval'> = {
    total,
    sectors: new FacetTally().byId(TAG_LISTS.sectors),
    countries: new FacetTally().byId(TAG_LISTS.countries),
    rounds: new FacetTally().byId(TAG_LISTS.rounds),
    industries: facets.industries.byId(INDUSTRIES),
    regions: facets.regions.byId(REGIONS),
    topics: facets.topics.byId(TOPICS),
  };
  const without = {
    industries: facets.industries.at(0),
    regions: facets.regions.at(0),
    topics: facets.topics.at(0),
  };
  return { counts, without };
}
