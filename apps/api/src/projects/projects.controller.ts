import { projectRoutes } from '@investor-network/contract/projects';
import { Controller } from '@nestjs/common';
import { Route, type Input } from '../common/route';
import { Listings } from './listings';
import { OwnProjects } from './own-projects';
import { ProjectBrowsing } from './project-browsing';
import { ProjectEditing } from './project-editing';
import { ProjectRecords } from './project-records';
import { PublishOffers } from './publish-offers';
import { VisitedProjects } from './visited-projects';

@Controller()
export class ProjectsController {
  constructor(
    private readonly records: ProjectRecords,
    private readonly editing: ProjectEditing,
    private readonly listings: Listings,
    private readonly offers: PublishOffers,
    private readonly ownProjects: OwnProjects,
    private readonly browsing: ProjectBrowsing,
    private readonly visited: VisitedProjects,
  ) {}

  @Route(projectRoutes.browse)
  browse({ caller, query }: Input<typeof projectRoutes.browse>) {
    return this.browsing.pageAsJson(caller.id, query);
  }

  @Route(projectRoutes.mine)
  mine({ caller, query }: Input<typeof projectRoutes.mine>) {
    return this.ownProjects.list(caller.id, query);
  }

  @Route(projectRoutes.create)
  async create({ caller, body }: Input<typeof projectRoutes.create>) {
    return this.ownProjects.get(caller.id, await this.editing.create(caller.id, body));
  }

  @Route(projectRoutes.read)
  async read({ caller, params: { id } }: Input<typeof projectRoutes.read>) {
    const isOwn = await this.records.find({ id, ownerId: caller.id });
    return isOwn ? this.ownProjects.get(caller.id, id) : this.visited.view(caller.id, id);
  }

  @Route(projectRoutes.edit)
  edit({ caller, params: { id }, body }: Input<typeof projectRoutes.edit>) {
    // In one transaction, so that the answer never holds another device's later edit.
    return this.records.withOwnerLock(caller.id, async () => {
      await this.editing.edit(caller.id, id, body);
      return this.ownProjects.get(caller.id, id);
    });
  }

  @Route(projectRoutes.delete)
  delete({ caller, params }: Input<typeof projectRoutes.delete>) {
    return this.editing.delete(caller.id, params.id);
  }

  @Route(projectRoutes.offer)
  offer({ caller, params }: Input<typeof projectRoutes.offer>) {
    return this.offers.of(caller.id, params.id);
  }

  @Route(projectRoutes.publish)
  async publish({ caller, params: { id }, body }: Input<typeof projectRoutes.publish>) {
    await this.listings.publish(caller.id, id, body.revision);
    return this.ownProjects.get(caller.id, id);
  }

  @Route(projectRoutes.close)
  async close({ caller, params: { id }, body }: Input<typeof projectRoutes.close>) {
    await this.listings.close(caller.id, id, body.reason);
    return this.ownProjects.get(caller.id, id);
  }

  @Route(projectRoutes.contact)
  contact({ caller, params }: Input<typeof projectRoutes.contact>) {
    return this.visited.contact(caller.id, params.id);
  }
}
