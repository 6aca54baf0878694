import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../components/controls/Chip';
import { Notice } from '../../components/feedback/Notice';
import { CardsHeightContext } from '../../components/feedback/CardsSpacer';
import { t } from '../../messages/translate';
import type { ImportJob } from '../../services/import/import-job';
import type { ImportRecord } from '../../services/import/import-operation';
import { getJobResult, ImportNotices } from './ImportNotices';
import { ImportRow } from './ImportRow';

interface EntryFilter {
  readonly kind: 'all' | 'missing' | 'kept' | 'external';
  readonly entryIndices: readonly number[];
}

interface ImportListProps {
  readonly job: ImportJob;
  readonly status: ImportRecord['status'];
  /** Also true while the originals are checked or deleted. */
  readonly isBusy: boolean;
  readonly header: ReactNode;
}

export function ImportList({ job, status, isBusy, header }: ImportListProps): ReactElement {
  const entryCount = useSyncExternalStore(job.subscribe, () => job.getEntries().length);
  const allIndices = useMemo(
    () => Array.from({ length: entryCount }, (_, index) => index),
    [entryCount],
  );
  const result = useMemo(() => (isBusy ? null : getJobResult(job)), [isBusy, job]);
  const [selectedKind, setSelectedKind] = useState<EntryFilter['kind']>('all');
  const cardsHeight = useContext(CardsHeightContext);
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<number>>(null);

  useEffect(() => {
    // The result is in the list's header.
    if (!isBusy) listRef.current?.scrollToTop({ animated: false });
  }, [isBusy]);

  const allFilter: EntryFilter = { kind: 'all', entryIndices: allIndices };
  const partialFilters = (['missing', 'kept', 'external'] as const)
    .map((kind): EntryFilter => ({ kind, entryIndices: result?.[`${kind}Indices`] ?? [] }))
    .filter(({ entryIndices }) => entryIndices.length > 0 && entryIndices.length < entryCount);
  const selectedFilter = partialFilters.find(({ kind }) => kind === selectedKind) ?? allFilter;

  const listHeader = (
    <View className="gap-2 px-4 pb-2">
      {header}
      {job.hasFailedReadBack && (
        <Notice variant="danger" message={t('importing.deletion.readBackFailed')} />
      )}
      {result && <ImportNotices result={result} isFinished={status === 'finished'} />}
      {partialFilters.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {[allFilter, ...partialFilters].map((filter) => (
            <Chip
              key={filter.kind}
              label={t(`importing.filters.${filter.kind}`, {
                fileCount: filter.entryIndices.length,
              })}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedKind(filter.kind)}
            />
          ))}
        </View>
      )}
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      tabIndex={0}
      data={selectedFilter.entryIndices}
      keyExtractor={String}
      renderItem={({ item }) => (
        <ImportRow job={job} entryIndex={item} isRunning={status === 'running'} />
      )}
      ListHeaderComponent={listHeader}
      contentContainerStyle={{ paddingBottom: cardsHeight + (isBusy ? insets.bottom : 0) }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
