import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

declare module '@/navigation/routes' {
  interface StackRoutes {
    NewsSources: undefined;
    NewNewsSource: undefined;
    NewsSource: { id: string };
    EditNewsSource: { id: string };
  }
}

const lazy = lazyPartsOf('newsSources');

export const newsSources: Feature = {
  screens: {
    NewsSources: { component: lazy.screen('SourcesScreen'), path: 'news-sources' },
    NewNewsSource: { component: lazy.screen('NewSourceScreen'), path: 'news-sources/new' },
    NewsSource: { component: lazy.screen('SourceScreen'), path: 'news-sources/:id' },
    EditNewsSource: { component: lazy.screen('EditSourceScreen'), path: 'news-sources/:id/edit' },
  },
  slots: { moderatorTools: lazy.slot('SourcesTool') },
};
