import { Module } from '@nestjs/common';
import { FeedModule } from '../feed/feed.module';
import { NoticesModule } from '../notices/notices.module';
import { ReportsModule } from '../reports/reports.module';
import { FreeSlots } from './free-slots';
import { ListingReminders } from './listing-reminders';
import { Listings } from './listings';
import { LiveProjects } from './live-projects';
import { OwnProjects } from './own-projects';
import { ProjectBrowsing } from './project-browsing';
import { ProjectEditing } from './project-editing';
import { ProjectRecords } from './project-records';
import { ProjectRegistrations } from './project-registrations';
import { ProjectsController } from './projects.controller';
import { SampleListings } from './sample-listings';

@Module({
  imports: [FeedModule, NoticesModule, ReportsModule],
  controllers: [ProjectsController],
  providers: [
    FreeSlots,
    ListingReminders,
    Listings,
    LiveProjects,
    OwnProjects,
    ProjectBrowsing,
    ProjectEditing,
    ProjectRecords,
    ProjectRegistrations,
    SampleListings,
  ],
  exports: [Listings, LiveProjects, ProjectRecords],
})
export class ProjectsModule {}
