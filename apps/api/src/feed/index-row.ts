import { withParents } from '@investor-network/contract/vocabulary';
import type { IndexItem } from './index-item';
import { markWords, plainWords } from './search-terms';
import { bitsOf, combinationsOf, placesOfItem } from './tag-bits';

function cardsOf(item: IndexItem): object[] {
  if (item.kind === 'news')
    return item.cards.map((card) => ({
      ...card,
      alsoInCount: item.cards.length - 1,
      companies: item.companies ?? [],
      event: item.event ?? null,
    }));
  return [item.kind === 'project' ? { ...item.card, ended: false, expiresAt: item.expiresAt } : item.card];
}

/** An item as `UPSERT_ROWS` takes it. Its JSON is written here once, so that no read has to build it. */
export function indexRow(item: IndexItem, batchId: number) {
  const { id, kind, publishedAt } = item;
  const places = placesOfItem(item);
  return {
    id,
    batch_id: batchId,
    published_at: publishedAt,
    expires_at: item.kind === 'project' ? item.expiresAt : null,
    author_id: item.kind === 'post' ? item.authorId : null,
    owner_id: item.kind === 'project' ? item.ownerId : null,
    source_ids: item.kind === 'news' ? item.cards.map((card) => card.source.id) : [],
    ...bitsOf(places),
    combinations: combinationsOf(places),
    cards: cardsOf(item).map((card) =>
      JSON.stringify({ id, kind, ...withParents(item), publishedAt, ...card }),
    ),
    words: plainWords(item.text),
    marks: markWords(places, publishedAt),
  };
}

const COLUMNS = Object.entries({
  batch_id: 'bigint',
  published_at: 'timestamptz',
  expires_at: 'timestamptz',
  author_id: 'uuid',
  owner_id: 'uuid',
  source_ids: 'uuid[]',
  kind_bits: 'int',
  industry_bits: 'int',
  region_bits: 'int',
  topic_bits: 'int',
  combinations: 'int[]',
  cards: 'text[]',
});
const names = (prefix = '') => COLUMNS.map(([name]) => prefix + name).join(', ');

/** Takes a JSON array of rows. A trigger keeps `feed_entries` in step. */
export const UPSERT_ROWS = `
  INSERT INTO feed_items (id, ${names()}, search)
  SELECT id, ${names()}, strip(to_tsvector('english', words)) || array_to_tsvector(marks)
  FROM json_to_recordset($1::json)
    AS given (id uuid, ${COLUMNS.map((column) => column.join(' ')).join(', ')}, words text, marks text[])
  ON CONFLICT (id) DO UPDATE SET (${names()}, search) = (${names('excluded.')}, excluded.search)`;
