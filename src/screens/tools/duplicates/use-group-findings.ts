import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useState } from 'react';
import { useIsScreenActive } from '../../../hooks/navigation/use-is-screen-active';
import { usePlatform } from '../../../hooks/app/use-platform';
import { useSession } from '../../../hooks/session/use-session';
import { useToast } from '../../../hooks/feedback/use-toast';
import type { DuplicateGroup } from '../../../lib/catalog/duplicates/duplicate-groups';
import type { Item } from '../../../lib/vault';
import { haveSameDetails } from '../../../services/duplicates/compare-details';
import { findOrganizedCopy } from '../../../services/duplicates/find-organized-copy';
import type { PhotoSource } from '../../../services/media/decode-photo';
import { defineSessionState } from '../../../services/session/session-state';
import type { VaultSession } from '../../../services/session/vault-session';
import type { DuplicateRow } from './duplicate-rows';
import { startEffectOperation } from './start-effect-operation';

/** What only the blobs of a group can tell. */
interface GroupFindings {
  /** Of an exact group. */
  readonly organizedItem?: Item;
  /** Of a similar group. */
  readonly hasSameDetails?: boolean | null;
}

const getComparisonCache = defineSessionState(() => new Map<string, boolean | null>());

async function inspectGroup(
  session: VaultSession,
  source: PhotoSource,
  { type, items }: DuplicateGroup,
): Promise<GroupFindings> {
  return type === 'exact'
    ? { organizedItem: await findOrganizedCopy(session, items, source.signal) }
    : { hasSameDetails: await haveSameDetails(source, items, getComparisonCache(session)) };
}

interface GroupInspection {
  readonly findings: ReadonlyMap<DuplicateGroup, GroupFindings>;
  readonly onViewableItemsChanged: (event: { viewableItems: ViewToken<DuplicateRow>[] }) => void;
}

/** Inspects the groups that have a row on screen. */
export function useGroupFindings(rows: readonly DuplicateRow[]): GroupInspection {
  const session = useSession();
  const { mediaDecoder } = usePlatform();
  const { showError } = useToast();
  const isScreenActive = useIsScreenActive();
  const [findings, setFindings] = useState(new Map<DuplicateGroup, GroupFindings>());
  const [visibleIndices, setVisibleIndices] = useState<readonly number[]>([]);
  const onViewableItemsChanged = useCallback<GroupInspection['onViewableItemsChanged']>(
    ({ viewableItems }) => setVisibleIndices(viewableItems.flatMap(({ index }) => index ?? [])),
    [],
  );

  useEffect(() => {
    if (!isScreenActive) return;
    return startEffectOperation(
      session,
      null,
      async ({ signal }) => {
        const source = { vault: session.vault, mediaDecoder, signal };
        for (const group of new Set(visibleIndices.flatMap((index) => rows[index]?.group ?? []))) {
          const groupFindings = await inspectGroup(session, source, group);
          setFindings((current) => new Map(current).set(group, groupFindings));
        }
      },
      showError,
    );
  }, [isScreenActive, mediaDecoder, rows, session, showError, visibleIndices]);

  return { findings, onViewableItemsChanged };
}
