import type { Platform } from '../../ports/platform';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';
import { createStore } from '../store';
import type { ExportTree } from './export-tree';
import { ExportJob } from './export-job';
import { runExport } from './run-export';

export interface ExportResult {
  readonly job: ExportJob;
  readonly destinationLabel: string;
  /** What stopped the export, or null if every item was attempted. */
  readonly error: unknown;
}

/** The result that awaits display. The screen that started the export may be gone by then. */
export const getExportResultStore = defineSessionState(() =>
  createStore<ExportResult | null>(null),
);

/** Asks for a directory and exports to it. After a lock, the export continues at the next unlock. */
export async function exportToDirectory(
  { volumeMonitor, sodium }: Pick<Platform, 'volumeMonitor' | 'sodium'>,
  firstSession: VaultSession,
  tree: ExportTree,
): Promise<void> {
  const location = await firstSession.runSystemUi(() => volumeMonitor.requestDirectory(null));
  if (!location) return;
  let job = new ExportJob(tree, volumeMonitor.openStorage(location));

  let session = firstSession;
  let error: unknown;
  do {
    session = await session.waitForUnlockedSession();
    const { vault } = session;
    job = new ExportJob(tree, job.output);
    error = await session
      .runOperation({ title: 'exporting' }, (context) => runExport({ vault, sodium }, job, context))
      .then(
        () => null,
        (cause: unknown) => cause,
      );
  } while (session.signal.aborted);
  getExportResultStore(session).setState({ job, destinationLabel: location.label, error });
}
