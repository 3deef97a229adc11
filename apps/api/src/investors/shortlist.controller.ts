import { shortlistRoutes, type ShortlistItem } from '@investor-network/contract/shortlist';
import { Controller, StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify/sync';
import { HOUR } from '../common/clock';
import { RateLimit } from '../common/rate-limits';
import { Route, type Input } from '../common/route';
import { Settings } from '../common/settings';
import { Shortlist } from './shortlist';

const liveCard = ({ project }: ShortlistItem) => (project.ended ? undefined : project);
const dayOf = (instant: string) => instant.slice(0, 10);

const COLUMNS: Record<string, (item: ShortlistItem) => string | number | null | undefined> = {
  Project: ({ project }) => project.title,
  Status: ({ status }) => status,
  Note: ({ note }) => note,
  'One-liner': (item) => liveCard(item)?.oneLiner,
  Stage: (item) => liveCard(item)?.stage,
  'Amount sought': (item) => liveCard(item)?.amountSought,
  'Amount committed': (item) => liveCard(item)?.amountCommitted,
  Currency: (item) => liveCard(item)?.currency,
  Listing: ({ project }) => (project.ended ? (project.closeReason ?? 'ended') : 'live'),
  'Listed until': ({ expiresAt }) => dayOf(expiresAt),
  Saved: ({ savedAt }) => dayOf(savedAt),
};

// Excel needs the byte order mark to read UTF-8, and would run a cell that begins like a formula. Where it splits
// on semicolons, only quotes keep a cell whole.
const FOR_SPREADSHEETS = {
  bom: true,
  escape_formulas: true,
  quoted_string: true,
  record_delimiter: 'windows',
} as const;

@Controller()
export class ShortlistController {
  constructor(
    private readonly shortlist: Shortlist,
    private readonly settings: Settings,
  ) {}

  @Route(shortlistRoutes.list)
  list({ caller, query }: Input<typeof shortlistRoutes.list>) {
    return this.shortlist.list(caller.id, query);
  }

  @Route(shortlistRoutes.export)
  @RateLimit({ limit: 60, per: HOUR })
  async export({ caller }: Input<typeof shortlistRoutes.export>) {
    const rows: unknown[][] = [[...Object.keys(COLUMNS), 'Link']];
    for await (const item of this.shortlist.all(caller.id))
      rows.push([
        ...Object.values(COLUMNS).map((cellOf) => cellOf(item)),
        this.settings.appLink(`/projects/${item.projectId}`),
      ]);
    return new StreamableFile(Buffer.from(stringify(rows, FOR_SPREADSHEETS)), {
      type: 'text/csv; charset=utf-8',
      disposition: 'attachment; filename="shortlist.csv"',
    });
  }

  @Route(shortlistRoutes.item)
  item({ caller, params }: Input<typeof shortlistRoutes.item>) {
    return this.shortlist.item(caller.id, params.projectId);
  }

  @Route(shortlistRoutes.change)
  change({ caller, params, body }: Input<typeof shortlistRoutes.change>) {
    return this.shortlist.change(caller.id, params.projectId, body);
  }

  @Route(shortlistRoutes.remove)
  remove({ caller, params }: Input<typeof shortlistRoutes.remove>) {
    return this.shortlist.remove(caller.id, params.projectId);
  }
}
