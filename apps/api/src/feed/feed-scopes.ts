import {
  withInterests,
  type FeedFilter,
  type FilterQuery,
  type Interests,
} from '@investor-network/contract/feed-filter';
import type { Follow } from '@investor-network/contract/feed-follows';
import { filterCondition } from '@investor-network/contract/feed-terms';
import { allOf, ALWAYS, anyTerm, type Condition } from '@investor-network/contract/search-condition';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { companyKey } from '../facts/company-key';
import { memberRowsSql } from '../members/member-sql';
import { nameTerm } from './index-row';

/** What a page adds to the member's chips. */
export interface Scope {
  /** For you. */
  interests?: Interests;
  /** Following, or one company. An item must name one of them. */
  companies?: Pick<Follow, 'name' | 'keys'>[];
}

const INTERESTS = {
  name: 'feed-interests',
  text: `SELECT industries, sectors, regions, countries FROM ${memberRowsSql} member WHERE id = $1`,
};
const FOLLOWED = {
  name: 'feed-followed',
  text: `SELECT coalesce(json_agg(followed), '[]') AS companies
    FROM (SELECT name, keys FROM feed_follows WHERE member_id = $1) followed`,
};

export const keysIn = ({ companies }: Scope) => companies?.flatMap(({ keys }) => keys);

export const filterIn = ({ interests }: Scope, filter: FeedFilter) =>
  interests ? withInterests(filter, interests) : filter;

/** The part of a scope that no chip stands for. */
export function companyCondition(scope: Scope): Condition {
  const keys = keysIn(scope);
  return keys ? anyTerm(keys.map(nameTerm)) : ALWAYS;
}

export const conditionIn = (scope: Scope, filter: FeedFilter) =>
  allOf([filterCondition(filterIn(scope, filter)), companyCondition(scope)]);

@Injectable()
export class FeedScopes {
  constructor(private readonly database: Database) {}

  async of(memberId: string, { scope, company }: Pick<FilterQuery, 'scope' | 'company'>): Promise<Scope> {
    const interests =
      scope === 'for-you' ? await this.database.one<Interests>(INTERESTS, [memberId]) : undefined;
    if (scope !== 'following' && company === undefined) return { interests };
    const { companies } = await this.database.one<Required<Pick<Scope, 'companies'>>>(FOLLOWED, [memberId]);
    if (company === undefined) return { companies };
    // A followed company is also found by the member's other spellings.
    const key = companyKey(company);
    return {
      interests,
      companies: [companies.find(({ keys }) => keys.includes(key)) ?? { name: company, keys: [key] }],
    };
  }
}
