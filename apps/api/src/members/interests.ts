import { PROFILE_LIMITS } from '@investor-network/contract/members';
import { industryOf, regionOf, withParents } from '@investor-network/contract/vocabulary';
import { invalid } from '../common/errors';
import type { Member } from './member.entity';

type Interests = Pick<Member, 'industries' | 'sectors' | 'regions' | 'countries'>;

/** The interests after a change, such that every sector has its industry and every country its region. */
export function changeInterests(stored: Interests, change: Partial<Interests>): Interests {
  const { industries, regions } = withParents({
    industries: change.industries ?? stored.industries,
    regions: change.regions ?? stored.regions,
    sectors: change.sectors,
    countries: change.countries,
  });
  const most = { industries: PROFILE_LIMITS.industries.max, regions: PROFILE_LIMITS.regions.max };
  if (industries.length > most.industries)
    throw invalid(
      `Choose at most ${most.industries} industries, counting those of your sectors`,
      'industries',
    );
  if (regions.length > most.regions)
    throw invalid(`Choose at most ${most.regions} regions, counting those of your countries`, 'regions');
  return {
    industries,
    regions,
    sectors: change.sectors ?? stored.sectors.filter((sector) => industries.includes(industryOf(sector))),
    countries: change.countries ?? stored.countries.filter((country) => regions.includes(regionOf(country))),
  };
}
