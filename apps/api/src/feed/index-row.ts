import { tagTermsOf } from '@investor-network/contract/feed-terms';
import { termsOf } from '@investor-network/contract/search-words';
import { withParents } from '@investor-network/contract/vocabulary';
import { readFacts } from '../facts/read-facts';
import { toTsVector } from '../search/text-search';
import type { IndexItem } from './index-item';

/** Raise it when the same item would get other terms or cards. Every server then rebuilds its index once. */
export const INDEX_VERSION = 1;

/** No word begins with `@`. The database finds an item's companies by it. */
export const nameTerm = (key: string) => `@${key}`;

/** A story whose event is a funding round. The topic Funding is wider. */
export const FUNDING_TERM = '#e.funding';

/** The member who wrote or owns it. */
export function memberIdOf(item: IndexItem): string | null {
  if (item.kind === 'news') return null;
  return item.kind === 'post' ? item.authorId : item.ownerId;
}

/** A story has a card for each source. A project has a second for when it has ended. */
function cardsOf(item: IndexItem): object[] {
  const tags = withParents(item);
  if (item.kind === 'post') return [{ ...tags, ...item.card }];
  if (item.kind === 'news') {
    const { cards, companies = [], event = null } = item;
    return cards.map((card) => ({ ...tags, ...card, alsoInCount: cards.length - 1, companies, event }));
  }
  const { card, expiresAt, endedCard = { title: card.title, logoUrl: null, closeReason: null } } = item;
  return [
    { ...tags, ...card, expiresAt, ended: false },
    { ...withParents({}), ...endedCard, expiresAt, ended: true },
  ];
}

function nameKeysOf(item: IndexItem): string[] {
  if (item.kind === 'news')
    return [...(item.nameKeys ?? []), ...(item.companies ?? []).map(({ key }) => key)];
  // Line by line, since only the first dozen names of a text are given.
  return item.text.split('\n').flatMap((line) => readFacts({ headline: '', summary: line }).nameKeys);
}

/** An item as `UPSERT_ROWS` takes it. Its JSON is written here once, so that no read has to build it. */
export function indexRow(item: IndexItem, batchId: number, memberName = '') {
  const { id, kind, publishedAt } = item;
  const sources = item.kind === 'news' ? item.cards.map(({ source }) => source) : [];
  const terms = termsOf([item.text, memberName, ...sources.map(({ name }) => name)].join('\n'));
  for (const term of [...tagTermsOf(item), ...nameKeysOf(item).map(nameTerm)]) terms.set(term, []);
  if (item.kind === 'news' && item.event?.type === 'funding') terms.set(FUNDING_TERM, []);
  return {
    id,
    kind,
    batch_id: batchId,
    published_at: publishedAt,
    author_id: item.kind === 'post' ? item.authorId : null,
    owner_id: item.kind === 'project' ? item.ownerId : null,
    expires_at: item.kind === 'project' ? item.expiresAt : null,
    origin_ids: kind === 'news' ? sources.map((source) => source.id) : [memberIdOf(item) ?? id],
    terms: toTsVector(terms),
    cards: cardsOf(item).map((card) => JSON.stringify({ id, kind, publishedAt, ...card })),
    companies: item.kind === 'news' ? (item.companies ?? []) : [],
  };
}

/** Leaves an unchanged row alone, so that a rebuild writes only what differs. */
function upsert(table: string, columns: string[]) {
  const of = (row: string) => columns.map((column) => `${row}.${column}`).join(', ');
  return `INSERT INTO ${table} AS stored (id, ${columns.join(', ')}) SELECT id, ${of('given')} FROM given
    ON CONFLICT (id) DO UPDATE SET (${columns.join(', ')}) = (${of('excluded')})
    WHERE (${of('stored')}) IS DISTINCT FROM (${of('excluded')})`;
}

/** Takes a JSON array of rows. A trigger keeps `feed_names` and `feed_changes` in step. */
export const UPSERT_ROWS = `
  WITH given AS (
    SELECT * FROM json_to_recordset($1::json) AS given (
      id uuid, kind text, batch_id bigint, published_at timestamptz, author_id uuid, owner_id uuid,
      expires_at timestamptz, origin_ids uuid[], terms tsvector, cards text[], companies json
    )
  ), items AS (
    ${upsert('feed_items', ['kind', 'batch_id', 'published_at', 'author_id', 'owner_id'])}
  ), companies AS (
    INSERT INTO feed_companies
    SELECT company.* FROM given, json_to_recordset(companies) AS company (key text, name text) ORDER BY key
    ON CONFLICT DO NOTHING
  )
  ${upsert('feed_index', ['published_at', 'expires_at', 'origin_ids', 'terms', 'cards'])}`;
