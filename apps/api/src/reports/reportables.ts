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
}

export interface Reportable {
  /** Nothing if it is gone, removed or was never shown to other members. */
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
