import type { ViewToken } from '@shopify/flash-list';
import { useCallback, useEffect, useState } from 'react';
import { useIsScreenActive } from '../../../hooks/navigation/use-is-screen-active';
import { usePlatform } from '../../../hooks/app/use-platform';
import { useSession } from '../../../hooks/session/use-session';
import { useToast } from '../../../hooks/feedback/use-toast';
import type { DuplicateGroup } from '../../../lib/catalog/duplicates/duplicate-groups';
import type { Item } from '../../../lib/vault';
import { haveSameDetails } from '../../../services/duplicates/compare-details';
import { findMostEditedCopy } from '../../../services/duplicates/find-most-edited-copy';
import type { PhotoSource } from '../../../services/media/decode-photo';
import { defineSessionState } from '../../../services/session/session-state';
import type { VaultSession } from '../../../services/session/vault-session';
import type { DuplicateRow } from './duplicate-rows';
import { startEffectOperation } from './start-effect-operation';

/** The properties of a group that require reading its blobs. */
interface GroupAnalysis {
  /** Of an exact group. */
  readonly mostEditedItem?: Item;
  /** Of a similar group. */
  readonly hasSameDetails?: boolean | null;
}

const getComparisonCache = defineSessionState(() => new Map<string, boolean | null>());

async function analyzeGroup(
  session: VaultSession,
  source: PhotoSource,
  { type, items }: DuplicateGroup,
): Promise<GroupAnalysis> {
  return type === 'exact'
    ? { mostEditedItem: await findMostEditedCopy(session, items, source.signal) }
    : { hasSameDetails: await haveSameDetails(source, items, getComparisonCache(session)) };
}

interface GroupAnalysisState {
  readonly analyses: ReadonlyMap<DuplicateGroup, GroupAnalysis>;
  readonly onViewableItemsChanged: (event: { viewableItems: ViewToken<DuplicateRow>[] }) => void;
}

/** Inspects the groups that have a row on screen. */
export function useGroupAnalysis(rows: readonly DuplicateRow[]): GroupAnalysisState {
  const session = useSession();
  const { mediaDecoder } = usePlatform();
  const { showError } = useToast();
  const isScreenActive = useIsScreenActive();
  const [analyses, setAnalyses] = useState(new Map<DuplicateGroup, GroupAnalysis>());
  const [visibleIndices, setVisibleIndices] = useState<readonly number[]>([]);
  const onViewableItemsChanged = useCallback<GroupAnalysisState['onViewableItemsChanged']>(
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
          const analysis = await analyzeGroup(session, source, group);
          setAnalyses((current) => new Map(current).set(group, analysis));
        }
      },
      showError,
    );
  }, [isScreenActive, mediaDecoder, rows, session, showError, visibleIndices]);

  return { analyses, onViewableItemsChanged };
}
