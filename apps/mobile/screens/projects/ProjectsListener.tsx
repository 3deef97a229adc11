import { PROJECTS_CHANGED } from '@investor-network/contract/projects';
import { useMe } from '@/context/me';
import { useSocketEvent } from '@/hooks/use-socket-event';
import { projectEditsOf } from './editor/project-edits';
import { refreshProjects } from './queries';

/** Keeps one's projects current, and sends the drafts that were written offline. It never publishes. */
export function ProjectsListener() {
  const { id } = useMe();
  useSocketEvent(PROJECTS_CHANGED, () => void refreshProjects());
  useSocketEvent('ready', () => void projectEditsOf(id).sendWaitingDrafts());
  return null;
}
