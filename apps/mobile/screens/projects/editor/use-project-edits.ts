import { useMe } from '@/context/me';
import { useStore } from '@/services/store';
import { projectEditsOf } from './project-edits';

export function useProjectEdits() {
  const edits = projectEditsOf(useMe().id);
  /** `all` is null until the device has been read. */
  return { edits, all: useStore(edits.store) };
}
