import { account } from '@/screens/account/feature';
import { ads } from '@/screens/ads/feature';
import { assistant } from '@/screens/assistant/feature';
import { auth } from '@/screens/auth/feature';
import { billing } from '@/screens/billing/feature';
import { brief } from '@/screens/brief/feature';
import { calls } from '@/screens/calls/feature';
import { chats } from '@/screens/chats/feature';
import { deals } from '@/screens/deals/feature';
import { federation } from '@/screens/federation/feature';
import { feed } from '@/screens/feed/feature';
import { investors } from '@/screens/investors/feature';
import { matches } from '@/screens/matches/feature';
import { moderation } from '@/screens/moderation/feature';
import { newsSources } from '@/screens/news-sources/feature';
import { notices } from '@/screens/notices/feature';
import { posts } from '@/screens/posts/feature';
import { privacy } from '@/screens/privacy/feature';
import { projects } from '@/screens/projects/feature';
import type { Feature } from './feature';

/** In the order of their compose entries and settings rows. */
export const FEATURES: Feature[] = [
  auth,
  account,
  notices,
  brief,
  feed,
  posts,
  projects,
  investors,
  matches,
  deals,
  chats,
  calls,
  assistant,
  billing,
  federation,
  privacy,
  moderation,
  newsSources,
  ads,
];
