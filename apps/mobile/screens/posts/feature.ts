import type { Feature } from '@/navigation/feature';
import { lazyPartsOf } from '@/navigation/lazy';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Composer: { newsId?: string; projectId?: string } | undefined;
    Post: { id: string };
  }
}

const lazy = lazyPartsOf('posts');

export const posts: Feature = {
  screens: {
    Composer: { component: lazy.screen('ComposerScreen'), path: 'posts/new' },
    Post: { component: lazy.screen('PostScreen'), path: 'posts/:id' },
  },
  compose: [
    { label: 'posts.composer.entry', hint: 'posts.composer.entryHint', icon: 'edit', path: '/posts/new' },
  ],
  slots: { memberSections: lazy.slot('MemberPosts'), settingsActivity: lazy.slot('MyPostsRow') },
};
