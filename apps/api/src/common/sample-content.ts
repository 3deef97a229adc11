import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { Clock } from './clock';
import { Settings } from './settings';

interface SamplePart {
  name: string;
  /** Lower loads first. Members are 0. */
  order: number;
  /** An earlier part that it builds on. Where that was loaded by an earlier start, and so may have changed, this is left out. */
  onlyWith?: string;
  load: () => Promise<unknown>;
}

/** Invented content that makes a first local run look alive. Each part loads once, whole or not at all. */
@Injectable()
export class SampleContent {
  private readonly parts: SamplePart[] = [];

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  get isEnabled(): boolean {
    return !this.settings.isProduction && this.settings.core.SAMPLE_CONTENT;
  }

  add(part: SamplePart): void {
    this.parts.push(part);
  }

  /** Runs `work` with the clock set back. Safe only while loading, when nothing else is running. */
  async inThePast<Result>(milliseconds: number, work: () => Promise<Result>): Promise<Result> {
    this.clock.advance(-milliseconds);
    try {
      return await work();
    } finally {
      this.clock.advance(milliseconds);
    }
  }

  async loadMissing(): Promise<void> {
    if (!this.isEnabled) return;
    const loaded = new Set<string>();
    for (const { name, onlyWith, load } of this.parts.toSorted((a, b) => a.order - b.order)) {
      if (onlyWith && !loaded.has(onlyWith)) continue;
      await this.database.once(`sample ${name}`, () => load().then(() => loaded.add(name)));
    }
  }
}
