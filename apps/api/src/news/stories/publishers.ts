import { hash } from 'node:crypto';
import type { Database } from '../../database/database';
import type { Entry } from '../reading/read-feed';

/** Whose item it is, when a source passes on others' items. Members see it, and mute it, as the item's source. */
export interface Publisher {
  id: string;
  name: string;
}

/** A version 8 UUID, which is the same whichever aggregator names the publisher. */
function idOfName(name: string): string {
  const digits = hash('sha256', `publisher ${name.toLowerCase()}`);
  return digits.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** By name. A publisher that is also a listed source has that source's id, so it counts once and one mute hides both. */
export async function publishersOf(entries: Entry[], database: Database): Promise<Map<string, Publisher>> {
  const names = [...new Set(entries.flatMap(({ publisher }) => publisher ?? []))];
  if (names.length === 0) return new Map();
  const rows = await database.rows<{ name: string; id: string | null }>(
    `SELECT given AS name, (
       SELECT id FROM news_sources WHERE lower(name) = lower(given) AND NOT is_removed ORDER BY id LIMIT 1
     ) FROM unnest($1::text[]) given`,
    [names],
  );
  return new Map(rows.map(({ name, id }) => [name, { id: id ?? idOfName(name), name }]));
}
