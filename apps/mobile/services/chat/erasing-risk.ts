import { command } from './engine-link';
import { chatSession, roomViews } from './state';
import { storedKeysOf } from './stored-keys';

export type ErasingRisk = 'no-passphrase' | 'unsent' | 'unchecked';

/** Sends and backs up what it can. Gives why erasing this device could still lose messages, or null. */
export async function findErasingRisk(memberId: string): Promise<ErasingRisk | null> {
  if (!(await storedKeysOf(memberId).exist())) return null;
  const unsent = () => command('countUnsent')();
  // It fails when the engine cannot run here, as in a second browser tab.
  if ((await unsent().catch(() => null)) === null) return 'unchecked';
  const isBackedUp = await command('sync')().then(
    () => true,
    () => false,
  );
  const { keys } = chatSession.get();
  const hasHistory = roomViews.get().size > 0 && keys !== 'needs-recovery';
  if (hasHistory && keys === 'needs-passphrase') return 'no-passphrase';
  if ((await unsent()) > 0) return 'unsent';
  return hasHistory && !isBackedUp ? 'unchecked' : null;
}
