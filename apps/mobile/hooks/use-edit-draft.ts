import { t } from 'i18next';
import { ApiError } from '@/services/api-error';
import { changedFields, mergeFields, pickFields } from '@/services/merge-fields';
import { useSendableDraft } from './use-sendable-draft';

/** `base` is the version that was edited. A draft without one is taken as an edit of the present version. */
type Edit<Fields> = Fields & { base?: Fields };

interface Options<Fields, Result> {
  name: string;
  /** The record's fields, as the app last read them. */
  stored: Fields;
  /** Reads them with a new request, never one already under way, and such that `stored` follows. */
  reread: () => Promise<Fields>;
  /** `changes` holds only the fields that differ from the server's. */
  deliver: (fields: Fields, changes: Partial<Fields>) => Promise<Result>;
}

const merge = <Fields extends object>(edit: Edit<Fields>, stored: Fields) =>
  mergeFields<Fields>({ ...stored, ...edit.base }, { ...stored, ...edit }, stored);

/** Changes to a stored record, kept on the device until they are sent, and merged by field with other devices'. */
export function useEditDraft<Fields extends object, Result>({
  name,
  stored,
  reread,
  deliver,
}: Options<Fields, Result>) {
  const { draft, change, ...kept } = useSendableDraft<Edit<Fields>, Result>({
    name,
    blank: { ...stored, base: stored },
    isEmpty: (edit) => changedFields(stored, merge(edit, stored).merged).length === 0,
    async deliver(edit) {
      const present = await reread();
      const { merged, conflicts } = merge<Fields>(edit, present);
      if (conflicts.length > 0)
        throw new ApiError({ statusCode: 409, code: 'edit_conflict', message: t('drafts.conflict.banner') });
      return deliver(merged, pickFields(merged, changedFields(present, merged)));
    },
  });
  const { merged, conflicts } = merge(draft, stored);

  return {
    ...kept,
    draft: merged,
    /** The fields that sending would change. */
    changed: changedFields(stored, merged),
    /** The fields that another device changed too. Ask with `ConflictSheet`. */
    conflicts,
    change: (fields: Partial<Fields>) =>
      change((edit) => {
        const now = merge(edit, stored);
        return { ...now.merged, ...fields, base: now.base };
      }),
    /** Settles every conflict: the named fields take the other device's value. */
    resolve: (takeTheirs: (keyof Fields & string)[]) =>
      change({ ...merged, ...pickFields(stored, takeTheirs), base: stored }),
  };
}
