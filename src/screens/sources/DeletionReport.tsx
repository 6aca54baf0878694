import { FlashList } from '@shopify/flash-list';
import { useContext, useMemo, useSyncExternalStore, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/controls/Button';
import { CardsHeightContext } from '../../components/feedback/CardsSpacer';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { describeSourceError } from '../../messages/import-messages';
import { describeFreedSpace } from '../../messages/source-messages';
import { joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
import type { ImportJob } from '../../services/import/import-job';
import { dismissOperation } from '../../services/operations/resumable-operations';
import {
  getDeletionJob,
  type FreeSpaceOutcome,
  type FreeSpaceRecord,
} from '../../services/sources/free-space-operation';
import { FileRow } from '../transfer/FileRow';
import { useBackListener } from '../transfer/use-back-listener';

interface OriginalRowProps {
  readonly job: ImportJob;
  readonly entryIndex: number;
  readonly isRunning: boolean;
}

function OriginalRow({ job, entryIndex, isRunning }: OriginalRowProps): ReactElement {
  const entry = useSyncExternalStore(job.subscribe, () => job.getEntry(entryIndex));
  const { failureCode, originalOutcome: outcome } = entry;
  if (failureCode) {
    const description = joinSentences([
      t('sources.report.originalKept'),
      describeSourceError(failureCode),
    ]);
    return <FileRow entry={entry} description={description} icon="alert-circle" tone="danger" />;
  }
  if (isRunning && (!outcome || outcome === 'unconfirmed')) {
    const description = t('importing.statuses.waiting');
    return <FileRow entry={entry} description={description} icon="circle" tone="secondary" />;
  }
  const isDeleted = outcome === 'deleted';
  return (
    <FileRow
      entry={entry}
      description={
        outcome ? t(`importing.originalOutcomes.${outcome}`) : t('sources.report.originalKept')
      }
      icon={isDeleted ? 'check-circle' : 'smartphone'}
      tone={isDeleted ? 'success' : 'secondary'}
    />
  );
}

function FreedSpace({ outcome }: { readonly outcome: FreeSpaceOutcome }): ReactElement {
  const { title, message } = describeFreedSpace(outcome);
  const isSuccess = outcome.stopCode === null && outcome.deletedCount > 0;
  return (
    <View aria-live="polite" className="items-center gap-2 px-6 pb-6 pt-4">
      <Icon
        name={isSuccess ? 'check-circle' : 'alert-circle'}
        size={44}
        tone={isSuccess ? 'success' : 'accent'}
      />
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      <Text variant="secondary" tone="secondary" className="max-w-80 text-center">
        {message}
      </Text>
    </View>
  );
}

/** The progress of a deletion, and then the space that it freed. */
export function DeletionReport({ record }: { readonly record: FreeSpaceRecord }): ReactElement {
  const { outcome } = record;
  const session = useSession();
  const navigation = useVaultNavigation();
  const paddingBottom = useContext(CardsHeightContext) + useSafeAreaInsets().bottom;
  const job = getDeletionJob(session, record);
  // In the result, the originals that stay come first.
  const entryIndices = useMemo(
    () =>
      job
        .findEntryIndices((entry) => !outcome || entry.originalOutcome !== 'deleted')
        .concat(job.findEntryIndices((entry) => !!outcome && entry.originalOutcome === 'deleted')),
    [job, outcome],
  );
  useBackListener(() => void dismissOperation(session, record.id));

  return (
    <Screen
      title={t('sources.freeSpace.title')}
      footer={outcome && <Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <FlashList
        // Returns to the top, where the result is.
        key={record.status}
        tabIndex={0}
        data={entryIndices}
        keyExtractor={String}
        renderItem={({ item }) => <OriginalRow job={job} entryIndex={item} isRunning={!outcome} />}
        ListHeaderComponent={
          outcome ? (
            <FreedSpace outcome={outcome} />
          ) : (
            <Notice message={t('sources.report.continuesAfterLock')} className="mx-4 mb-2" />
          )
        }
        contentContainerStyle={{ paddingBottom }}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}
