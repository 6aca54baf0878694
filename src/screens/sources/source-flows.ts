import { quoteName } from '../../messages/format-name';
import type { Source } from '../../lib/vault';
import type { FileSelection } from '../../services/import/import-entry';
import { checkSources } from '../../services/sources/source-checks';
import {
  createSourceRequest,
  findSource,
  forgetSource,
  releasePickedDirectory,
  rememberDirectory,
  setSourceDirectory,
} from '../../services/sources/source-operations';
import type { SessionFlowHost } from '../backup/flow-host';
import { requestLocationAccess } from '../transfer/location-access';
import { importSources, pickDirectory } from '../transfer/use-import';

export function importFromSource(
  host: SessionFlowHost,
  source: Source,
  selection: FileSelection,
): Promise<void> {
  return importSources(host, createSourceRequest(host.session.vault, source, selection));
}

export async function addSource(host: SessionFlowHost): Promise<void> {
  const directory = await pickDirectory(host, 'Add a folder');
  if (!directory) return;
  const { session } = host;
  try {
    const sourceId = session.vault.createId();
    await rememberDirectory(session, { sourceId, directory, folderId: null });
  } finally {
    await releasePickedDirectory(session, directory);
  }
  // It may be a source that had lost its grant.
  void checkSources(session);
}

/** Restores the access to a source, also to its copy on another phone. */
export async function chooseSourceAgain(host: SessionFlowHost, source: Source): Promise<void> {
  const directory = await host.runSystemUi(() => host.platform.filePicker.pickDirectory());
  if (!directory) return;
  const { session, sheets } = host;
  const confirmOtherName = (): Promise<boolean> =>
    sheets.confirmAction({
      title: `Use ${quoteName(directory.name)} for ${quoteName(source.name)}?`,
      message: 'The folder that you chose has another name. All of its files may count as new.',
      icon: 'folder',
      confirmLabel: 'Use this folder',
    });
  try {
    const isNew = !findSource(session.vault, directory);
    if (isNew && (directory.name === source.name || (await confirmOtherName())))
      await setSourceDirectory(session.vault, source.id, directory);
  } finally {
    await releasePickedDirectory(session, directory);
  }
  void checkSources(session);
}

export async function confirmAndForgetSource(host: SessionFlowHost, source: Source): Promise<void> {
  const isConfirmed = await host.sheets.confirmAction({
    title: `Forget ${quoteName(source.name)}?`,
    message:
      'Nothing is deleted from the vault or the phone. Keepstick gives up its access to the folder, and forgets which files it imported.',
    icon: 'folder-minus',
    confirmLabel: 'Forget',
    isDestructive: true,
  });
  if (isConfirmed) await forgetSource(host.session, source.id);
}

/** Replaces the copies that were read without location access, once it has been granted. */
export async function addLocations(
  host: SessionFlowHost,
  sources: readonly Source[],
): Promise<void> {
  await requestLocationAccess(host);
  if (!(await host.platform.device.hasPermission('mediaLocation'))) return;
  for (const source of sources) await importFromSource(host, source, 'redacted');
}
