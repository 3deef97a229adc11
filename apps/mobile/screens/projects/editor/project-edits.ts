import { t } from 'i18next';
import pLimit from 'p-limit';
import type { DraftFields } from '@investor-network/contract/project-fields';
import { EDIT_CONFLICT, projectRoutes, type OwnProject } from '@investor-network/contract/projects';
import { toast } from '@/components/toast';
import { call } from '@/services/api';
import { ApiError, hasStatus, isUnreachable } from '@/services/api-error';
import { draftsOf } from '@/services/drafts';
import { pickFields } from '@/services/merge-fields';
import { createStore } from '@/services/store';
import { readOwnProject, refreshProjectLists, showChanged } from '../queries';
import { devicePicturesIn, dropPicturesLeftOut, uploadPicture, withPictureReplaced } from './device-pictures';
import { isSaved, rebased, restoredEdit, unsentFields, type Edit } from './edit';
import { checkDraft } from './project-form';

type Edits = Record<string, Edit | undefined>;

const STORAGE_NAME = 'project-edits';
/** Each try after the first follows a merge with what another device has just saved. */
const MOST_TRIES = 4;

const isRefusedAs = (error: unknown, code: string) => error instanceof ApiError && error.code === code;
const isGone = (error: unknown) => hasStatus(error, 404) || hasStatus(error, 410);
const isPassing = (error: unknown) =>
  isUnreachable(error) || (error instanceof ApiError && error.status >= 500);

/** One member's project edits: kept on the device at every keystroke, until the server has them. */
class ProjectEdits {
  /** Null until they are read from the device. */
  readonly store = createStore<Edits | null>(null);
  /** Why a draft's last automatic save failed, by project. */
  readonly failures = createStore<Record<string, unknown>>({});
  readonly device;
  private readonly loaded: Promise<void>;
  private readonly deviceQueue = pLimit(1);
  private readonly serverQueue = pLimit(1);

  constructor(memberId: string) {
    this.device = draftsOf(memberId);
    this.loaded = this.device.read<Record<string, Edit>>(STORAGE_NAME).then((kept) => {
      const edits = Object.entries(kept ?? {}).map(([id, edit]) => [id, restoredEdit(edit)] as const);
      this.store.set(Object.fromEntries(edits));
    });
  }

  get(id: string): Edit | undefined {
    return this.store.get()?.[id];
  }

  /** Without an edit, forgets it. */
  async keep(id: string, edit: Edit | undefined): Promise<void> {
    const before = this.get(id);
    this.store.set({ ...this.store.get(), [id]: edit });
    // Read again, because another browser tab may hold other projects' edits.
    await this.deviceQueue(async () => {
      const stored = await this.device.read<Edits>(STORAGE_NAME);
      await this.device.write(STORAGE_NAME, { ...stored, [id]: edit && !isSaved(edit) ? edit : undefined });
    });
    await dropPicturesLeftOut(before?.form, edit?.form);
  }

  /** Takes in a version that the app has read, unless the edit is already on it or on a later one. */
  follow(project: OwnProject): Promise<void> {
    return this.serverQueue(() =>
      this.change(project.id, (edit) =>
        project.revision > (edit.revision ?? 0) ? rebased(edit, project) : edit,
      ),
    );
  }

  /** Whether this device already has the revision, once a save that is under way has its answer. */
  isAt(id: string, revision: number): Promise<boolean> {
    return this.serverQueue(() => (this.get(id)?.revision ?? 0) >= revision);
  }

  /** Reads the server's version and takes it in. */
  refresh(id: string): Promise<void> {
    return this.serverQueue(() => this.unlessGone(id, async () => this.adopt(await readOwnProject(id))));
  }

  /** Sends the edit. It ends as saved, in conflict or gone; any other failure is thrown and it stays unsent. */
  send(id: string): Promise<void> {
    return this.serverQueue(() => this.unlessGone(id, () => this.sendNow(id, false)));
  }

  /** For sending unasked. A draft that was published elsewhere meanwhile is left for the member to review. */
  async sendDraft(id: string): Promise<void> {
    const failure = await this.serverQueue(async () => {
      const edit = this.get(id);
      if (edit?.isDeleted) await this.deleteIfUnchanged(id, edit);
      else if (edit?.isDraft && !isSaved(edit)) await this.unlessGone(id, () => this.sendNow(id, true));
    }).catch((error: unknown) => error);
    this.failures.set({ ...this.failures.get(), [id]: failure });
  }

  async sendWaitingDrafts(): Promise<void> {
    await this.loaded;
    for (const id of Object.keys(this.store.get() ?? {})) await this.sendDraft(id);
  }

  /** Sends again what failed for a reason that passes. */
  async retryDrafts(): Promise<void> {
    if (this.serverQueue.activeCount > 0) return;
    for (const [id, failure] of Object.entries(this.failures.get()))
      if (isPassing(failure)) await this.sendDraft(id);
  }

  /** Waits for a save that is under way, which would otherwise bring the project back. A draft can go offline too. */
  deleteProject(id: string, shown: Edit): Promise<void> {
    return this.serverQueue(async () => {
      const edit = this.get(id) ?? shown;
      try {
        if (edit.revision !== null || edit.unanswered) await call(projectRoutes.delete, { params: { id } });
      } catch (error) {
        if (isUnreachable(error) && edit.isDraft && shown.isDraft) {
          this.failures.set({ ...this.failures.get(), [id]: error });
          return this.keep(id, { ...edit, isDeleted: true });
        }
        if (!isGone(error)) throw error;
      }
      await this.keep(id, undefined);
    });
  }

  /** A deletion that had to wait must not take what another device has written or published since. */
  private async deleteIfUnchanged(id: string, edit: Edit): Promise<void> {
    await this.unlessGone(id, async () => {
      const project = await readOwnProject(id);
      const ownRevisions = (edit.revision ?? 0) + (edit.unanswered ? 1 : 0);
      if (project.state === 'draft' && project.revision <= ownRevisions)
        await call(projectRoutes.delete, { params: { id } });
      else toast.info(t('projects.editor.notDeleted', { title: project.title }));
    });
    await this.keep(id, undefined);
    void refreshProjectLists();
  }

  private async change(id: string, change: (edit: Edit) => Edit): Promise<void> {
    const edit = this.get(id);
    if (edit) await this.keep(id, change(edit));
  }

  private async adopt(project: OwnProject): Promise<void> {
    await this.change(project.id, (edit) => rebased(edit, project));
    showChanged(project);
  }

  private async sendNow(id: string, onlyIfDraft: boolean): Promise<void> {
    // What became of the earlier write is read, never sent again: it may hold words that were taken back since.
    if (this.get(id)?.unanswered) await this.settleUnanswered(id);
    await this.uploadPictures(id);
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const edit = this.get(id);
      if (!edit || edit.conflicts || edit.isGone || (onlyIfDraft && !edit.isDraft)) return;
      const { read, sendable } = checkDraft(edit.form);
      const names = unsentFields(edit).filter((name) => sendable.includes(name));
      if (names.length === 0 && edit.revision !== null && !edit.hasLaterChanges) return;
      if (await this.write(id, edit, pickFields(read, names), onlyIfDraft)) return;
    }
  }

  private async settleUnanswered(id: string): Promise<void> {
    try {
      await this.adopt(await readOwnProject(id));
    } catch (error) {
      if (!isGone(error) || this.get(id)?.revision !== null) throw error;
      await this.change(id, (edit) => ({ ...edit, unanswered: undefined }));
    }
  }

  private async uploadPictures(id: string): Promise<void> {
    const edit = this.get(id);
    for (const picture of edit ? devicePicturesIn(edit.form) : []) {
      const uploadId = await uploadPicture(picture);
      await this.change(id, (now) => ({ ...now, form: withPictureReplaced(now.form, picture, uploadId) }));
    }
  }

  /** False if the server had another version, which is now merged in. */
  private async write(id: string, edit: Edit, changes: Partial<DraftFields>, onlyIfDraft: boolean) {
    const { revision, form, hasLaterChanges } = edit;
    const fields = revision === null ? { currency: form.currency, ...changes } : changes;
    await this.change(id, (now) => ({ ...now, unanswered: fields }));
    try {
      const stored = await (revision === null
        ? call(projectRoutes.create, { body: { ...fields, id } })
        : call(projectRoutes.edit, {
            params: { id },
            body: { ...fields, revision, onlyIfDraft, ...(hasLaterChanges && { laterChanges: null }) },
          }));
      await this.change(id, (now) => ({ ...now, hasLaterChanges: undefined }));
      await this.adopt(stored);
      return revision !== null || stored.revision === 1;
    } catch (error) {
      if (!isPassing(error)) await this.change(id, (now) => ({ ...now, unanswered: undefined }));
      if (!isRefusedAs(error, EDIT_CONFLICT) && !isRefusedAs(error, 'not_draft')) throw error;
      await this.adopt(await readOwnProject(id));
      return false;
    }
  }

  private async unlessGone(id: string, work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      if (!isGone(error) && !isRefusedAs(error, 'project_removed')) throw error;
      await this.change(id, (edit) => ({ ...edit, isGone: true, unanswered: undefined }));
    }
  }
}

let current: { memberId: string; edits: ProjectEdits } | undefined;

export function projectEditsOf(memberId: string): ProjectEdits {
  if (current?.memberId !== memberId || current.edits.device.wereRemoved())
    current = { memberId, edits: new ProjectEdits(memberId) };
  return current.edits;
}
