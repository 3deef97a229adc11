import type { Feature } from '@/navigation/feature';
import { ComposerScreen } from './composer/ComposerScreen';
import { MemberPosts, MyPostsRow } from './PostList';
import { PostScreen } from './PostScreen';

declare module '@/navigation/routes' {
  interface StackRoutes {
    Composer: { newsId?: string; projectId?: string } | undefined;
    Post: { id: string };
  }
}

export const posts: Feature = {
  screens: {
    Composer: { component: ComposerScreen, path: 'posts/new' },
    Post: { component: PostScreen, path: 'posts/:id' },
  },
  compose: [
    { label: 'posts.composer.entry', hint: 'posts.composer.entryHint', icon: 'edit', path: '/posts/new' },
  ],
  slots: { memberSections: MemberPosts, settingsActivity: MyPostsRow },
};
