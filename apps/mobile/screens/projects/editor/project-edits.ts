import type { OwnProject } from '@investor-network/contract/projects';
import { api } from '@/services/api';
import { hasStatus } from '@/services/api-error';
import { draftsOf } from '@/services/drafts';
import { oneAtATime } from '@/services/one-at-a-time';
import { createStore } from '@/services/store';
import { showChanged } from '../queries';
import { checkDraft, differingFields, type DraftFields, type ProjectForm } from './project-form';

/** What was typed into a project on this device. */
export interface Edit {
  form: ProjectForm;
  /** The server's revision that it builds on. Null until the server has the project. */
  revision: number | null;
  /** Only drafts are sent unasked. Changes to a listing wait for Save. */
  isDraft: boolean;
  /** The server has all of it. */
  isSaved: boolean;
  /** Sent without an answer. It is sent again first, so that our own write is not taken for another device's. */
  unanswered?: Partial<DraftFields>;
  /** What another device stored meanwhile. Nothing is sent until the member chooses. */
  conflict?: OwnProject;
  /** Deleted or removed meanwhile. */
  isGone?: boolean;
}

type Edits = Record<string, Edit | undefined>;

const STORAGE_NAME = 'project-edits';

/** One member's project edits: kept on the device at every keystroke, until the server has them. */
class ProjectEdits {
  /** Null until they are read from the device. */
  readonly store = createStore<Edits | null>(null);
  readonly loaded: Promise<void>;
  readonly device;
  private readonly inTurnOnDevice = oneAtATime();
  private readonly inTurnOnServer = oneAtATime();

  constructor(memberId: string) {
    this.device = draftsOf(memberId);
    this.loaded = this.device.read<Edits>(STORAGE_NAME).then((edits) => this.store.set(edits ?? {}));
  }

  get(id: string): Edit | undefined {
    return this.store.get()?.[id];
  }

  /** Without an edit, forgets it. */
  async keep(id: string, edit: Edit | undefined): Promise<void> {
    this.store.set({ ...this.store.get(), [id]: edit });
    // Read again, because another browser tab may hold other projects' edits.
    await this.inTurnOnDevice(async () => {
      const stored = await this.device.read<Edits>(STORAGE_NAME);
      await this.device.write(STORAGE_NAME, { ...stored, [id]: edit?.isSaved ? undefined : edit });
    });
  }

  /** Sends the edit. It ends as saved, in conflict or gone; any other failure is thrown and it stays unsent. */
  send(id: string): Promise<void> {
    return this.inTurnOnServer(() => this.sendNow(id, false));
  }

  /** Waits for a save that is under way, which would otherwise bring the project back. */
  deleteProject(id: string): Promise<void> {
    return this.inTurnOnServer(async () => {
      const edit = this.get(id);
      const wasNeverSent = edit?.revision === null && !edit.unanswered;
      if (!wasNeverSent) await this.unlessGone(id, () => api.delete(`/projects/${id}`));
      await this.keep(id, undefined);
    });
  }

  async sendWaitingDrafts(): Promise<void> {
    await this.loaded;
    for (const [id, edit] of Object.entries(this.store.get() ?? {})) {
      if (edit?.isDraft && !edit.isSaved) await this.sendDraft(id).catch(() => undefined);
    }
  }

  /** For sending unasked. A draft that was published elsewhere meanwhile is left for the member to review. */
  async sendDraft(id: string): Promise<void> {
    try {
      await this.inTurnOnServer(() => this.sendNow(id, true));
    } catch (error) {
      if (!hasStatus(error, 409) || error.code !== 'not_draft') throw error;
      await this.change(id, { isDraft: false, unanswered: undefined });
    }
  }

  private async change(id: string, change: Partial<Edit>): Promise<void> {
    const edit = this.get(id);
    if (edit) await this.keep(id, { ...edit, ...change });
  }

  private async sendNow(id: string, onlyIfDraft: boolean): Promise<void> {
    const unanswered = this.get(id)?.unanswered;
    if (unanswered) await this.write(id, unanswered, onlyIfDraft);

    const edit = this.get(id);
    if (!edit || edit.isSaved || edit.conflict || edit.isGone) return;
    const { valid, isValid } = checkDraft(edit.form);
    const isStored = await this.write(id, valid, onlyIfDraft);
    if (isStored && isValid && this.get(id)?.form === edit.form) await this.change(id, { isSaved: true });
  }

  private async write(id: string, fields: Partial<DraftFields>, onlyIfDraft: boolean): Promise<boolean> {
    await this.change(id, { unanswered: fields });
    const stored = await this.unlessGone(id, () => this.request(id, fields, onlyIfDraft));
    if (!stored) return false;
    const isOurs = differingFields(fields, stored).length === 0;
    await this.change(id, {
      unanswered: undefined,
      ...(isOurs ? { revision: stored.revision } : { conflict: stored }),
    });
    showChanged(stored);
    return isOurs;
  }

  /** Gives what the server now holds, which is another device's version if ours was refused. */
  private async request(id: string, fields: Partial<DraftFields>, onlyIfDraft: boolean): Promise<OwnProject> {
    const revision = this.get(id)?.revision;
    try {
      return await (revision == null
        ? api.post<OwnProject>('/projects', { id, ...fields })
        : api.patch<OwnProject>(`/projects/${id}`, { revision, onlyIfDraft, ...fields }));
    } catch (error) {
      if (hasStatus(error, 409) && error.code === 'edit_conflict')
        return api.get<OwnProject>(`/projects/${id}`);
      if (hasStatus(error, 400)) await this.change(id, { unanswered: undefined });
      throw error;
    }
  }

  private async unlessGone<Result>(id: string, request: () => Promise<Result>): Promise<Result | undefined> {
    try {
      return await request();
    } catch (error) {
      if (!hasStatus(error, 404) && !hasStatus(error, 410)) throw error;
      await this.change(id, { isGone: true, unanswered: undefined });
      return undefined;
    }
  }
}

let current: { memberId: string; edits: ProjectEdits } | undefined;

export function projectEditsOf(memberId: string): ProjectEdits {
  if (current?.memberId !== memberId || current.edits.device.wereRemoved())
    current = { memberId, edits: new ProjectEdits(memberId) };
  return current.edits;
}
