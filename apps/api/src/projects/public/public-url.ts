import type { Project } from '../project.entity';

export const PUBLIC_PAGES = '/p';

/** A federated project is public by that switch alone, and its page is this same one. */
export const publicUrlOf = (
  { id, state, isPublic, federate }: Pick<Project, 'id' | 'state' | 'isPublic' | 'federate'>,
  origin: string,
) =>
  (isPublic || federate) && (state === 'active' || state === 'expired')
    ? `${origin}${PUBLIC_PAGES}/${id}`
    : null;
