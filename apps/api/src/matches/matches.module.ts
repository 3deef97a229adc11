import { Module } from '@nestjs/common';
import { ProjectsModule } from '../projects/projects.module';
import { Candidates } from './candidates';
import { MatchJobs } from './match-jobs';
import { MatchLists } from './match-lists';
import { MatchMarks } from './match-marks';
import { MatchReader } from './match-reader';
import { MatchesController } from './matches.controller';
import { NightlyMatching } from './nightly-matching';

@Module({
  imports: [ProjectsModule],
  controllers: [MatchesController],
  providers: [Candidates, MatchJobs, MatchLists, MatchMarks, MatchReader, NightlyMatching],
})
export class MatchesModule {}
