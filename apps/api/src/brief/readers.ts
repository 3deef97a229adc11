import { BRIEF_SIZE } from '@investor-network/contract/brief';
import type { FeedFilter, Interests } from '@investor-network/contract/feed-filter';
import type { Follow } from '@investor-network/contract/feed-follows';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { followsJsonSql, viewsJsonSql } from '../feed/feed-sql';
import { NewFits } from '../investors/new-fits';
import { SCHEDULES_SQL } from './brief-schedules';

/** What a member's brief depends on. */
export interface Reader {
  id: string;
  zone: string;
  hour: number;
  interests: Interests;
  follows: Pick<Follow, 'name' | 'keys'>[];
  views: { name: string; filter: Partial<FeedFilter> }[];
  fittingProjectIds: string[];
}

const READERS = `
  SELECT id, zone, hour, ${followsJsonSql('reader.id')} AS follows, ${viewsJsonSql('reader.id')} AS views,
    json_build_object('industries', industries, 'sectors', sectors, 'regions', regions, 'countries', countries) AS interests
  FROM ${SCHEDULES_SQL} reader WHERE id = ANY($1)`;

/** With room for those that a block hides. */
const FITS_READ = 2 * BRIEF_SIZE;

@Injectable()
export class Readers {
  constructor(
    private readonly database: Database,
    private readonly fits: NewFits,
  ) {}

  async load(memberIds: string[]): Promise<Reader[]> {
    const readers = await this.database.rows<Omit<Reader, 'fittingProjectIds'>>(READERS, [memberIds]);
    const fits = await this.fits.of(memberIds, FITS_READ);
    return readers.map((reader) => ({ ...reader, fittingProjectIds: fits.get(reader.id) ?? [] }));
  }
}
