import { WEB_APP_PATH } from '@investor-network/contract/product';
import { meQuery } from '@/context/me';
import { prefetchFeed } from '@/screens/feed/prefetch';
import { queryClient } from '@/services/query-client';
import { adoptStoredSignIn, signedInMemberId } from '@/services/session';

async function prefetch() {
  const { pathname, search } = window.location;
  await adoptStoredSignIn();
  if (!signedInMemberId.get()) return;
  const { id, isOnboarded } = await queryClient.ensureQueryData(meQuery);
  if (!isOnboarded) return;
  const screen = pathname.slice(WEB_APP_PATH.length + 1);
  if (screen === '') await prefetchFeed(id, {});
  if (screen === 'feed') await prefetchFeed(id, Object.fromEntries(new URLSearchParams(search)));
}

/** For a stored sign-in, asks for the member and the feed while the screens that show them are still being built. */
export function takeHeadStart() {
  // The screens ask again, and show the failure.
  prefetch().catch(() => {});
}
