import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { GROUPINGS } from '../../components/grid/groupings';
import { ItemGrid } from '../../components/grid/ItemGrid';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/primitives/Text';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { formatBytes } from '../../messages/format';
import { formatNames } from '../../messages/list-messages';
import { describeDeletionCheck } from '../../messages/source-messages';
import { t } from '../../messages/translate';
import { listSecondCopies } from '../../services/backup/backup-coverage';
import { runExclusiveOperation } from '../../services/operations/exclusive-operation';
import type { OriginalSearch } from '../../services/sources/find-originals';
import { freeSpaceOperation } from '../../services/sources/free-space-operation';
import { readBackSample } from '../../services/sources/read-back-sample';
import {
  selectOriginals,
  type OriginalFilter,
  type OriginalSelection,
} from '../../services/sources/select-originals';
import type { SessionFlowHost } from '../backup/flow-host';
import { useSessionFlow } from '../backup/use-session-flow';
import { OriginalFilters } from './OriginalFilters';
import { addLocations } from './source-flows';

/** Asks first, since reading every copy back can take longer than the user stays at the phone. */
async function confirmAndDelete(
  { session, sheets }: SessionFlowHost,
  { files, items, totalBytes }: OriginalSelection,
  { requiresBackup }: OriginalFilter,
  openCheck: () => void,
): Promise<void> {
  const readBack = await readBackSample(session, items);
  if (!readBack) {
    return sheets.showActions({
      title: t('sources.confirmation.refusedTitle'),
      message: t('importing.deletion.readBackFailed'),
      actions: [{ icon: 'shield', label: t('common.checkVault'), onPress: openCheck }],
    });
  }
  const { isCacheBypassed } = readBack;
  const isConfirmed = await sheets.confirmAction({
    title: t('sources.confirmation.title', { size: formatBytes(totalBytes) }),
    message: describeDeletionCheck(isCacheBypassed, requiresBackup),
    cancelLabel: t('importing.deletion.originals.keep'),
    confirmLabel: t('importing.deletion.originals.confirm', { count: files.length }),
    isDestructive: true,
  });
  const input = { files, requiresCacheBypass: isCacheBypassed && !requiresBackup };
  if (isConfirmed) void runExclusiveOperation(session, freeSpaceOperation, input);
}

/** Says why originals are missing from the list. */
function SearchNotices({ search }: { readonly search: OriginalSearch }): ReactElement {
  const { unreadableSources, redactedSources, redactedCount } = search;
  const navigation = useVaultNavigation();
  const { startFlow } = useSessionFlow();
  return (
    <>
      {unreadableSources.length > 0 && (
        <Notice
          icon="alert-circle"
          message={t('sources.freeSpace.unreadableSources', {
            names: formatNames(unreadableSources, 3),
          })}
          action={{
            label: t('sources.screen.title'),
            onPress: () => navigation.replace('Sources'),
          }}
        />
      )}
      {redactedCount > 0 && (
        <Notice
          icon="map-pin"
          message={t('sources.freeSpace.redacted', { count: redactedCount })}
          action={{
            label: t('importing.locations.add'),
            onPress: () => startFlow((host) => addLocations(host, redactedSources)),
          }}
        />
      )}
    </>
  );
}

/** Follows the index only while the screen is on top, so edits in the Viewer cost no pass. */
function useSelection({ originals }: OriginalSearch, filter: OriginalFilter): OriginalSelection {
  const session = useSession();
  const isActive = useIsScreenActive();
  const generation = useVaultIndex((index) => index.generation);
  const [state, setState] = useState({ session, generation });
  if (isActive && state.generation !== generation) setState({ session, generation });
  return useMemo(
    () => selectOriginals(state.session, originals, filter),
    [filter, originals, state],
  );
}

export function OriginalPicker({ search }: { readonly search: OriginalSearch }): ReactElement {
  const session = useSession();
  const navigation = useVaultNavigation();
  const { isRunning, startFlow } = useSessionFlow();
  const [filter, setFilter] = useState<OriginalFilter>(() => ({
    minAgeDays: 0,
    keepsFavorites: true,
    requiresBackup: listSecondCopies(session).some(({ endSequence }) => endSequence > 0),
  }));
  const selection = useSelection(search, filter);
  const { files, items, totalBytes } = selection;
  const hasOriginals = search.originals.length > 0;
  const openCheck = (): void => navigation.replace('CheckVault');

  const header = (
    <View className="gap-3 px-4 pb-1">
      {files.length > 0 && (
        <View accessible aria-live="polite" className="px-0.5">
          <Text variant="heading" isMono>
            {formatBytes(totalBytes)}
          </Text>
          <Text variant="secondary" tone="secondary">
            {t('sources.freeSpace.summary', { count: files.length })}
          </Text>
        </View>
      )}
      <SearchNotices search={search} />
      {hasOriginals && <OriginalFilters filter={filter} onChange={setFilter} />}
    </View>
  );
  const emptyState = hasOriginals ? (
    <EmptyState
      icon="filter"
      title={t('sources.freeSpace.noMatchTitle')}
      message={t('sources.freeSpace.noMatchMessage')}
    />
  ) : (
    <EmptyState
      icon="smartphone"
      title={t('sources.freeSpace.emptyTitle')}
      message={t('sources.freeSpace.emptyMessage')}
      actions={[
        { label: t('sources.freeSpace.openSources'), onPress: () => navigation.replace('Sources') },
      ]}
    />
  );

  return (
    <Screen
      title={t('sources.freeSpace.title')}
      isGrouped
      footer={
        files.length > 0 && (
          <Button
            label={t('sources.freeSpace.start', { size: formatBytes(totalBytes) })}
            isBusy={isRunning}
            onPress={() =>
              startFlow((host) => confirmAndDelete(host, selection, filter, openCheck))
            }
          />
        )
      }
    >
      <ItemGrid
        items={items}
        grouping={GROUPINGS.timeline}
        resetKey="originals"
        header={header}
        emptyState={emptyState}
        onOpenItem={({ id: itemId }) => {
          navigation.navigate('Viewer', { query: { type: 'ids', ids: [itemId] }, itemId });
        }}
      />
    </Screen>
  );
}
