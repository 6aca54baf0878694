import { useMemo } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { createErrorRecorder } from '../../lib/error-log';
import { isolateName } from '../../messages/format-name';
import { describeRefusedDirectories } from '../../messages/drive-messages';
import { getImportAllText } from '../../messages/source-messages';
import { joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
import type { SourceDirectory } from '../../ports/source-files';
import type { ImportRequest } from '../../services/import/import-entry';
import { mayHoldLocations } from '../../services/import/redaction';
import { startImport } from '../../services/import/start-import';
import {
  createDirectoryRequest,
  createSourceRequest,
  findSource,
  releasePickedDirectory,
} from '../../services/sources/source-operations';
import { chooseOption } from '../backup/choose-backup';
import { runSessionFlow, type SessionFlowHost } from '../backup/flow-host';
import { chooseUnpacking } from './choose-unpacking';
import { requestLocationAccess } from './location-access';
import { getStartedImportId } from './use-import-tasks';

/** Each opens the Import screen. `importFiles` and `importDirectory` first open a picker. */
interface ImportActions {
  readonly importFiles: (folderId: string | null) => void;
  readonly importDirectory: (folderId: string | null) => void;
  readonly importSources: (request: ImportRequest) => void;
}

/** Asks for location access if it may matter, starts the import and opens its screen. */
export async function importSources(host: SessionFlowHost, request: ImportRequest): Promise<void> {
  // The files are imported whatever the answer, and the Import screen offers the access again.
  if (mayHoldLocations(request))
    await requestLocationAccess(host).catch(createErrorRecorder('requestLocationAccess'));
  const session = await host.session.waitForUnlockedSession();
  getStartedImportId(session).setState(startImport(session, request));
}

/** A lock closes the question about ZIP files and ends their preview, so it is asked again. */
async function importPickedFiles(
  host: SessionFlowHost,
  pickedRequest: ImportRequest,
): Promise<void> {
  const { session, platform } = host;
  const request = await chooseUnpacking(host, pickedRequest).catch((error: unknown) => {
    if (!session.signal.aborted) throw error;
  });
  if (request) return importSources(host, request);
  if (!session.signal.aborted) return;
  await runSessionFlow(platform, await session.waitForUnlockedSession(), (nextHost) =>
    importPickedFiles(nextHost, pickedRequest),
  );
}

async function importFiles(host: SessionFlowHost, folderId: string | null): Promise<void> {
  const files = await host.runSystemUi(() => host.platform.filePicker.pickFiles());
  if (files.length > 0) await importPickedFiles(host, { folderId, files, duplicatePolicy: 'ask' });
}

/** Explains which directories Android refuses, and opens the picker. */
export async function pickDirectory(
  host: SessionFlowHost,
  title: string,
): Promise<SourceDirectory | null> {
  const isConfirmed = await host.sheets.confirmAction({
    title,
    message: joinSentences([describeRefusedDirectories(), t('importing.directory.downloadHint')]),
    icon: 'folder',
    confirmLabel: t('common.chooseFolder'),
  });
  return isConfirmed ? host.runSystemUi(() => host.platform.filePicker.pickDirectory()) : null;
}

async function importDirectory(host: SessionFlowHost, folderId: string | null): Promise<void> {
  const directory = await pickDirectory(host, t('importing.directory.title'));
  if (!directory) return;
  const { vault } = host.session;
  await vault.waitUntilLoaded();
  const source = findSource(vault, directory);
  const tracked = { sourceId: source?.id ?? vault.createId(), directory, folderId };
  if (!source) return importSources(host, createDirectoryRequest(tracked));

  const title = t('importing.directory.knownTitle', { name: isolateName(source.name) });
  const option = await chooseOption(host, title, [
    { icon: 'download', label: t('importing.directory.importNew'), selection: 'new' },
    { icon: 'refresh-cw', ...getImportAllText(), selection: 'all' },
  ] as const);
  if (!option) return releasePickedDirectory(host.session, directory);
  await importSources(
    host,
    folderId === null || folderId === source.folderId
      ? createSourceRequest(vault, source, option.selection)
      : createDirectoryRequest(tracked, option.selection),
  );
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
      importSources: (request) => startFlow((host) => importPickedFiles(host, request)),
    };
  }, [platform, session]);
}
