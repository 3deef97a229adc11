import { PAGE_SIZE } from '@investor-network/contract/paging';
import { projectRoutes, type ListedProject } from '@investor-network/contract/projects';
import { Injectable } from '@nestjs/common';
import { ProjectBrowsing } from '../projects/project-browsing';

/** For the brief. */
@Injectable()
export class NewFits {
  constructor(private readonly browsing: ProjectBrowsing) {}

  /** The newest of a member's Fits me that were listed after `since`, up to a page of them. */
  async since(memberId: string, since: Date, limit: number = PAGE_SIZE.max): Promise<ListedProject[]> {
    const { items } = await this.browsing.list(
      memberId,
      projectRoutes.browse.query.parse({ fits: 'true', limit }),
    );
    return items.filter(({ publishedAt }) => new Date(publishedAt) > since);
  }
}
