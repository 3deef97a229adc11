import { useQuery } from '@tanstack/react-query';
import type { NewsDetail } from '@investor-network/contract/news';
import type { ProjectDetail } from '@investor-network/contract/projects';
import type { Tags } from '@investor-network/contract/vocabulary';
import { api } from '@/services/api';
import type { About } from './post-draft';

interface Subject {
  title: string;
  sourceName?: string;
  tags: Tags;
}

async function fetchSubject({ newsId, projectId = '' }: About): Promise<Subject> {
  if (newsId) {
    const { headline, source, industries, regions, topics } = await api.get<NewsDetail>(
      `/news/${encodeURIComponent(newsId)}`,
    );
    return { title: headline, sourceName: source.name, tags: { industries, regions, topics } };
  }
  const { title, industry, region } = await api.get<ProjectDetail>(
    `/projects/${encodeURIComponent(projectId)}`,
  );
  return {
    title,
    tags: { industries: industry ? [industry] : [], regions: region ? [region] : [], topics: [] },
  };
}

/** The story or project that a post is about, with the tags that it will inherit. */
export function useSubject(about: About) {
  return useQuery({
    queryKey: ['posts', 'subject', about],
    queryFn: () => fetchSubject(about),
    enabled: Boolean(about.newsId ?? about.projectId),
    meta: { saved: true },
  });
}
