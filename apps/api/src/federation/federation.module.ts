import { Module, type MiddlewareConsumer, type NestModule } from '@nestjs/common';
import express from 'express';
import { JSON_BODY_KILOBYTES } from '../common/http/error.filter';
import { NoticesModule } from '../notices/notices.module';
import { PostsModule } from '../posts/posts.module';
import { ProjectsModule } from '../projects/projects.module';
import { ReportsModule } from '../reports/reports.module';
import { Addresses } from './addresses';
import { BlockedServers } from './blocked-servers';
import { ACTIVITY_TYPES, Documents } from './documents';
import { FederationController } from './federation.controller';
import { ActivityHandlers } from './inbound/activity-handlers';
import { Departures } from './inbound/departures';
import { Followers } from './inbound/followers';
import { Inbox } from './inbound/inbox';
import { InboxMemory } from './inbound/inbox-memory';
import { InboxController } from './inbound/inbox.controller';
import { Likes } from './inbound/likes';
import { RemoteActors } from './inbound/remote-actors';
import { Replies } from './inbound/replies';
import { LocalActors } from './local-actors';
import { Deliveries } from './outbound/deliveries';
import { NotePublisher } from './outbound/note-publisher';
import { ProfilePublisher } from './outbound/profile-publisher';
import { Sources } from './outbound/sources';
import { PersonBlocking } from './person-blocking';
import { ProfileClosing } from './profile-closing';
import { ProjectAnswers } from './project-answers';
import { ProjectReplies } from './project-replies';
import { ActorsController } from './public/actors.controller';
import { DiscoveryController } from './public/discovery.controller';
import { Pages } from './public/pages';
import { RemoteHttp } from './remote-http';
import { RemotePeopleController } from './remote-people.controller';
import { SharedNotes } from './shared-notes';
import { SigningKeys } from './signing-keys';

@Module({
  imports: [NoticesModule, PostsModule, ProjectsModule, ReportsModule],
  controllers: [
    ActorsController,
    DiscoveryController,
    FederationController,
    InboxController,
    RemotePeopleController,
  ],
  providers: [
    ActivityHandlers,
    Addresses,
    BlockedServers,
    Deliveries,
    Departures,
    Documents,
    Followers,
    Inbox,
    InboxMemory,
    Likes,
    LocalActors,
    NotePublisher,
    Pages,
    PersonBlocking,
    ProfileClosing,
    ProfilePublisher,
    ProjectAnswers,
    ProjectReplies,
    RemoteActors,
    RemoteHttp,
    Replies,
    SharedNotes,
    SigningKeys,
    Sources,
  ],
})
export class FederationModule implements NestModule {
  /** A signature covers the body's very bytes. */
  configure(consumer: MiddlewareConsumer): void {
    consumer
      .apply(express.raw({ type: ACTIVITY_TYPES, limit: JSON_BODY_KILOBYTES * 1024 }))
      .forRoutes(InboxController);
  }
}
