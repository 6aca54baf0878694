import { useMemo } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { createErrorRecorder } from '../../lib/error-log';
import { REFUSED_DIRECTORY_MESSAGE } from '../../messages/drive-messages';
import type { ImportRequest } from '../../services/import/import-entry';
import { mayHoldLocations } from '../../services/import/redaction';
import { startImport } from '../../services/import/start-import';
import { runSessionFlow, type SessionFlowHost } from '../backup/flow-host';
import { requestLocationAccess } from './location-access';
import { getStartedImportId } from './use-import-tasks';

/** Each opens the Import screen. `importFiles` and `importDirectory` first open a picker. */
interface ImportActions {
  readonly importFiles: (folderId: string | null) => void;
  readonly importDirectory: (folderId: string | null) => void;
  readonly importSources: (request: ImportRequest) => void;
}

async function importSources(host: SessionFlowHost, request: ImportRequest): Promise<void> {
  // The files are imported whatever the answer, and the Import screen offers the access again.
  if (mayHoldLocations(request))
    await requestLocationAccess(host).catch(createErrorRecorder('requestLocationAccess'));
  const session = await host.session.waitForUnlockedSession();
  getStartedImportId(session).setState(startImport(session, request));
}

async function importFiles(host: SessionFlowHost, folderId: string | null): Promise<void> {
  const files = await host.runSystemUi(() => host.platform.filePicker.pickFiles());
  if (files.length > 0) await importSources(host, { folderId, files });
}

async function importDirectory(host: SessionFlowHost, folderId: string | null): Promise<void> {
  const isConfirmed = await host.sheets.confirmAction({
    title: 'Import a folder',
    message: `${REFUSED_DIRECTORY_MESSAGE} For files in Download, use Import files.`,
    icon: 'folder',
    confirmLabel: 'Choose a folder',
  });
  if (!isConfirmed) return;
  const directory = await host.runSystemUi(() => host.platform.filePicker.pickDirectory());
  if (directory) await importSources(host, { folderId, directories: [directory] });
}

export function useImport(): ImportActions {
  const platform = usePlatform();
  const session = useSession();

  return useMemo(() => {
    const startFlow = (flow: (host: SessionFlowHost) => Promise<void>): void =>
      void runSessionFlow(platform, session, flow);
    return {
      importFiles: (folderId) => startFlow((host) => importFiles(host, folderId)),
      importDirectory: (folderId) => startFlow((host) => importDirectory(host, folderId)),
      importSources: (request) => startFlow((host) => importSources(host, request)),
    };
  }, [platform, session]);
}
