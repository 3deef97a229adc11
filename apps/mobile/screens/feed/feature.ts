import type { Facet } from '@investor-network/contract/feed-filter';
import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';
import { FeedScreen } from './FeedScreen';
import type { FeedParams } from './location';

declare module '@/navigation/routes' {
  interface StackRoutes {
    News: { id: string };
    /** The parameters of `GET /feed`, with `since`. */
    NewItems: Record<string, string>;
    /** `view` is the view whose filter it is, and `facet` the one to scroll to. */
    FeedFilter: (FeedParams & { view?: string; facet?: Facet }) | undefined;
    Follows: undefined;
    Company: { name: string; key?: string };
    MutedSources: undefined;
  }
}

const lazy = lazyPartsOf('feed');

export const feed: Feature = {
  tabs: { Feed: { component: FeedScreen, path: 'feed', label: 'feed.title', icon: 'article', order: 1 } },
  screens: {
    News: { component: lazy.screen('NewsScreen'), path: 'news/:id' },
    NewItems: { component: lazy.screen('NewItemsScreen'), path: 'feed/new' },
    FeedFilter: { component: lazy.screen('FilterScreen'), path: 'feed/filter' },
    Follows: { component: lazy.screen('FollowsScreen'), path: 'feed/follows' },
    Company: { component: lazy.screen('CompanyScreen'), path: 'feed/companies/:name' },
    MutedSources: { component: lazy.screen('MutedSourcesScreen'), path: 'settings/muted' },
  },
  slots: { settingsActivity: lazy.slot('FollowsRow'), settingsPrivacy: lazy.slot('MutedSourcesRow') },
};
