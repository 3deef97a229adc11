import { StackActions } from '@react-navigation/native';
import type { OwnProject } from '@investor-network/contract/projects';
import { refreshMe } from '@/context/me';
import { navigationRef, openTab } from '@/navigation/open';
import { haptics } from '@/services/haptics';
import { showChanged } from './queries';

/** Shows the success screen over Mine, so that Back never leads to a spent editor or sheet. */
export function showPublished(project: OwnProject) {
  haptics.success();
  showChanged(project);
  void refreshMe();
  openTab('Projects', { page: 'mine' });
  navigationRef.dispatch(StackActions.push('ProjectPublished', { id: project.id }));
}
