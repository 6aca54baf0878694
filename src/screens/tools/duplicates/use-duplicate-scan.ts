import { useEffect, useState } from 'react';
import { useSession } from '../../../hooks/session/use-session';
import { useVaultIndex } from '../../../hooks/vault/use-vault-index';
import type { DuplicateGroup } from '../../../lib/catalog/duplicates/duplicate-groups';
import { findDuplicates, refreshDuplicates } from '../../../services/duplicates/find-duplicates';
import { startEffectOperation } from './start-effect-operation';

const NO_GROUPS: readonly DuplicateGroup[] = [];

interface DuplicateScan {
  /** Follows the vault, so that a resolved group disappears and Undo brings it back. */
  readonly groups: readonly DuplicateGroup[];
  readonly status: 'running' | 'complete' | 'stopped';
  /** Why the scan stopped, or null. */
  readonly error: unknown;
  readonly restartScan: () => void;
}

/** Scans while the component is mounted. */
export function useDuplicateScan(): DuplicateScan {
  const session = useSession();
  const items = useVaultIndex((index) => index.items);
  const [foundGroups, setFoundGroups] = useState<readonly DuplicateGroup[]>();
  const [groups, setGroups] = useState<readonly DuplicateGroup[]>();
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (error !== null) return;
    return startEffectOperation(
      session,
      'comparingPhotos',
      (context) => findDuplicates(session.vault, context).then(setFoundGroups),
      setError,
    );
  }, [error, session]);

  useEffect(() => {
    if (!foundGroups) return;
    return startEffectOperation(
      session,
      null,
      ({ signal }) => refreshDuplicates(session.vault, foundGroups, signal).then(setGroups),
      setError,
    );
  }, [foundGroups, items, session]);

  const status = error !== null ? 'stopped' : groups ? 'complete' : 'running';
  return { groups: groups ?? NO_GROUPS, status, error, restartScan: () => setError(null) };
}
