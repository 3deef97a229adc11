import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The tables, in any schema, and the stored files that hold one of the texts, in any letter case. */
export async function tracesOf(api, texts: string[]): Promise<string[]> {
  const wanted = texts.map((text) => text.toLowerCase());
  const places = [];
  const tables = await api.sql(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  for (const { name } of tables) {
    const found = await api.sql(
      `SELECT DISTINCT wanted FROM ${name} stored, unnest($1::text[]) wanted
       WHERE strpos(lower(stored::text), wanted) > 0
         OR strpos(stored::text, encode(convert_to(wanted, 'UTF8'), 'hex')) > 0`,
      [wanted],
    );
    places.push(...found.map((row) => `${name}: ${row.wanted}`));
  }

  const folder = join(api.env.DATA_DIR, 'files');
  const entries = existsSync(folder) ? readdirSync(folder, { recursive: true, withFileTypes: true }) : [];
  for (const entry of entries.filter((each) => each.isFile())) {
    const path = join(entry.parentPath, entry.name);
    const content = `${path}\n${readFileSync(path, 'latin1')}`.toLowerCase();
    places.push(...wanted.filter((text) => content.includes(text)).map((text) => `file: ${text}`));
  }
  return places;
}
