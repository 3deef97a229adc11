export { ProjectScreen } from './detail/ProjectScreen';
export { EditProjectScreen, NewProjectScreen } from './editor/EditorScreen';
export { ProjectsListener } from './ProjectsListener';
export { ProjectsScreen } from './ProjectsScreen';
export { PublishedScreen } from './PublishedScreen';
export { MemberProjects } from './MemberProjects';
