import type { Feature } from '@/navigation/feature';
import type { BrowseFilter } from './browse/browse-filter';
import { ProjectScreen } from './detail/ProjectScreen';
import { EditProjectScreen, NewProjectScreen } from './editor/EditorScreen';
import { ProjectsListener } from './ProjectsListener';
import { ProjectsScreen } from './ProjectsScreen';
import { PublishedScreen } from './PublishedScreen';

declare module '@/navigation/routes' {
  interface TabRoutes {
    Projects: ({ page?: string; type?: string } & BrowseFilter) | undefined;
  }
  interface StackRoutes {
    NewProject: { id?: string } | undefined;
    EditProject: { id: string };
    Project: { id: string };
    ProjectPublished: { id: string };
  }
}

export const projects: Feature = {
  tabs: {
    Projects: {
      component: ProjectsScreen,
      path: 'projects',
      label: 'projects.title',
      icon: 'rocket-launch',
      order: 2,
    },
  },
  screens: {
    NewProject: { component: NewProjectScreen, path: 'projects/new' },
    EditProject: { component: EditProjectScreen, path: 'projects/:id/edit' },
    Project: { component: ProjectScreen, path: 'projects/:id' },
    ProjectPublished: { component: PublishedScreen, path: 'projects/:id/published' },
  },
  compose: [
    { label: 'projects.compose', hint: 'projects.composeHint', icon: 'rocket-launch', path: '/projects/new' },
  ],
  slots: { background: ProjectsListener },
};
