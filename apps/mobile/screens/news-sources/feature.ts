import type { Feature } from '@/navigation/feature';
import { EditSourceScreen, NewSourceScreen } from './SourceForm';
import { SourceScreen } from './SourceScreen';
import { SourcesScreen } from './SourcesScreen';
import { SourcesTool } from './SourcesTool';

declare module '@/navigation/routes' {
  interface StackRoutes {
    NewsSources: undefined;
    NewNewsSource: undefined;
    NewsSource: { id: string };
    EditNewsSource: { id: string };
  }
}

export const newsSources: Feature = {
  screens: {
    NewsSources: { component: SourcesScreen, path: 'news-sources' },
    NewNewsSource: { component: NewSourceScreen, path: 'news-sources/new' },
    NewsSource: { component: SourceScreen, path: 'news-sources/:id' },
    EditNewsSource: { component: EditSourceScreen, path: 'news-sources/:id/edit' },
  },
  slots: { moderatorTools: SourcesTool },
};
