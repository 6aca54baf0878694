import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useStore } from '../../hooks/app/use-store';
import { formatCount, formatNumber } from '../../lib/text/format';
import type { ImportJob } from '../../services/import/import-job';
import { useSessionFlow } from '../backup/use-session-flow';
import { requestLocationAccess } from './location-access';
import { useImportController } from './use-import-controller';

interface JobResult {
  readonly deletedCount: number;
  readonly redactedCount: number;
  /** Originals on the phone that a deletion has left. */
  readonly keptIndices: readonly number[];
  readonly externalIndices: readonly number[];
  readonly missingIndices: readonly number[];
}

export function getJobResult(job: ImportJob): JobResult {
  const hasDeletionRun = job
    .getEntries()
    .some(({ originalOutcome }) => originalOutcome && originalOutcome !== 'notOnPhone');
  return {
    deletedCount: job.findEntryIndices((entry) => entry.originalOutcome === 'deleted').length,
    redactedCount: job.findEntryIndices((entry) => entry.mayLackLocation).length,
    keptIndices: job.findEntryIndices(
      ({ originalOutcome }) =>
        hasDeletionRun && originalOutcome !== 'deleted' && originalOutcome !== 'notOnPhone',
    ),
    externalIndices: job.findEntryIndices((entry) => entry.originalOutcome === 'notOnPhone'),
    missingIndices: job.findEntryIndices(
      ({ status }) => status === 'failed' || status === 'waiting',
    ),
  };
}

function LocationNotice({ copyCount }: { readonly copyCount: number }): ReactElement {
  const controller = useImportController();
  const phase = useStore(controller.state)?.phase;
  // An unfinished import has its own action, which leads here.
  const isOffered = useIsWritable() && phase === 'finished';
  const { startFlow } = useSessionFlow();
  const addLocations = (): void =>
    startFlow(async (host) => {
      await requestLocationAccess(host);
      await controller.restoreLocations(host.session);
    });
  return (
    <Notice
      icon="map-pin"
      message={`Android may have removed the location from ${formatCount(copyCount, 'copy', 'copies')}, so ${
        copyCount === 1 ? 'its original stays' : 'their originals stay'
      }.`}
      action={isOffered ? { label: 'Add locations', onPress: addLocations } : undefined}
    />
  );
}

/** Says which originals were deleted, and why the others stay. */
export function ImportNotices({ result }: { readonly result: JobResult }): ReactElement {
  const { deletedCount, redactedCount, keptIndices, externalIndices } = result;
  return (
    <>
      {redactedCount > 0 && <LocationNotice copyCount={redactedCount} />}
      {externalIndices.length > 0 && (
        <Notice
          icon="cloud"
          message={`${formatCount(externalIndices.length, 'original stays', 'originals stay')} in place. Keepstick deletes only from this phone's own storage, never from a cloud, a drive or another app.`}
        />
      )}
      {deletedCount + keptIndices.length > 0 && (
        <Notice
          icon="smartphone"
          message={`${formatCount(deletedCount, 'original')} deleted${
            keptIndices.length > 0 ? `, ${formatNumber(keptIndices.length)} still on the phone` : ''
          }`}
        />
      )}
    </>
  );
}
