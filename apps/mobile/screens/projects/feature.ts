import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';
import type { BrowseFilter } from './browse/browse-filter';

declare module '@/navigation/routes' {
  interface TabRoutes {
    Projects: ({ page?: string; type?: string; status?: string } & BrowseFilter) | undefined;
  }
  interface StackRoutes {
    NewProject: { id?: string } | undefined;
    /** `part` names an optional part of the form to open at. */
    EditProject: { id: string; part?: string };
    /** `contact` and `report` come from the public page's links. */
    Project: { id: string; contact?: string; report?: string };
    ProjectPublished: { id: string };
  }
}

const lazy = lazyPartsOf('projects');

export const projects: Feature = {
  tabs: {
    Projects: {
      component: lazy.screen('ProjectsScreen'),
      path: 'projects',
      label: 'projects.title',
      icon: 'rocket-launch',
      order: 2,
    },
  },
  screens: {
    NewProject: { component: lazy.screen('NewProjectScreen'), path: 'projects/new' },
    EditProject: { component: lazy.screen('EditProjectScreen'), path: 'projects/:id/edit' },
    Project: { component: lazy.screen('ProjectScreen'), path: 'projects/:id' },
    ProjectPublished: { component: lazy.screen('PublishedScreen'), path: 'projects/:id/published' },
  },
  compose: [
    { label: 'projects.compose', hint: 'projects.composeHint', icon: 'rocket-launch', path: '/projects/new' },
  ],
  slots: { background: lazy.slot('ProjectsListener'), memberHighlights: lazy.slot('MemberProjects') },
};
