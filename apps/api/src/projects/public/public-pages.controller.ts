import { Controller, Get, Param, Req, Res } from '@nestjs/common';
import type { Request, Response } from 'express';
import { isbot } from 'isbot';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Public } from '../../common/access';
import { notFound } from '../../common/errors';
import { pagePolicy } from '../../common/html';
import { Settings } from '../../common/settings';
import { LinkPreviews } from './link-previews';
import { missingPage, projectPage } from './page-html';
import { PAGE_FONTS, PAGE_STYLE } from './page-style';
import { PublicProjects } from './public-projects';
import { PUBLIC_PAGES } from './public-url';

const NOT_INDEXED = { 'X-Robots-Tag': 'noindex, nofollow' };
const PAGE_HEADERS = { ...NOT_INDEXED, 'Content-Security-Policy': pagePolicy(PAGE_STYLE) };

/** Browsers name themselves, and say when they only fetch ahead. */
function isPersonsVisit(request: Request): boolean {
  const agent = request.get('User-Agent');
  return request.method === 'GET' && Boolean(agent) && !isbot(agent) && !request.get('Sec-Purpose');
}

/** A project's page for anyone with its link. The page is never cached, so turning it off takes effect at once. */
@Controller(PUBLIC_PAGES)
@Public()
export class PublicPagesController {
  constructor(
    private readonly projects: PublicProjects,
    private readonly previews: LinkPreviews,
    private readonly settings: Settings,
  ) {}

  @Get('fonts/:file')
  async font(@Param('file') file: string, @Res() response: Response): Promise<void> {
    const module = PAGE_FONTS.get(file);
    if (!module) throw notFound('font');
    const font = await readFile(createRequire(import.meta.url).resolve(module));
    response.set('Cache-Control', 'public, max-age=2592000').type('font/woff2').send(font);
  }

  @Get(':id')
  async page(@Param('id') id: string, @Req() request: Request, @Res() response: Response): Promise<void> {
    const project = await this.projects.find(id);
    if (project?.isLive && isPersonsVisit(request)) await this.projects.countVisit(project);
    response
      .status(project ? 200 : 404)
      .set(PAGE_HEADERS)
      .type('html')
      .send(project ? projectPage(this.settings, project) : missingPage(this.settings));
  }

  @Get(':id/card.jpg')
  async card(@Param('id') id: string, @Res() response: Response): Promise<void> {
    const project = await this.projects.find(id);
    if (!project) throw notFound('page');
    const image = await this.previews.of(project);
    response
      .set({
        ...NOT_INDEXED,
        'Cache-Control': 'public, max-age=300',
        'Cross-Origin-Resource-Policy': 'cross-origin',
      })
      .type('jpeg')
      .send(image);
  }
}
