import { createNavigationContainerRef, getActionFromState, StackActions } from '@react-navigation/native';
import { createStore } from '@/services/store';
import type { StackParams, TabParams } from './routes';

/** For navigating from outside a screen: `navigationRef.navigate('Member', { id })`. */
export const navigationRef = createNavigationContainerRef<StackParams>();

/** Reads a link. `Navigation` supplies it, since only it may import every screen. */
export const linkReader = createStore<(path: string) => ReturnType<typeof getActionFromState>>(
  () => undefined,
);

/** Opens a screen by its link, such as `/posts/<id>`. An unknown link does nothing. */
export function openPath(path: string) {
  const action = linkReader.get()(path);
  if (action) navigationRef.dispatch(action);
}

/** Closes whatever covers the tabs and shows one of them. */
export function openTab<Name extends keyof TabParams>(screen: Name, params?: TabParams[Name]) {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen, params }));
}
