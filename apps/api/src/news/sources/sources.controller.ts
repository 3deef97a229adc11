import { newsSourceRoutes, type NewsSource, type OpmlImport } from '@investor-network/contract/news';
import { Controller } from '@nestjs/common';
import { readFile } from 'node:fs/promises';
import { Logged } from '../../common/audit/logged';
import { MINUTE } from '../../common/clock';
import { conflict } from '../../common/errors';
import { RateLimit } from '../../common/rate-limits';
import { Route, type Input } from '../../common/route';
import { Poller } from '../polling/poller';
import { FeedPreviews } from './feed-previews';
import { SourceHealth } from './source-health';
import { Sources } from './sources';

const nameOf = ({ name }: NewsSource) => name;

@Controller()
export class SourcesController {
  constructor(
    private readonly sources: Sources,
    private readonly health: SourceHealth,
    private readonly previews: FeedPreviews,
    private readonly poller: Poller,
  ) {}

  @Route(newsSourceRoutes.list)
  list({ query }: Input<typeof newsSourceRoutes.list>) {
    return this.health.list(query);
  }

  // Before `read`, whose path would take "preview" for an id.
  @Route(newsSourceRoutes.preview)
  @RateLimit({ limit: 30, per: MINUTE })
  preview({ query }: Input<typeof newsSourceRoutes.preview>) {
    return this.previews.of(query.url);
  }

  @Route(newsSourceRoutes.read)
  read({ params }: Input<typeof newsSourceRoutes.read>) {
    return this.health.get(params.id);
  }

  @Route(newsSourceRoutes.add)
  @Logged('Added a news source', nameOf)
  async add({ body }: Input<typeof newsSourceRoutes.add>) {
    return this.health.get(await this.sources.add(body));
  }

  @Route(newsSourceRoutes.importOpml)
  @Logged('Imported news sources', ({ added }: OpmlImport) => `${added} added`, { usesNetwork: true })
  async importOpml({ file }: Input<typeof newsSourceRoutes.importOpml>) {
    return this.sources.importOpml(await readFile(file.path));
  }

  @Route(newsSourceRoutes.change)
  @Logged('Changed a news source', nameOf)
  async change({ params: { id }, body }: Input<typeof newsSourceRoutes.change>) {
    await this.sources.change(id, body);
    return this.health.get(id);
  }

  @Route(newsSourceRoutes.poll)
  @Logged('Polled a news source', nameOf, { usesNetwork: true })
  @RateLimit({ limit: 30, per: MINUTE })
  async poll({ params: { id } }: Input<typeof newsSourceRoutes.poll>) {
    if (!(await this.health.get(id)).url) throw conflict('This source has no address to poll');
    await this.poller.pollNow(id);
    return this.health.get(id);
  }

  @Route(newsSourceRoutes.remove)
  @Logged('Removed a news source', nameOf)
  async remove({ params: { id } }: Input<typeof newsSourceRoutes.remove>) {
    const source = await this.health.get(id);
    await this.sources.remove(id);
    return source;
  }
}
