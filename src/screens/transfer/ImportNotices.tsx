import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import {
  describeDeletedOriginals,
  describeDeniedSources,
  describeRedactedCopies,
  describeUnmatchedSidecars,
} from '../../messages/import-messages';
import { t } from '../../messages/translate';
import type { ImportJob } from '../../services/import/import-job';
import type { ImportRecord } from '../../services/import/import-operation';
import {
  countOriginals,
  findKeptOriginals,
  getImportCounts,
  type ImportCounts,
} from '../../services/import/import-outcome';
import { importDuplicates, restoreLocations } from '../../services/import/start-import';
import { useSessionFlow } from '../backup/use-session-flow';
import { requestLocationAccess } from './location-access';

interface JobResult {
  readonly counts: ImportCounts;
  readonly keptIndices: readonly number[];
  readonly externalIndices: readonly number[];
  readonly externalCount: number;
  readonly missingIndices: readonly number[];
}

export function getJobResult(job: ImportJob): JobResult {
  const externalIndices = job.findEntryIndices((entry) => entry.originalOutcome === 'notOnPhone');
  return {
    counts: getImportCounts(job),
    keptIndices: findKeptOriginals(job),
    externalIndices,
    externalCount: countOriginals(job, externalIndices),
    missingIndices: job.findEntryIndices(
      ({ status }) => status === 'failed' || status === 'waiting' || status === 'unmatched',
    ),
  };
}

/** While a picked duplicate is undecided, the footer asks instead. */
export function DuplicateNotice({
  record,
}: {
  readonly record: ImportRecord;
}): ReactElement | null {
  const session = useSession();
  const counts = record.outcome?.counts;
  if (!counts?.duplicateCount || counts.undecidedCount > 0) return null;
  return (
    <Notice
      icon="copy"
      message={t('importing.duplicates.skipped', { count: counts.duplicateCount })}
      action={{
        label: t('importing.duplicates.importAnyway'),
        onPress: () => void importDuplicates(session, record),
      }}
    />
  );
}

interface ImportNoticesProps {
  readonly result: JobResult;
  readonly isFinished: boolean;
}

/** Says which originals were deleted, and why the others stay. */
export function ImportNotices({ result, isFinished }: ImportNoticesProps): ReactElement {
  const { counts, externalCount } = result;
  const unmatchedMessage = describeUnmatchedSidecars(counts.unmatchedCount);
  const deniedMessage = describeDeniedSources(counts);
  const redactedMessage = describeRedactedCopies(counts);
  // An unfinished import has its own action, which leads here.
  const canAddLocations = useIsWritable() && isFinished;
  const { startFlow } = useSessionFlow();
  const addLocations = (): void =>
    startFlow(async (host) => {
      await requestLocationAccess(host);
      await restoreLocations(host.session);
    });

  return (
    <>
      {deniedMessage && <Notice message={deniedMessage} />}
      {unmatchedMessage && <Notice message={unmatchedMessage} />}
      {redactedMessage && (
        <Notice
          icon="map-pin"
          message={redactedMessage}
          action={
            canAddLocations
              ? { label: t('importing.locations.add'), onPress: addLocations }
              : undefined
          }
        />
      )}
      {externalCount > 0 && (
        <Notice icon="cloud" message={t('importing.notices.external', { count: externalCount })} />
      )}
      {counts.deletedOriginalCount + counts.keptOriginalCount > 0 && (
        <Notice icon="smartphone" message={describeDeletedOriginals(counts)} />
      )}
    </>
  );
}
