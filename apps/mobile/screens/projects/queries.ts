import { queryOptions } from '@tanstack/react-query';
import type { OwnProject, ProjectDetail } from '@investor-network/contract/projects';
import { FEED_KEY } from '@/screens/feed/keys';
import { api } from '@/services/api';
import { queryClient } from '@/services/query-client';

export const PROJECTS_KEY = 'projects';

export const projectQuery = (id: string) =>
  queryOptions({
    queryKey: [PROJECTS_KEY, 'detail', id],
    queryFn: ({ signal }) => api.get<ProjectDetail>(`/projects/${id}`, { signal }),
    meta: { saved: true },
  });

export const refreshProjects = () => queryClient.invalidateQueries({ queryKey: [PROJECTS_KEY] });

export const refreshProjectLists = () => queryClient.invalidateQueries({ queryKey: [PROJECTS_KEY, 'list'] });

/** Shows the server's answer to a change wherever the project appears. */
export function showChanged(project: OwnProject) {
  queryClient.setQueryData(projectQuery(project.id).queryKey, project);
  void refreshProjectLists();
  if (project.state !== 'draft') void queryClient.invalidateQueries({ queryKey: FEED_KEY });
}
