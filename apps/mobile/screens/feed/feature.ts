import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';
import { FeedScreen } from './FeedScreen';

declare module '@/navigation/routes' {
  interface StackRoutes {
    News: { id: string };
    /** The parameters of `GET /feed`, with `since`. */
    NewItems: Record<string, string | number | undefined>;
    MutedSources: undefined;
  }
}

const lazy = lazyPartsOf('feed');

export const feed: Feature = {
  tabs: { Feed: { component: FeedScreen, path: 'feed', label: 'feed.title', icon: 'article', order: 1 } },
  screens: {
    News: { component: lazy.screen('NewsScreen'), path: 'news/:id' },
    NewItems: { component: lazy.screen('NewItemsScreen'), path: 'feed/new' },
    MutedSources: { component: lazy.screen('MutedSourcesScreen'), path: 'settings/muted' },
  },
  slots: { settingsPrivacy: lazy.slot('MutedSourcesRow') },
};
