import { pageQuerySchema } from '@investor-network/contract/paging';
import { Controller, createParamDecorator, Get, Param, Req, Res } from '@nestjs/common';
import { ApiQuery } from '@nestjs/swagger';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { Public } from '../../common/access';
import { notFound } from '../../common/errors';
import { parseInput } from '../../common/validation';
import { publicPathOf } from '../../projects/public/public-url';
import { Addresses } from '../addresses';
import { ACTIVITY_JSON, Documents, withContext } from '../documents';
import { Followers } from '../inbound/followers';
import { LocalActors, SERVER_HANDLE, type LocalActor } from '../local-actors';
import { SharedNotes } from '../shared-notes';
import { PAGE_POLICY, Pages } from './pages';

const outboxQuerySchema = pageQuerySchema.pick({ cursor: true }).extend({ page: z.string().optional() });

const pathSchema = z.object({ handle: z.string().toLowerCase() });
const Handle = createParamDecorator(
  (_, context) => parseInput(pathSchema, context.switchToHttp().getRequest<Request>().params).handle,
);

/** Servers ask for JSON by name, and browsers never do. */
const wantsJson = (request: Request) => request.get('Accept')?.includes('json');

function sendJson(response: Response, document: object): void {
  response.vary('Accept').type(ACTIVITY_JSON).json(withContext(document));
}

function sendPage(response: Response, html: string): void {
  response.vary('Accept').set('Content-Security-Policy', PAGE_POLICY).type('html').send(html);
}

/** All that outsiders can read. Whatever is not public answers as if it did not exist. */
@Controller('users/:handle')
@Public()
export class ActorsController {
  constructor(
    private readonly actors: LocalActors,
    private readonly notes: SharedNotes,
    private readonly followers: Followers,
    private readonly documents: Documents,
    private readonly addresses: Addresses,
    private readonly pages: Pages,
  ) {}

  @Get()
  @ApiQuery({ name: 'cursor', type: String, required: false })
  async actor(@Handle() handle: string, @Req() request: Request, @Res() response: Response): Promise<void> {
    if (wantsJson(request)) {
      const actor = await this.actors.reachable(handle);
      if (!actor) throw notFound('profile');
      return sendJson(response, this.documents.actor(actor));
    }
    const { cursor } = parseInput(pageQuerySchema, request.query);
    const actor = await this.shown(handle);
    sendPage(response, this.pages.profile(actor, await this.notes.shownBy(actor.id, cursor)));
  }

  @Get('notes/:id')
  async note(
    @Handle() handle: string,
    @Param('id') id: string,
    @Req() request: Request,
    @Res() response: Response,
  ): Promise<void> {
    const note = z.uuid().safeParse(id).success ? await this.notes.shown(id) : undefined;
    if (note?.handle !== handle) throw notFound('post');
    if (wantsJson(request)) sendJson(response, this.documents.note(note));
    else if (note.kind === 'project') response.vary('Accept').redirect(publicPathOf(note.sourceId));
    else sendPage(response, this.pages.note(await this.shown(handle), note));
  }

  @Get('outbox')
  @ApiQuery({ name: 'page', type: String, required: false })
  @ApiQuery({ name: 'cursor', type: String, required: false })
  async outbox(@Handle() handle: string, @Req() request: Request, @Res() response: Response): Promise<void> {
    const { page, cursor } = parseInput(outboxQuerySchema, request.query);
    const id = `${this.addresses.actor(handle)}/outbox`;
    const collection = { id, type: 'OrderedCollection' };
    if (handle === SERVER_HANDLE)
      return sendJson(response, { ...collection, totalItems: 0, orderedItems: [] });
    const actor = await this.shown(handle);
    const pageAt = (place?: string) => `${id}?page=true${place ? `&cursor=${place}` : ''}`;
    if (!page) {
      const totalItems = await this.notes.countBy(actor.id);
      return sendJson(response, { ...collection, totalItems, first: pageAt() });
    }
    const { items, nextCursor } = await this.notes.shownBy(actor.id, cursor);
    sendJson(response, {
      id: pageAt(cursor),
      type: 'OrderedCollectionPage',
      partOf: id,
      next: nextCursor ? pageAt(nextCursor) : undefined,
      orderedItems: items.map((note) => this.documents.create(note)),
    });
  }

  /** How many, but not who. */
  @Get('followers')
  async followerCount(@Handle() handle: string, @Res() response: Response): Promise<void> {
    const totalItems = await this.followers.count((await this.shown(handle)).id);
    const id = `${this.addresses.actor(handle)}/followers`;
    sendJson(response, { id, type: 'OrderedCollection', totalItems });
  }

  private async shown(handle: string): Promise<LocalActor> {
    const actor = await this.actors.shown(handle);
    if (!actor) throw notFound('profile');
    return actor;
  }
}
