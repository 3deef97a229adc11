/** Where moderators' writes are recorded. Moderation provides it, so that other features need not import that. */
export abstract class AuditLog {
  /** A null `moderatorId` stands for the operator's command line. */
  abstract record(
    moderatorId: string | null,
    entry: { action: string; subject?: string; memberId?: string; reason?: string },
  ): Promise<unknown>;
}
