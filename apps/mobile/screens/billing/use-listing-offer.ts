import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { projectRoutes, type OwnProject } from '@investor-network/contract/projects';
import { call } from '@/services/api';
import { PAYMENTS_KEY } from './queries';

/** What listing a project takes now. Reports when it is live, by whatever way its payment reached the server. */
export function useListingOffer(projectId: string, onPublished: (project: OwnProject) => void) {
  const query = useQuery({
    queryKey: [PAYMENTS_KEY, 'offer', projectId],
    // An earlier "active" must not pass for the result of this payment.
    gcTime: 0,
    async queryFn({ signal }) {
      const project = await call(projectRoutes.read, { params: { id: projectId }, signal });
      if (project.isOwn && project.state === 'active') return { live: project };
      return { offer: await call(projectRoutes.offer, { params: { id: projectId }, signal }) };
    },
  });

  const isLive = query.data?.live !== undefined;
  const report = useEffectEvent(() => query.data?.live && onPublished(query.data.live));
  useEffect(() => {
    if (isLive) report();
  }, [isLive]);

  return query;
}
