import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

declare module '@/navigation/routes' {
  interface StackRoutes {
    NewsSources: undefined;
    NewNewsSource: undefined;
    NewsSource: { id: string };
    EditNewsSource: { id: string };
    CorrectTags: { id: string };
    CorrectEvent: { id: string };
    SplitStory: { id: string };
  }
}

const lazy = lazyPartsOf('newsSources');

export const newsSources: Feature = {
  screens: {
    NewsSources: { component: lazy.screen('SourcesScreen'), path: 'news-sources' },
    NewNewsSource: { component: lazy.screen('NewSourceScreen'), path: 'news-sources/new' },
    NewsSource: { component: lazy.screen('SourceScreen'), path: 'news-sources/:id' },
    EditNewsSource: { component: lazy.screen('EditSourceScreen'), path: 'news-sources/:id/edit' },
    CorrectTags: { component: lazy.screen('CorrectTagsScreen'), path: 'news/:id/tags' },
    SplitStory: { component: lazy.screen('SplitStoryScreen'), path: 'news/:id/split' },
    CorrectEvent: { component: lazy.screen('CorrectEventScreen'), path: 'news/:id/event' },
  },
  slots: { moderatorTools: lazy.slot('SourcesTool') },
};
