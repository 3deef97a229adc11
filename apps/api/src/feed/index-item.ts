import type { NewsEvent } from '@investor-network/contract/events';
import type { FeedCompany, NewsCard, PostCard } from '@investor-network/contract/feed';
import type { EndedProjectCard, ProjectCard } from '@investor-network/contract/project-card';
import type { FineTags } from '@investor-network/contract/vocabulary';

/** A sector's industry and a country's region are added if they are missing. */
interface Indexed extends Partial<FineTags> {
  /** The record's own id. */
  id: string;
  /** Fixed by the first put. Only a project moves, when a new listing period gives it a later date. */
  publishedAt: Date;
  /** The plain text that a search should find it by, a field to a line. The feed adds who wrote it. */
  text: string;
}

export interface IndexedNews extends Indexed {
  kind: 'news';
  /** One for each source that carries the story, the leading one first. A reader sees the first that is not muted. */
  cards: NewsCard[];
  companies?: FeedCompany[];
  /** What a follow should match, from all its reports. */
  nameKeys?: string[];
  event?: NewsEvent | null;
  /** A report has just come in, and not with its source's first reading. Only then can the story raise alerts. */
  isFresh?: boolean;
}

export interface IndexedPost extends Indexed {
  kind: 'post';
  authorId: string | null;
  card: PostCard;
}

export interface IndexedProject extends Indexed {
  kind: 'project';
  ownerId: string;
  expiresAt: Date;
  card: ProjectCard;
  /** What those who saved it see from `expiresAt` on. By default, only the title. */
  endedCard?: EndedProjectCard;
}

export type IndexItem = IndexedNews | IndexedPost | IndexedProject;
