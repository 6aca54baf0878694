import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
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
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { useOverlays } from '../../hooks/use-overlays';
import { useStore } from '../../hooks/use-store';
import { formatCount, formatNumber } from '../../lib/text/format';
import type { ImportJob } from '../../services/import/import-job';
import { ImportRow } from './ImportRow';

interface JobResult {
  readonly deletedCount: number;
  readonly keptIndices: readonly number[];
  readonly missingIndices: readonly number[];
}

function getJobResult(job: ImportJob): JobResult {
  const deletedCount = job.findEntryIndices(
    ({ originalOutcome }) => originalOutcome === 'deleted',
  ).length;
  const hasOutcomes = job.getEntries().some(({ originalOutcome }) => originalOutcome);
  return {
    deletedCount,
    keptIndices: job.findEntryIndices(
      ({ originalOutcome }) => hasOutcomes && originalOutcome !== 'deleted',
    ),
    missingIndices: job.findEntryIndices(
      ({ status }) => status === 'failed' || status === 'waiting',
    ),
  };
}

interface ImportListProps {
  readonly job: ImportJob;
  readonly isImporting: boolean;
  readonly isDeleting: boolean;
  readonly header: ReactNode;
}

export function ImportList({
  job,
  isImporting,
  isDeleting,
  header,
}: ImportListProps): ReactElement {
  const entryCount = useSyncExternalStore(job.subscribe, () => job.getEntries().length);
  const allIndices = useMemo(
    () => Array.from({ length: entryCount }, (_, index) => index),
    [entryCount],
  );
  const isBusy = isImporting || isDeleting;
  const result = useMemo(() => (isBusy ? null : getJobResult(job)), [isBusy, job]);
  const [selectedLabel, setSelectedLabel] = useState('All');
  const cardsHeight = useStore(useOverlays().cardsHeight);
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<number>>(null);

  useEffect(() => {
    // The result is in the list's header.
    if (!isBusy) listRef.current?.scrollToTop({ animated: false });
  }, [isBusy]);

  const allFilter = { label: 'All', entryIndices: allIndices };
  const partialFilters = [
    { label: 'Not imported', entryIndices: result?.missingIndices ?? [] },
    { label: 'Still on phone', entryIndices: result?.keptIndices ?? [] },
  ].filter(({ entryIndices }) => entryIndices.length > 0 && entryIndices.length < entryCount);
  const selectedFilter = partialFilters.find(({ label }) => label === selectedLabel) ?? allFilter;

  const listHeader = (
    <View className="gap-2 px-4 pb-2">
      {header}
      {job.damagedItemIds.size > 0 && (
        <Notice
          variant="danger"
          message="The drive did not return what was written to it, and may be faulty. Keep your originals and run Check vault."
        />
      )}
      {result && result.deletedCount + result.keptIndices.length > 0 && (
        <Notice
          icon="smartphone"
          message={`${formatCount(result.deletedCount, 'original')} deleted${
            result.keptIndices.length > 0
              ? `, ${formatNumber(result.keptIndices.length)} still on the phone`
              : ''
          }`}
        />
      )}
      {partialFilters.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2">
          {[allFilter, ...partialFilters].map((filter) => (
            <Chip
              key={filter.label}
              label={`${filter.label} ${formatNumber(filter.entryIndices.length)}`}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedLabel(filter.label)}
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
      renderItem={({ item }) => <ImportRow job={job} entryIndex={item} isRunning={isImporting} />}
      ListHeaderComponent={listHeader}
      contentContainerStyle={{ paddingBottom: cardsHeight + (isBusy ? insets.bottom : 0) }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
