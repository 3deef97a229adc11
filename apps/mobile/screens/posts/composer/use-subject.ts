import { useQuery } from '@tanstack/react-query';
import type { Tags } from '@investor-network/contract/vocabulary';
import { useStory } from '@/screens/news/use-story';
import { projectQuery } from '@/screens/projects/queries';
import type { About } from './post-draft';

interface Subject {
  title: string;
  sourceName?: string;
  tags: Tags;
}

/**
 * The story or project that a post is about, with the tags that it will inherit. It shares the queries of their own
 * screens, so what the member has seen there is here offline too.
 */
export function useSubject({ newsId, projectId }: About) {
  const story = useStory(newsId);
  const project = useQuery({ ...projectQuery(projectId ?? ''), enabled: projectId !== undefined });
  const { error, refetch } = newsId ? story : project;
  let data: Subject | undefined;
  if (story.data) {
    data = { title: story.data.headline, sourceName: story.data.source.name, tags: story.data };
  } else if (project.data?.isOwn) {
    const { title, industry, region } = project.data;
    data = {
      title,
      tags: { industries: industry ? [industry] : [], regions: region ? [region] : [], topics: [] },
    };
  }
  return { data, error, refetch };
}
