import type { NewsCard, PostCard, ProjectCard } from '@investor-network/contract/feed';
import type { Tags } from '@investor-network/contract/vocabulary';

interface Indexed extends Tags {
  /** The record's own id. */
  id: string;
  /** Fixed by the first put. Only a project moves, when a new listing period gives it a later date. */
  publishedAt: Date;
  /** All the plain text that a search should find it by. */
  text: string;
}

export interface IndexedNews extends Indexed {
  kind: 'news';
  /** One for each source that carries the story, the leading one first. A reader sees the first that is not muted. */
  cards: Omit<NewsCard, 'alsoInCount'>[];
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
}

export type IndexItem = IndexedNews | IndexedPost | IndexedProject;
