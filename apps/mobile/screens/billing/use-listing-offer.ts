import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { PublishOffer } from '@investor-network/contract/listing-figures';
import type { OwnProject } from '@investor-network/contract/projects';
import { api } from '@/services/api';
import { PAYMENTS_KEY } from './queries';

/** What listing a project takes now. Reports when it is live, by whatever way its payment reached the server. */
export function useListingOffer(projectId: string, onPublished: (project: OwnProject) => void) {
  const query = useQuery({
    queryKey: [PAYMENTS_KEY, 'offer', projectId],
    // An earlier "active" must not pass for the result of this payment.
    gcTime: 0,
    async queryFn({ signal }) {
      const project = await api.get<OwnProject>(`/projects/${projectId}`, { signal });
      if (project.state === 'active') return { live: project };
      return { offer: await api.get<PublishOffer>(`/projects/${projectId}/offer`, { signal }) };
    },
  });

  const isLive = query.data?.live !== undefined;
  const report = useEffectEvent(() => query.data?.live && onPublished(query.data.live));
  useEffect(() => {
    if (isLive) report();
  }, [isLive]);

  return query;
}
