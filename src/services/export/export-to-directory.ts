import type { Platform } from '../../ports/platform';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';
import { createStore } from '../store';
import type { ExportTree } from './export-tree';
import { createExportJob, runExport, type ExportJob } from './run-export';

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
  { volumeMonitor }: Pick<Platform, 'volumeMonitor'>,
  firstSession: VaultSession,
  tree: ExportTree,
): Promise<void> {
  const location = await firstSession.runSystemUi(() => volumeMonitor.requestDirectory(null));
  if (!location) return;
  const job = createExportJob(tree, volumeMonitor.openStorage(location));

  let session = firstSession;
  let error: unknown;
  do {
    session = await session.waitForUnlockedSession();
    const { vault } = session;
    error = await session
      .runOperation({ title: 'exporting' }, (context) => runExport(vault, job, context))
      .then(
        () => null,
        (cause: unknown) => cause,
      );
  } while (session.signal.aborted);
  getExportResultStore(session).setState({ job, destinationLabel: location.label, error });
}
