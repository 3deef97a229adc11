import { deckRoutes } from '@investor-network/contract/decks';
import { Controller, Res, StreamableFile } from '@nestjs/common';
import type { Response } from 'express';
import { Logged } from '../../common/audit/logged';
import { HOUR } from '../../common/clock';
import { RateLimit } from '../../common/rate-limits';
import { Route, type Input } from '../../common/route';
import { ProjectRecords } from '../project-records';
import { refuseIfRemoved } from '../project-state';
import { checkDeck } from './check-deck';
import { DeckFiles, type OpenedDeck } from './deck-files';
import { DeckReaders } from './deck-readers';

/** Always a download, so that nothing in the file runs under this server's address. */
function asDownload({ name, bytes, content }: OpenedDeck, response: Response): StreamableFile {
  response.once('close', () => content.destroy());
  response.attachment(name);
  return new StreamableFile(content, { type: 'application/pdf', length: bytes });
}

@Controller()
export class DecksController {
  constructor(
    private readonly records: ProjectRecords,
    private readonly decks: DeckFiles,
    private readonly readers: DeckReaders,
  ) {}

  @Route(deckRoutes.upload)
  @RateLimit({ limit: 30, per: HOUR })
  async upload({ caller, params: { id }, file }: Input<typeof deckRoutes.upload>) {
    refuseIfRemoved(await this.records.own(caller.id, id));
    return this.decks.replace(caller.id, id, await checkDeck(file));
  }

  @Route(deckRoutes.read)
  @RateLimit({ limit: 120, per: HOUR })
  async read(
    { caller, params }: Input<typeof deckRoutes.read>,
    @Res({ passthrough: true }) response: Response,
  ) {
    return asDownload(await this.readers.open(caller, params.id), response);
  }

  @Route(deckRoutes.review)
  @Logged('Read a reported deck', (_, { params }) => `/projects/${String(params.id)}`, { usesNetwork: true })
  async review({ params }: Input<typeof deckRoutes.review>, @Res({ passthrough: true }) response: Response) {
    return asDownload(await this.readers.openReported(params.id), response);
  }

  @Route(deckRoutes.remove)
  remove({ caller, params }: Input<typeof deckRoutes.remove>) {
    return this.decks.remove(caller.id, params.id);
  }

  @Route(deckRoutes.ask)
  @RateLimit({ limit: 60, per: HOUR })
  ask({ caller, params }: Input<typeof deckRoutes.ask>) {
    return this.readers.ask(caller.id, params.id);
  }

  @Route(deckRoutes.allow)
  allow({ caller, params }: Input<typeof deckRoutes.allow>) {
    return this.readers.decide(caller.id, params.id, params.memberId, 'allowed');
  }

  @Route(deckRoutes.withdraw)
  withdraw({ caller, params }: Input<typeof deckRoutes.withdraw>) {
    return this.readers.decide(caller.id, params.id, params.memberId, 'withdrawn');
  }
}
