import type { Project } from '../project.entity';

export const PUBLIC_PAGES = '/p';

export const publicPathOf = (id: string) => `${PUBLIC_PAGES}/${id}`;

type Standing = Pick<Project, 'id' | 'state' | 'isPublic' | 'federate'>;

/** A federated project is public by that switch alone, and its page is this same one. */
export const hasPublicPage = ({ state, isPublic, federate }: Standing) =>
  (isPublic || federate) && (state === 'active' || state === 'expired');

export const publicUrlOf = (project: Standing, origin: string) =>
  hasPublicPage(project) ? origin + publicPathOf(project.id) : null;
