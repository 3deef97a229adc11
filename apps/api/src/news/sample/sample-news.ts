import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock, HOUR } from '../../common/clock';
import { SampleContent } from '../../common/sample-content';
import { Sources } from '../sources/sources';
import { NO_HINTS } from '../stories/assess';
import { Ingestion } from '../stories/ingestion';
import { SAMPLE_STORIES } from './sample-stories';

@Injectable()
export class SampleNews implements OnModuleInit {
  constructor(
    private readonly sampleContent: SampleContent,
    private readonly sources: Sources,
    private readonly ingestion: Ingestion,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.sampleContent.add({ name: 'news', order: 1, load: () => this.load() });
  }

  private async load(): Promise<void> {
    for (const [name, stories] of Object.entries(SAMPLE_STORIES)) {
      const id = await this.sources.add({ name, url: null, hints: NO_HINTS, isMixed: false, isSample: true });
      const entries = stories.map(([hoursAgo, headline, summary], index) => ({
        headline,
        summary,
        // example.com is reserved for samples, and answers with a page that says so.
        url: `https://example.com/?sample=${encodeURIComponent(name)}-${index}`,
        publishedAt: this.clock.fromNow(-hoursAgo * HOUR),
        guid: null,
        imageUrl: null,
        categories: [],
      }));
      await this.ingestion.store(id, entries);
    }
  }
}
