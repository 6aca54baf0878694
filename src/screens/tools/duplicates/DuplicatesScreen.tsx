import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardsSpacer } from '../../../components/feedback/CardsSpacer';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ViewOnlyNotice } from '../../../components/items/ViewOnlyNotice';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { Notice } from '../../../components/feedback/Notice';
import { Screen } from '../../../components/layout/Screen';
import { Separator } from '../../../components/layout/Section';
import { useLocalizedMemo } from '../../../hooks/app/use-locale';
import { useIsWritable } from '../../../hooks/vault/use-is-writable';
import { useSession } from '../../../hooks/session/use-session';
import type { VaultScreenProps } from '../../../hooks/navigation/use-vault-navigation';
import {
  selectDuplicatesOf,
  type DuplicateGroup,
} from '../../../lib/catalog/duplicates/duplicate-groups';
import type { KeepChoice } from '../../../lib/catalog/duplicates/keep-choice';
import { getTotalBytes } from '../../../lib/numbers';
import { formatBytes } from '../../../messages/format';
import type { Item } from '../../../lib/vault';
import { findMostEditedCopy } from '../../../services/duplicates/find-most-edited-copy';
import { visitWithProgress } from '../../../services/duplicates/visit-with-progress';
import { getErrorMessage } from '../../../messages/error-message';
import { t } from '../../../messages/translate';
import { joinSentences } from '../../../messages/list-messages';
import { isInterruption } from '../../../services/service-error';
import type { OperationContext } from '../../../services/session/vault-session';
import { useKeepCopies } from '../use-keep-copies';
import { CopyRow } from './CopyRow';
import { createDuplicateRows, getGroupKey, type DuplicateRow } from './duplicate-rows';
import { GroupActions } from './GroupActions';
import { GroupHeader } from './GroupHeader';
import { useDuplicateScan } from './use-duplicate-scan';
import { useGroupAnalysis } from './use-group-analysis';

const VIEWABILITY_CONFIG = { minimumViewTime: 50, itemVisiblePercentThreshold: 1 };

function createChoice({ items }: DuplicateGroup, keptItem: Item): KeepChoice {
  return { keptItem, removedItems: selectDuplicatesOf(keptItem, items) };
}

/** Null if there is no exact group. */
function getRemoveAllLabel(exactGroups: readonly DuplicateGroup[]): string | null {
  const copies = exactGroups.flatMap(({ items }) => items.slice(1));
  if (copies.length === 0) return null;
  const size = formatBytes(getTotalBytes(copies));
  return t('duplicates.screen.removeIdentical', { count: copies.length, size });
}

export function DuplicatesScreen({ navigation }: VaultScreenProps<'Duplicates'>): ReactElement {
  const session = useSession();
  const { groups, status, error, restartScan } = useDuplicateScan();
  const { isKeeping, applyChoices } = useKeepCopies();
  const isDisabled = !useIsWritable() || isKeeping;
  const paddingBottom = useSafeAreaInsets().bottom + 120;
  // Both are keyed by `getGroupKey`.
  const [selectedIds, setSelectedIds] = useState(new Map<string, string>());
  const [shownCounts, setShownCounts] = useState(new Map<string, number>());
  const rows = useMemo(() => createDuplicateRows(groups, shownCounts), [groups, shownCounts]);
  const { analyses, onViewableItemsChanged } = useGroupAnalysis(rows);
  const exactGroups = useMemo(() => groups.filter(({ type }) => type === 'exact'), [groups]);
  const removeAllLabel = useLocalizedMemo(() => getRemoveAllLabel(exactGroups), [exactGroups]);

  function getKeptItem(group: DuplicateGroup): Item | undefined {
    const selectedId = selectedIds.get(getGroupKey(group));
    const selectedItem = selectedId && group.items.find(({ id }) => id === selectedId);
    return selectedItem || analyses.get(group)?.mostEditedItem;
  }

  async function getExactChoices(context: OperationContext): Promise<KeepChoice[]> {
    const choices: KeepChoice[] = [];
    await visitWithProgress(exactGroups, context, async (group) => {
      const keptItem =
        getKeptItem(group) ?? (await findMostEditedCopy(session, group.items, context.signal));
      choices.push(createChoice(group, keptItem));
    });
    return choices;
  }

  function resolveExactGroups(): void {
    void applyChoices({
      getChoices: getExactChoices,
      message: t('duplicates.confirmation.identicalMessage'),
    });
  }

  function resolveGroup(group: DuplicateGroup, choice: KeepChoice): void {
    const areCopies = group.type === 'exact' || analyses.get(group)?.hasSameDetails === true;
    void applyChoices({
      getChoices: () => [choice],
      message: areCopies ? undefined : t('duplicates.confirmation.similarMessage'),
    });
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
            isKept={item === getKeptItem(group)}
            isBest={isFirst && group.type === 'similar'}
            onSelect={() => setSelectedIds(new Map(selectedIds).set(getGroupKey(group), item.id))}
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
    if (row.type === 'header') {
      return (
        <GroupHeader
          group={group}
          hasDifferentDetails={analyses.get(group)?.hasSameDetails === false}
        />
      );
    }
    const keptItem = getKeptItem(group);
    return (
      <View className="mb-4 rounded-b-card bg-surface">
        {row.hiddenCount > 0 && (
          <Button
            variant="plain"
            label={t('duplicates.group.showMore', { hiddenCount: row.hiddenCount })}
            onPress={() =>
              setShownCounts(new Map(shownCounts).set(getGroupKey(group), row.nextShownCount))
            }
          />
        )}
        <Separator />
        <GroupActions
          group={group}
          choice={keptItem && createChoice(group, keptItem)}
          isDisabled={isDisabled}
          onKeep={(choice) => resolveGroup(group, choice)}
        />
      </View>
    );
  }

  const stopMessage = isInterruption(error)
    ? t('duplicates.screen.searchCancelled')
    : joinSentences([t('duplicates.screen.searchFailed'), getErrorMessage(error)]);

  return (
    <Screen
      title={t('duplicates.screen.title')}
      isGrouped
      subtitle={
        groups.length > 0 ? t('duplicates.screen.groupCount', { count: groups.length }) : undefined
      }
      footer={
        removeAllLabel !== null && (
          <Button
            label={removeAllLabel}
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
          action={{ label: t('common.continue'), onPress: restartScan }}
          className="mx-4 mb-2"
        />
      )}
      {rows.length === 0 && status === 'running' && (
        <LoadingState label={t('duplicates.screen.searching')} />
      )}
      {rows.length === 0 && status === 'complete' && (
        <EmptyState
          icon="copy"
          title={t('duplicates.screen.emptyTitle')}
          message={t('duplicates.screen.emptyMessage')}
        />
      )}
      {rows.length > 0 && (
        <FlashList
          data={rows}
          keyExtractor={({ key }) => key}
          getItemType={({ type }) => type}
          renderItem={({ item }) => renderRow(item)}
          viewabilityConfig={VIEWABILITY_CONFIG}
          onViewableItemsChanged={onViewableItemsChanged}
          ListFooterComponent={CardsSpacer}
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom }}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </Screen>
  );
}
