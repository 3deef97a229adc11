import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PROJECT_EDITED, PROJECTS_CHANGED, type ProjectEdited } from '@investor-network/contract/projects';
import { useMe } from '@/context/me';
import { useServerChange, useSocketEvent } from '@/hooks/use-socket-event';
import { projectEditsOf } from './editor/project-edits';
import { refreshProject, refreshProjectLists, refreshProjects } from './queries';

const RETRY_INTERVAL = 5000;

/** Keeps one's projects current, and sends the drafts that were written offline. It never publishes. */
export function ProjectsListener() {
  const edits = projectEditsOf(useMe().id);
  useServerChange(PROJECTS_CHANGED, refreshProjects);
  useSocketEvent<ProjectEdited>(PROJECT_EDITED, ({ id, revision }) => {
    void edits.isAt(id, revision).then((isKnown) => {
      if (!isKnown) void Promise.all([refreshProject(id), refreshProjectLists()]);
    });
  });
  useSocketEvent('ready', () => void edits.sendWaitingDrafts());

  // A short break in the connection leaves the socket open, and the app may not even notice it.
  useEffect(() => {
    const stopWatching = onlineManager.subscribe((isOnline) => void (isOnline && edits.sendWaitingDrafts()));
    const timer = setInterval(() => void edits.retryDrafts(), RETRY_INTERVAL);
    return () => {
      stopWatching();
      clearInterval(timer);
    };
  }, [edits]);
  return null;
}
