import { queryOptions } from '@tanstack/react-query';
import {
  projectRoutes,
  type OwnProject,
  type ProjectChange,
  type ProjectDetail,
} from '@investor-network/contract/projects';
import { changePagedItems } from '@/hooks/use-paged-query';
import { FEED_KEY, SAVED_LISTS_KEY } from '@/screens/feed/keys';
import { call } from '@/services/api';
import { ApiError, hasStatus } from '@/services/api-error';
import { dropRow, dropRowIfGone, findCachedRow } from '@/services/cached-rows';
import { queryClient, refreshQueries } from '@/services/query-client';

export const PROJECTS_KEY = 'projects';
export const MINE_KEY = [PROJECTS_KEY, 'list', 'mine'];

/** The lists that keep a project after its listing has ended. */
const KEEPING_ENDED = [MINE_KEY, SAVED_LISTS_KEY];

/** Brings the lists in line with what the app has just learnt of a project. */
function updateLists(project: ProjectDetail) {
  if (project.isOwn) changePagedItems<OwnProject>(MINE_KEY, (row) => (row.id === project.id ? project : row));
  if (project.state === 'expired') dropRow(project.id, { keepIn: KEEPING_ENDED });
  if (project.state === 'removed') dropRow(project.id, { keepIn: [MINE_KEY] });
}

async function readProject(id: string, signal?: AbortSignal): Promise<ProjectDetail> {
  const project = await call(projectRoutes.read, { params: { id }, signal }).catch(dropRowIfGone(id));
  updateLists(project);
  return project;
}

export async function readOwnProject(id: string): Promise<OwnProject> {
  const project = await readProject(id);
  if (!project.isOwn) throw new ApiError({ statusCode: 404, code: 'not_found', message: project.title });
  return project;
}

/** One's own project starts from its row in Mine, so that what is listed there opens offline too. */
export const projectQuery = (id: string) =>
  queryOptions({
    queryKey: [PROJECTS_KEY, 'detail', id],
    queryFn: ({ signal }) => readProject(id, signal),
    initialData: (): ProjectDetail | undefined => findCachedRow<OwnProject>(MINE_KEY, id)?.row,
    initialDataUpdatedAt: () => findCachedRow(MINE_KEY, id)?.updatedAt,
    meta: { saved: true },
  });

export const refreshProject = (id: string) => refreshQueries(projectQuery(id).queryKey);

export const refreshProjects = () => refreshQueries([PROJECTS_KEY]);

export const refreshProjectLists = () => refreshQueries([PROJECTS_KEY, 'list']);

/** Shows the server's answer to a change wherever the project appears. */
export function showChanged(project: OwnProject) {
  queryClient.setQueryData(projectQuery(project.id).queryKey, project);
  updateLists(project);
  void refreshProjectLists();
  if (project.state !== 'draft') void refreshQueries(FEED_KEY);
}

/** Saves a change that is made outside the editor. */
export async function changeProject({ id, revision }: OwnProject, change: Omit<ProjectChange, 'revision'>) {
  try {
    showChanged(await call(projectRoutes.edit, { params: { id }, body: { ...change, revision } }));
  } catch (error) {
    if (hasStatus(error, 409)) await refreshProject(id);
    throw error;
  }
}
