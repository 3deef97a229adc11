import { Module } from '@nestjs/common';
import { FeedModule } from '../feed/feed.module';
import { NoticesModule } from '../notices/notices.module';
import { ReportsModule } from '../reports/reports.module';
import { UploadsModule } from '../uploads/uploads.module';
import { DeckFiles } from './decks/deck-files';
import { DeckReaders } from './decks/deck-readers';
import { DecksController } from './decks/decks.controller';
import { FreeSlots } from './free-slots';
import { ListingFigures } from './listing-figures';
import { ListingFunds } from './listing-funds';
import { ListingReminders } from './listing-reminders';
import { Listings } from './listings';
import { LiveProjects } from './live-projects';
import { OwnProjects } from './own-projects';
import { ProjectBrowsing } from './project-browsing';
import { ProjectEditing } from './project-editing';
import { ProjectRecords } from './project-records';
import { ProjectRegistrations } from './project-registrations';
import { ProjectsController } from './projects.controller';
import { LinkPreviews } from './public/link-previews';
import { PublicPagesController } from './public/public-pages.controller';
import { PublicProjects } from './public/public-projects';
import { PublishOffers } from './publish-offers';
import { SampleListings } from './sample/sample-listings';
import { VisitedProjects } from './visited-projects';

@Module({
  imports: [FeedModule, NoticesModule, ReportsModule, UploadsModule],
  controllers: [ProjectsController, DecksController, PublicPagesController],
  providers: [
    DeckFiles,
    DeckReaders,
    FreeSlots,
    LinkPreviews,
    ListingFigures,
    ListingFunds,
    ListingReminders,
    Listings,
    LiveProjects,
    OwnProjects,
    ProjectBrowsing,
    ProjectEditing,
    ProjectRecords,
    ProjectRegistrations,
    PublicProjects,
    PublishOffers,
    SampleListings,
    VisitedProjects,
  ],
  exports: [
    ListingFunds,
    Listings,
    LiveProjects,
    ProjectBrowsing,
    ProjectEditing,
    ProjectRecords,
    VisitedProjects,
  ],
})
export class ProjectsModule {}
