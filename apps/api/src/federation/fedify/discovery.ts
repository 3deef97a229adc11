import { createFederation, MemoryKvStore } from '@fedify/fedify';
import { Person } from '@fedify/vocab';
import { version } from '#package' with { type: 'json' };

export interface Directory {
  has(handle: string): Promise<boolean>;
  /** Of what is public only. */
  totals(): Promise<{ users: number; localPosts: number; localComments: number }>;
}

/** WebFinger and NodeInfo. Neither stores anything, so the store that Fedify asks for stays empty. */
export function createDiscovery(origin: string, directory: Directory) {
  const federation = createFederation<void>({ origin, kv: new MemoryKvStore() });
  federation
    .setActorDispatcher('/users/{identifier}', async (context, handle) => {
      const id = context.getActorUri(handle);
      return (await directory.has(handle)) ? new Person({ id, url: id, preferredUsername: handle }) : null;
    })
    .mapHandle((_, username) => username.toLowerCase());
  federation.setNodeInfoDispatcher('/nodeinfo/2.1', async () => {
    const { users, ...posts } = await directory.totals();
    return {
      software: { name: 'investor-network', version },
      protocols: ['activitypub'],
      openRegistrations: true,
      usage: { users: { total: users }, ...posts },
    };
  });
  return (path: string) => federation.fetch(new Request(origin + path), { contextData: undefined });
}
