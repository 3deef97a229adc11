import type { ReportTarget } from '@investor-network/contract/safety';
import { Injectable } from '@nestjs/common';

/** What a moderator sees of a reported thing. */
export interface ReportedContent {
  /** Null for a remote or deleted author. */
  ownerId: string | null;
  title: string;
  text: string;
  imageUrls?: string[];
  /** Its screen in the app. */
  path: string;
  /** Other members cannot see it now, so they cannot report it. An earlier report can still have it removed. */
  isHidden?: boolean;
}

export interface Reportable {
  /** All of its text and pictures, which a report keeps as evidence. Nothing if it is gone or removed. */
  describe(id: string): Promise<ReportedContent | undefined>;
  /** Takes it down, inside the moderator's transaction. Moderation tells the owner the reason. */
  remove?(id: string, reason: string): Promise<void>;
}

/** Each feature registers what can be reported, so that moderation imports none of them. */
@Injectable()
export class Reportables {
  private readonly byType = new Map<ReportTarget, Reportable>();

  register(type: ReportTarget, reportable: Reportable): void {
    this.byType.set(type, reportable);
  }

  of(type: ReportTarget): Reportable | undefined {
    return this.byType.get(type);
  }
}
