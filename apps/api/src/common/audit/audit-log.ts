/** Where moderators' writes are recorded. Moderation provides it, so that other features need not import that. */
export abstract class AuditLog {
  abstract record(moderatorId: string, entry: { action: string; subject?: string }): Promise<unknown>;
}
