import { ActionList, type SheetAction } from '../../components/sheets/ActionList';
import {
  listBackupDirectories,
  listBackupFiles,
  openPickedFiles,
  type BackupCandidate,
  type BackupSource,
} from '../../services/backup/backup-sources';
import { UserFacingError } from '../../messages/error-message';
import type { FlowHost } from './flow-host';

// Each function resolves to null if the user cancels. The caller closes the source.

const TARGET_ICONS = { drive: 'hard-drive', file: 'archive' } as const;
const TARGET_DESCRIPTIONS = { drive: 'Folder', file: 'Backup file' } as const;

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
  kinds: readonly BackupCandidate['kind'][],
): Promise<BackupSource | null> {
  const { volumeMonitor, sodium } = host.platform;
  const location = await host.runSystemUi(() => volumeMonitor.requestDirectory(null));
  if (!location) return null;
  const storage = volumeMonitor.openStorage(location);
  const options = [
    ...(await listBackupDirectories(sodium, storage, location.label)),
    ...(await listBackupFiles(sodium, storage)),
  ]
    .filter(({ kind }) => kinds.includes(kind))
    .map((candidate) => ({
      ...candidate,
      icon: TARGET_ICONS[candidate.kind],
      description: `${TARGET_DESCRIPTIONS[candidate.kind]} in ${location.label}`,
    }));
  const [firstOption] = options;
  if (!firstOption) throw new UserFacingError('No backup was found in this folder.');
  return options.length === 1
    ? firstOption.openSource()
    : chooseSource(host, 'Choose a backup', options);
}

export async function chooseBackupFile(host: FlowHost): Promise<BackupSource | null> {
  const files = await host.runSystemUi(() => host.platform.filePicker.pickFiles());
  if (files.length === 0) return null;
  const source = await openPickedFiles(host.platform, files);
  if (!source.isIncomplete) return source;

  // The source opens its files again if it is used after all.
  await source.close();
  return chooseSource(
    host,
    'This backup file is incomplete',
    [
      {
        icon: 'folder',
        label: 'Choose the folder with all parts',
        openSource: () => chooseInDirectory(host, ['file']),
      },
      { icon: 'archive', label: 'Use what is readable', openSource: () => Promise.resolve(source) },
    ],
    'It ends early, or a numbered part is missing.',
  );
}

export function chooseBackup(host: FlowHost, title: string): Promise<BackupSource | null> {
  return chooseSource(host, title, [
    {
      icon: TARGET_ICONS.drive,
      label: 'Choose a backup drive or folder',
      openSource: () => chooseInDirectory(host, ['drive', 'file']),
    },
    {
      icon: TARGET_ICONS.file,
      label: 'Choose a backup file',
      openSource: () => chooseBackupFile(host),
    },
  ]);
}
