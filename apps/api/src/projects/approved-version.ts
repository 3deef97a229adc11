import { draftFieldsOf, FIELD_NAMES, type DraftFields } from '@investor-network/contract/project-fields';
import { isDeepStrictEqual } from 'node:util';
import type { Project } from './project.entity';

/** What a payment publishes, and what the owner has changed since approving it. */
export function approvedVersionOf(project: Project) {
  const present = draftFieldsOf(project);
  const approved = { ...present, ...project.approved };
  // A switch that was turned off since stays off: the approval must not expose what the owner has taken back.
  const fields: DraftFields = {
    ...approved,
    isPublic: approved.isPublic && present.isPublic,
    federate: approved.federate && present.federate,
    deckAccess: present.deckAccess === 'members' ? approved.deckAccess : present.deckAccess,
  };
  const changed = FIELD_NAMES.filter((name) => !isDeepStrictEqual(fields[name], present[name]));
  const laterChanges: Partial<DraftFields> = Object.fromEntries(changed.map((name) => [name, present[name]]));
  return { fields, laterChanges: changed.length > 0 ? laterChanges : null };
}
