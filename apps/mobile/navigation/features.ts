import { account } from '@/screens/account/feature';
import { billing } from '@/screens/billing/feature';
import { auth } from '@/screens/auth/feature';
import { ads } from '@/screens/ads/feature';
import { feed } from '@/screens/feed/feature';
import { posts } from '@/screens/posts/feature';
import { projects } from '@/screens/projects/feature';
import { newsSources } from '@/screens/news-sources/feature';
import type { Feature } from './feature';

/** In the order of their compose entries and settings rows. */
export const FEATURES: Feature[] = [auth, account, feed, posts, projects, billing, newsSources, ads];
