import { defineEvent } from '../common/jobs/definitions';

export interface ProjectChanged {
  projectId: string;
  ownerId: string;
  /** `published` also stands for a re-list, and `ended` for running out, closing and a refund. */
  change: 'published' | 'edited' | 'ended' | 'removed' | 'deleted';
  /** The switch as it is after the change. */
  federate: boolean;
}

/** Never for a draft. Events can overtake each other, so read the project for its present state. */
export const PROJECT_CHANGED = defineEvent<ProjectChanged>('project.changed');
