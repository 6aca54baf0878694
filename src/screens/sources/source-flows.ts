import { isolateName } from '../../messages/format-name';
import { t } from '../../messages/translate';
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
  const directory = await pickDirectory(host, t('sources.screen.add'));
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
      title: t('sources.replace.title', {
        newName: isolateName(directory.name),
        name: isolateName(source.name),
      }),
      message: t('sources.replace.message'),
      icon: 'folder',
      confirmLabel: t('sources.replace.confirm'),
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
    title: t('sources.forget.title', { name: isolateName(source.name) }),
    message: t('sources.forget.message'),
    icon: 'folder-minus',
    confirmLabel: t('sources.forget.confirm'),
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
