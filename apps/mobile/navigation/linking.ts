import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { WEB_APP_PATH } from '@investor-network/contract/product';
import { API_URL } from '@/constants/server';
import type { Audience } from './feature';
import { holdLink, invitationIn } from './held-link';
import { HOME, isOpenTo, SCREENS, TABS } from './registry';
import type { StackParams } from './routes';

const pathsOf = (entries: { name: string; path: string }[]) =>
  Object.fromEntries(entries.map(({ name, path }) => [name, path]));

export function linkingFor(visitor: Audience): LinkingOptions<StackParams> {
  return {
    prefixes: [createURL('/'), API_URL + WEB_APP_PATH],
    config: {
      path: Platform.OS === 'web' ? WEB_APP_PATH : undefined,
      // Puts home under a screen that was opened cold, so that Back leads somewhere.
      initialRouteName: HOME[visitor] as keyof StackParams,
      screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(SCREENS) },
    },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const name = state?.routes.at(-1)?.name;
      if (!name || isOpenTo(visitor, name)) return state;
      if (isOpenTo('member', name)) holdLink(path.replace(new RegExp(`^${WEB_APP_PATH}`), ''));
      const isInvited = visitor === 'guest' && invitationIn(path);
      return isInvited ? { routes: [{ name: HOME.guest }, { name: 'Register' }] } : undefined;
    },
  };
}
