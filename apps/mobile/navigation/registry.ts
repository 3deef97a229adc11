import type { Audience, ScreenEntry, TabEntry } from './feature';
import { FEATURES } from './features';

const named = <Entry>(entries: object = {}) =>
  Object.entries(entries as Record<string, Entry>).map(([name, entry]) => ({ name, ...entry }));

export const SCREENS = FEATURES.flatMap(({ screens }) => named<ScreenEntry<object>>(screens));

export const TABS = FEATURES.flatMap(({ tabs }) => named<TabEntry<object>>(tabs)).sort(
  (a, b) => a.order - b.order,
);

export const COMPOSE_ENTRIES = FEATURES.flatMap(({ compose = [] }) => compose);

export const HOME: Record<Audience, string> = {
  guest: 'Welcome',
  newcomer: 'Onboarding',
  member: 'Tabs',
};

export function isOpenTo(visitor: Audience, routeName: string) {
  const audience = SCREENS.find(({ name }) => name === routeName)?.audience ?? 'member';
  return audience === visitor || audience === 'anyone' || (audience === 'signedIn' && visitor !== 'guest');
}

/** Home comes first, because a navigator whose screens have changed falls back to its first. */
export function screensFor(visitor: Audience) {
  const rank = (name: string) => (name === HOME[visitor] ? 0 : 1);
  return SCREENS.filter(({ name }) => isOpenTo(visitor, name)).sort((a, b) => rank(a.name) - rank(b.name));
}
