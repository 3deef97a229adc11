import {
  NEWS_LIMITS,
  newNewsSourceSchema,
  newsSourceChangeSchema,
  newsSourceQuerySchema,
  newsSourceSchema,
  opmlImportSchema,
  type NewsSource,
  type NewsSourceChange,
  type NewsSourceForm,
  type NewsSourceQuery,
  type OpmlImport,
} from '@investor-network/contract/news';
import { pageOf, type Page } from '@investor-network/contract/paging';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import { IdParam, Returns } from '../../common/access';
import { MINUTE } from '../../common/clock';
import { conflict, invalid } from '../../common/errors';
import { RateLimit } from '../../common/rate-limits';
import { Logged } from '../../common/audit/logged';
import { ModeratorOnly } from '../../common/audit/moderator-only';
import { Poller } from '../polling/poller';
import { SourceHealth } from './source-health';
import { Sources } from './sources';

const nameOf = ({ name }: NewsSource) => name;

@Controller('news-sources')
@ModeratorOnly()
export class SourcesController {
  constructor(
    private readonly sources: Sources,
    private readonly health: SourceHealth,
    private readonly poller: Poller,
  ) {}

  @Get()
  @Returns(pageOf(newsSourceSchema))
  list(@Query({ schema: newsSourceQuerySchema }) query: NewsSourceQuery): Promise<Page<NewsSource>> {
    return this.health.list(query);
  }

  @Get(':id')
  @Returns(newsSourceSchema)
  get(@IdParam() id: string): Promise<NewsSource> {
    return this.health.get(id);
  }

  @Post()
  @Logged('Added a news source', nameOf)
  @Returns(newsSourceSchema, 201)
  async add(@Body({ schema: newNewsSourceSchema }) source: NewsSourceForm): Promise<NewsSource> {
    return this.health.get(await this.sources.add(source));
  }

  @Post('opml')
  @Logged('Imported news sources', ({ added }: OpmlImport) => `${added} added`, { usesNetwork: true })
  @HttpCode(200)
  @UseInterceptors(
    FileInterceptor('file', { limits: { fileSize: NEWS_LIMITS.opmlBytes, files: 1, fields: 4 } }),
  )
  @ApiConsumes('multipart/form-data')
  @ApiBody({ schema: { type: 'object', properties: { file: { type: 'string', format: 'binary' } } } })
  @Returns(opmlImportSchema)
  importOpml(@UploadedFile() file: Express.Multer.File | undefined): Promise<OpmlImport> {
    if (!file) throw invalid('Send the OPML file as the multipart field "file"', 'file');
    return this.sources.importOpml(file.buffer);
  }

  @Patch(':id')
  @Logged('Changed a news source', nameOf)
  @Returns(newsSourceSchema)
  async change(
    @IdParam() id: string,
    @Body({ schema: newsSourceChangeSchema }) change: NewsSourceChange,
  ): Promise<NewsSource> {
    await this.sources.change(id, change);
    return this.health.get(id);
  }

  /** A poll that fails is still a 200: the source's health says why. */
  @Post(':id/poll')
  @Logged('Polled a news source', nameOf, { usesNetwork: true })
  @HttpCode(200)
  @RateLimit({ limit: 30, per: MINUTE })
  @Returns(newsSourceSchema)
  async poll(@IdParam() id: string): Promise<NewsSource> {
    if (!(await this.health.get(id)).url) throw conflict('This source has no address to poll');
    await this.poller.pollNow(id);
    return this.health.get(id);
  }

  @Delete(':id')
  @Logged('Removed a news source', nameOf)
  @HttpCode(204)
  async remove(@IdParam() id: string): Promise<NewsSource> {
    const source = await this.health.get(id);
    await this.sources.remove(id);
    return source;
  }
}
