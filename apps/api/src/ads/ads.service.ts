import { randomUUID } from 'node:crypto';
import { AD_LIMITS, ADS_CHANGED, type Ad, type AdForm, type NewAd } from '@investor-network/contract/ads';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { conflict, notFound } from '../common/errors';
import { Broadcast, defineChannel } from '../common/realtime/broadcast';
import { Sockets } from '../common/realtime/sockets';
import { SampleContent } from '../common/sample-content';
import { Database } from '../database/database';
import { SAMPLE_ADS } from './sample-ads';

const CHANGED = defineChannel<undefined>(ADS_CHANGED);
const COLUMNS = 'id, advertiser, headline, text, url, is_running AS "isRunning", is_sample AS "isSample"';

const valuesOf = ({ advertiser, headline, text, url, isRunning }: AdForm) => [
  advertiser,
  headline,
  text,
  url,
  isRunning,
];

/** The operator's own ads. Nothing is recorded about who sees or opens one. */
@Injectable()
export class AdsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly broadcast: Broadcast,
    private readonly sockets: Sockets,
    private readonly sampleContent: SampleContent,
  ) {}

  onModuleInit(): void {
    this.broadcast.on(CHANGED, () => {
      for (const connection of this.sockets.connections()) connection.send({ event: ADS_CHANGED });
    });
    this.sampleContent.add({
      name: 'ads',
      order: 50,
      load: async () => {
        for (const ad of SAMPLE_ADS) await this.create(ad, { isSample: true });
      },
    });
  }

  list({ withPaused }: { withPaused: boolean }): Promise<Ad[]> {
    return this.database.rows(`SELECT ${COLUMNS} FROM ads WHERE is_running OR $1 ORDER BY position DESC`, [
      withPaused,
    ]);
  }

  async find(id: string): Promise<Ad> {
    const ad = await this.database.first<Ad>(`SELECT ${COLUMNS} FROM ads WHERE id = $1`, [id]);
    if (!ad) throw notFound('ad');
    return ad;
  }

  create({ clientId = randomUUID(), ...form }: NewAd, { isSample = false } = {}): Promise<Ad> {
    // The lock keeps concurrent requests from passing the limit together.
    return this.database.lock('ads', () =>
      this.change(async () => {
        const ad = await this.database.first<Ad>(
          `INSERT INTO ads (advertiser, headline, text, url, is_running, is_sample, id)
           SELECT $1, $2, $3, $4, $5, $6, $7 WHERE (SELECT count(*) FROM ads WHERE id <> $7) < $8
           ON CONFLICT (id) DO UPDATE SET (advertiser, headline, text, url, is_running) = ($1, $2, $3, $4, $5)
           RETURNING ${COLUMNS}`,
          [...valuesOf(form), isSample, clientId, AD_LIMITS.count],
        );
        if (!ad) throw conflict(`There can be ${AD_LIMITS.count} ads. Delete one first`, 'too_many_ads');
        return ad;
      }),
    );
  }

  update(id: string, form: AdForm): Promise<Ad> {
    return this.change(async () => {
      await this.database.rows(
        'UPDATE ads SET (advertiser, headline, text, url, is_running) = ($1, $2, $3, $4, $5) WHERE id = $6',
        [...valuesOf(form), id],
      );
      return this.find(id);
    });
  }

  delete(id: string): Promise<Ad | undefined> {
    return this.change(() =>
      this.database.first<Ad>(`DELETE FROM ads WHERE id = $1 RETURNING ${COLUMNS}`, [id]),
    );
  }

  private change<Result>(write: () => Promise<Result>): Promise<Result> {
    return this.database.transaction(async () => {
      await this.broadcast.send(CHANGED, undefined);
      return write();
    });
  }
}
