import type { QuotedNews } from '@investor-network/contract/feed';
import type { RemoteActor } from '@investor-network/contract/posts';
import type { UploadedImage } from '@investor-network/contract/uploads';
import type { Country, Industry, Region, Sector, Topic } from '@investor-network/contract/vocabulary';
import { Column, Entity, PrimaryColumn } from 'typeorm';

/** A post, or a comment on one. A deleted one keeps an emptied row, so that sending it again cannot revive it. */
@Entity('posts')
export class PostRecord {
  @PrimaryColumn('uuid') id!: string;
  /** Set on a comment. */
  @Column('uuid', { nullable: true }) inReplyTo!: string | null;
  /** Null for a remote author, and once the account is deleted. */
  @Column('uuid', { nullable: true }) authorId!: string | null;
  @Column('uuid', { nullable: true }) clientId!: string | null;
  /** A hash of what was sent with `clientId`. */
  @Column('text', { nullable: true }) fingerprint!: string | null;
  @Column('jsonb', { nullable: true }) remoteActor!: RemoteActor | null;
  /** A remote comment's id on its own server. */
  @Column('text', { nullable: true }) remoteId!: string | null;
  @Column('text') body!: string;
  @Column('jsonb') images!: UploadedImage[];
  @Column('text', { array: true }) industries!: Industry[];
  @Column('text', { array: true }) sectors!: Sector[];
  @Column('text', { array: true }) regions!: Region[];
  @Column('text', { array: true }) countries!: Country[];
  @Column('text', { array: true }) topics!: Topic[];
  /** The story as it was when quoted. */
  @Column('jsonb', { nullable: true }) quotedNews!: QuotedNews | null;
  @Column('uuid', { nullable: true }) projectId!: string | null;
  @Column('text', { nullable: true }) projectTitle!: string | null;
  @Column('boolean') federate!: boolean;
  @Column('text') state!: 'visible' | 'deleted' | 'removed';
  @Column('timestamptz') createdAt!: Date;
}
