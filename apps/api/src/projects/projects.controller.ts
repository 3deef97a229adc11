import { pageOf, pageQuerySchema, type Page, type PageQuery } from '@investor-network/contract/paging';
import {
  browseQuerySchema,
  closeProjectSchema,
  listedProjectSchema,
  newProjectSchema,
  ownProjectSchema,
  projectChangeSchema,
  projectContactSchema,
  projectDetailSchema,
  publishOfferSchema,
  type BrowseQuery,
  type CloseProject,
  type ListedProject,
  type NewProject,
  type OwnProject,
  type ProjectChange,
  type ProjectContact,
  type ProjectDetail,
  type PublishOffer,
} from '@investor-network/contract/projects';
import { Body, Controller, Delete, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import { ContributorOnly, CurrentCaller, IdParam, Returns, type Caller } from '../common/access';
import { Listings } from './listings';
import { OwnProjects } from './own-projects';
import { ProjectBrowsing } from './project-browsing';
import { ProjectEditing } from './project-editing';
import { ProjectRecords } from './project-records';

@Controller('projects')
export class ProjectsController {
  constructor(
    private readonly records: ProjectRecords,
    private readonly editing: ProjectEditing,
    private readonly listings: Listings,
    private readonly ownProjects: OwnProjects,
    private readonly browsing: ProjectBrowsing,
  ) {}

  @Get()
  @Returns(pageOf(listedProjectSchema))
  browse(
    @CurrentCaller() caller: Caller,
    @Query({ schema: browseQuerySchema }) query: BrowseQuery,
  ): Promise<Page<ListedProject>> {
    return this.browsing.list(caller.id, query);
  }

  @Get('mine')
  @Returns(pageOf(ownProjectSchema))
  mine(
    @CurrentCaller() caller: Caller,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<OwnProject>> {
    return this.ownProjects.list(caller.id, query);
  }

  @Post()
  @Returns(ownProjectSchema, 201)
  async create(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newProjectSchema }) draft: NewProject,
  ): Promise<OwnProject> {
    return this.ownProjects.get(caller.id, await this.editing.create(caller.id, draft));
  }

  @Get(':id')
  @Returns(projectDetailSchema)
  async detail(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<ProjectDetail> {
    const isOwn = await this.records.find({ id, ownerId: caller.id });
    return isOwn ? this.ownProjects.get(caller.id, id) : this.browsing.view(caller.id, id);
  }

  @Patch(':id')
  @Returns(ownProjectSchema)
  edit(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: projectChangeSchema }) change: ProjectChange,
  ): Promise<OwnProject> {
    // In one transaction, so that the answer never holds another device's later edit.
    return this.records.inTurn(caller.id, async () => {
      await this.editing.edit(caller.id, id, change);
      return this.ownProjects.get(caller.id, id);
    });
  }

  @Delete(':id')
  @HttpCode(204)
  delete(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<void> {
    return this.editing.delete(caller.id, id);
  }

  @Get(':id/offer')
  @Returns(publishOfferSchema)
  offer(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<PublishOffer> {
    return this.listings.offer(caller.id, id);
  }

  @Post(':id/publish')
  @HttpCode(200)
  @ContributorOnly()
  @Returns(ownProjectSchema)
  async publish(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<OwnProject> {
    await this.listings.publish(caller.id, id);
    return this.ownProjects.get(caller.id, id);
  }

  @Post(':id/close')
  @HttpCode(200)
  @Returns(ownProjectSchema)
  async close(
    @CurrentCaller() caller: Caller,
    @IdParam() id: string,
    @Body({ schema: closeProjectSchema }) { reason }: CloseProject,
  ): Promise<OwnProject> {
    await this.listings.close(caller.id, id, reason);
    return this.ownProjects.get(caller.id, id);
  }

  @Post(':id/contact')
  @HttpCode(200)
  @ContributorOnly()
  @Returns(projectContactSchema)
  contact(@CurrentCaller() caller: Caller, @IdParam() id: string): Promise<ProjectContact> {
    return this.browsing.contact(caller.id, id);
  }
}
