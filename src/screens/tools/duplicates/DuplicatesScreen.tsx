import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ViewOnlyNotice } from '../../../components/items/ViewOnlyNotice';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Separator } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { useIsWritable } from '../../../hooks/use-is-writable';
import { useSheets } from '../../../hooks/use-sheets';
import type { VaultScreenProps } from '../../../hooks/use-vault-navigation';
import {
  selectDuplicatesOf,
  type DuplicateGroup,
} from '../../../lib/catalog/duplicates/duplicate-groups';
import type { KeepChoice } from '../../../lib/catalog/duplicates/inheritance';
import { getTotalBytes } from '../../../lib/numbers';
import { formatBytes, formatCount } from '../../../lib/text/format';
import { getErrorMessage, isInterruption } from '../../../services/error-message';
import { useKeepCopies } from '../use-keep-copies';
import { CopyRow } from './CopyRow';
import {
  createDuplicateRows,
  getGroupKey,
  getKeptItem,
  type DuplicateRow,
  type KeptIds,
} from './duplicate-rows';
import { GroupActions } from './GroupActions';
import { useDuplicateScan } from './use-duplicate-scan';

function getGroupTitle({ type, items }: DuplicateGroup): string {
  return formatCount(items.length, type === 'exact' ? 'identical item' : 'similar photo');
}

/** For example "3 extra copies (4.2 MB)", or null if there is no exact group. */
function describeExtraCopies(exactGroups: readonly DuplicateGroup[]): string | null {
  const copies = exactGroups.flatMap(({ items }) => items.slice(1));
  if (copies.length === 0) return null;
  const sizeBytes = getTotalBytes(copies);
  return `${formatCount(copies.length, 'identical copy', 'identical copies')} (${formatBytes(sizeBytes)})`;
}

export function DuplicatesScreen({ navigation }: VaultScreenProps<'Duplicates'>): ReactElement {
  const { scan, groups, status, error, restartScan } = useDuplicateScan();
  const { isKeeping, applyChoices } = useKeepCopies();
  const { confirmAction } = useSheets();
  const isDisabled = !useIsWritable() || isKeeping;
  const paddingBottom = useSafeAreaInsets().bottom + 120;
  const [keptIds, setKeptIds] = useState<KeptIds>(new Map());
  const rows = useMemo(() => createDuplicateRows(groups), [groups]);
  const exactGroups = useMemo(() => groups.filter(({ type }) => type === 'exact'), [groups]);
  const extraCopies = useMemo(() => describeExtraCopies(exactGroups), [exactGroups]);

  function getChoice(group: DuplicateGroup): KeepChoice | undefined {
    const keptItem = getKeptItem(group, keptIds);
    return (
      keptItem && { keptItem, removedItems: selectDuplicatesOf(keptItem, group.items, scan.graph) }
    );
  }

  async function resolveExactGroups(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Remove ${extraCopies}?`,
      message:
        'The selected copy of each item stays, and takes over favourites and face names. Similar photos are not changed.',
      confirmLabel: 'Move to Recently deleted',
      isDestructive: true,
    });
    if (isConfirmed) await applyChoices(exactGroups.flatMap((group) => getChoice(group) ?? []));
  }

  function renderRow(row: DuplicateRow): ReactElement {
    const { group } = row;
    if (row.type === 'copy') {
      const { item } = row;
      const isFirst = item === group.items[0];
      return (
        <View className={`bg-surface ${isFirst ? 'rounded-t-card pt-1' : ''}`}>
          {!isFirst && <Separator />}
          <CopyRow
            item={item}
            isKept={item === getKeptItem(group, keptIds)}
            isBest={isFirst && group.type === 'similar'}
            onSelect={() => setKeptIds(new Map(keptIds).set(getGroupKey(group), item.id))}
            onOpen={() =>
              navigation.navigate('Viewer', {
                query: { type: 'ids', ids: group.items.map(({ id }) => id) },
                itemId: item.id,
              })
            }
          />
        </View>
      );
    }
    return row.type === 'header' ? (
      <Text role="heading" aria-level={2} variant="label" tone="secondary" className="px-4.5 py-2">
        {getGroupTitle(group)}
      </Text>
    ) : (
      <View className="mb-4 rounded-b-card bg-surface">
        <Separator />
        <GroupActions
          group={group}
          choice={getChoice(group)}
          isDisabled={isDisabled}
          onKeep={(choice) => void applyChoices([choice])}
        />
      </View>
    );
  }

  const stopMessage = isInterruption(error)
    ? 'The search was cancelled before it finished.'
    : `The search did not finish. ${getErrorMessage(error)}`;

  return (
    <Screen
      title="Duplicates"
      isGrouped
      subtitle={groups.length > 0 ? formatCount(groups.length, 'group') : undefined}
      footer={
        extraCopies !== null && (
          <Button
            label={`Remove ${extraCopies}`}
            isDisabled={isDisabled}
            onPress={() => void resolveExactGroups()}
          />
        )
      }
    >
      <ViewOnlyNotice className="mx-4 mb-2" />
      {status === 'stopped' && (
        <Notice
          variant={isInterruption(error) ? 'info' : 'danger'}
          message={stopMessage}
          action={{ label: 'Continue', onPress: restartScan }}
          className="mx-4 mb-2"
        />
      )}
      {rows.length === 0 && status === 'running' && <LoadingState label="Looking for duplicates" />}
      {rows.length === 0 && status === 'complete' && (
        <EmptyState
          icon="copy"
          title="No duplicates"
          message="No identical items or near-identical photos were found."
        />
      )}
      {rows.length > 0 && (
        <FlashList
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => renderRow(item)}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}
