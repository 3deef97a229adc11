import type { Feature } from '@/navigation/feature';
import { NewsScreen } from '@/screens/news/NewsScreen';
import { FeedScreen } from './FeedScreen';
import { MutedSourcesRow, MutedSourcesScreen } from './MutedSourcesScreen';
import { NewItemsScreen } from './NewItemsScreen';

declare module '@/navigation/routes' {
  interface StackRoutes {
    News: { id: string };
    /** The parameters of `GET /feed`, with `since`. */
    NewItems: Record<string, string | number | undefined>;
    MutedSources: undefined;
  }
}

export const feed: Feature = {
  tabs: { Feed: { component: FeedScreen, path: 'feed', label: 'feed.title', icon: 'article', order: 1 } },
  screens: {
    News: { component: NewsScreen, path: 'news/:id' },
    NewItems: { component: NewItemsScreen, path: 'feed/new' },
    MutedSources: { component: MutedSourcesScreen, path: 'settings/muted' },
  },
  slots: { settingsPrivacy: MutedSourcesRow },
};
