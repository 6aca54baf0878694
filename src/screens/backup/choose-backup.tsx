import { ActionList, type SheetAction } from '../../components/sheets/ActionList';
import { t } from '../../messages/translate';
import type { StorageLocation } from '../../ports/volume-monitor';
import {
  BackupSourceError,
  getBackupLabel,
  listBackups,
  openBackupSource,
  type BackupReference,
  type BackupSource,
} from '../../services/backup/backup-sources';
import type { FlowHost } from './flow-host';

// Each function resolves to null if the user cancels. The caller closes the source.

export const TARGET_ICONS = { drive: 'hard-drive', file: 'archive' } as const;

type ListingHandler = (
  location: StorageLocation,
  references: readonly BackupReference[],
) => Promise<void>;

interface SourceOption extends Omit<SheetAction, 'onPress'> {
  readonly openSource: () => Promise<BackupSource | null>;
}

export function chooseOption<Option extends Omit<SheetAction, 'onPress'>>(
  { sheets }: FlowHost,
  title: string,
  options: readonly Option[],
  message?: string,
): Promise<Option | null> {
  return sheets.showSheet<Option>({ title }, (closeSheet) => (
    <ActionList
      message={message}
      actions={options.map((option) => ({ ...option, onPress: () => closeSheet(option) }))}
    />
  ));
}

async function chooseSource(
  ...parameters: Parameters<typeof chooseOption<SourceOption>>
): Promise<BackupSource | null> {
  const option = await chooseOption(...parameters);
  return option && option.openSource();
}

async function chooseInDirectory(
  host: FlowHost,
  kinds: readonly BackupReference['kind'][],
  onListed?: ListingHandler,
): Promise<BackupSource | null> {
  const { platform } = host;
  const location = await host.runSystemUi(() => platform.volumeMonitor.requestDirectory(null));
  if (!location) return null;
  const references = await listBackups(platform, location);
  await onListed?.(location, references);
  const options = references
    .filter(({ kind }) => kinds.includes(kind))
    .map((reference) => {
      const target = reference.kind === 'directory' ? 'drive' : 'file';
      return {
        label: getBackupLabel(reference),
        icon: TARGET_ICONS[target],
        description: t(`backup.chooser.found.${target}`, { location: location.label }),
        openSource: () => openBackupSource(platform, reference),
      };
    });
  const [firstOption] = options;
  if (!firstOption) throw new BackupSourceError({ code: 'noBackupFound' });
  return options.length === 1
    ? firstOption.openSource()
    : chooseSource(host, t('backup.chooser.title'), options);
}

export async function chooseBackupFile(host: FlowHost): Promise<BackupSource | null> {
  const files = await host.runSystemUi(() => host.platform.filePicker.pickFiles());
  if (files.length === 0) return null;
  const source = await openBackupSource(host.platform, { kind: 'pickedFile', parts: files });
  if (!source.isIncomplete) return source;

  // The source opens its files again if it is used after all.
  await source.close();
  return chooseSource(
    host,
    t('backup.chooser.incompleteTitle'),
    [
      {
        icon: 'folder',
        label: t('backup.chooser.chooseAllParts'),
        openSource: () => chooseInDirectory(host, ['file']),
      },
      {
        icon: 'archive',
        label: t('backup.chooser.useReadable'),
        openSource: () => Promise.resolve(source),
      },
    ],
    t('backup.chooser.incompleteMessage'),
  );
}

export function chooseBackup(
  host: FlowHost,
  title: string,
  onListed?: ListingHandler,
): Promise<BackupSource | null> {
  return chooseSource(host, title, [
    {
      icon: TARGET_ICONS.drive,
      label: t('backup.chooser.directory'),
      openSource: () => chooseInDirectory(host, ['directory', 'file'], onListed),
    },
    {
      icon: TARGET_ICONS.file,
      label: t('backup.chooser.file'),
      openSource: () => chooseBackupFile(host),
    },
  ]);
}
