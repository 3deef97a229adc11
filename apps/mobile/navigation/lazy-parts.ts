// One script for all features: Metro would put whatever two lazy scripts share back into the first load.

export * as account from '@/screens/account/lazy';
export * as ads from '@/screens/ads/lazy';
export * as assistant from '@/screens/assistant/lazy';
export * as auth from '@/screens/auth/lazy';
export * as billing from '@/screens/billing/lazy';
export * as brief from '@/screens/brief/lazy';
export * as calls from '@/screens/calls/lazy';
export * as chats from '@/screens/chats/lazy';
export * as deals from '@/screens/deals/lazy';
export * as federation from '@/screens/federation/lazy';
export * as feed from '@/screens/feed/lazy';
export * as investors from '@/screens/investors/lazy';
export * as moderation from '@/screens/moderation/lazy';
export * as newsSources from '@/screens/news-sources/lazy';
export * as notices from '@/screens/notices/lazy';
export * as posts from '@/screens/posts/lazy';
export * as privacy from '@/screens/privacy/lazy';
export * as projects from '@/screens/projects/lazy';
