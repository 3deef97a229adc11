import type { Feature } from '@/navigation/feature';
import { NewsScreen } from '@/screens/news/NewsScreen';
import { FeedScreen } from './FeedScreen';
import { MutedSourcesRow, MutedSourcesScreen } from './MutedSourcesScreen';

declare module '@/navigation/routes' {
  interface StackRoutes {
    News: { id: string };
    MutedSources: undefined;
  }
}

export const feed: Feature = {
  tabs: { Feed: { component: FeedScreen, path: 'feed', label: 'feed.title', icon: 'article', order: 1 } },
  screens: {
    News: { component: NewsScreen, path: 'news/:id' },
    MutedSources: { component: MutedSourcesScreen, path: 'settings/muted' },
  },
  slots: { settingsPrivacy: MutedSourcesRow },
};
