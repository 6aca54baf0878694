/** Paths are the guest's. Backups go to another drive, where syncing the vault cannot save them. */
export const MOUNT_PATHS = ['/mnt/primary', '/mnt/secondary'];
export const VAULT_PATH = '/mnt/primary/vault';
const BACKUP_PATH = '/mnt/secondary/backups/vault';
export const BACKUP_FILE_PATH = '/mnt/secondary/archives/vault.tar';
const RESTORED_PATH = '/mnt/primary/restored/vault';
const EXPORT_PATH = '/mnt/secondary/exports/all';

/** Below `/input`. */
const FIRST_FILES = ['First/beach.jpg', 'First/garden.jpg', 'First/deed.dat', 'First/Tax/2024.dat'];
const SECOND_FILES = ['Second/portrait.jpg', 'Second/policy.dat'];
export const SOURCE_FILES = [...FIRST_FILES, ...SECOND_FILES];
/** Added to the vault after each power cut. */
export const ADDED_FILE = 'added.dat';

export interface Step {
  readonly title: string;
  readonly cliArguments: readonly string[];
  /** Once the command has succeeded, `outputPath` holds `filePaths`. */
  readonly outputPath: string;
  readonly filePaths: readonly string[];
  /** Changes the vault before the command, without power cuts. */
  readonly setup?: 'reduceKdfLimits' | 'damageIndex' | 'damageItem';
  /** The command fails if its complete output already exists. */
  readonly isExclusive?: boolean;
}

export const isRepair = (step: Step) => step.cliArguments.includes('--repair');

export const STEPS: readonly Step[] = [
  {
    title: 'create',
    cliArguments: ['create', VAULT_PATH, '--name', 'Drive'],
    outputPath: VAULT_PATH,
    filePaths: [],
    isExclusive: true,
  },
  {
    title: 'import',
    cliArguments: ['import', VAULT_PATH, '/input/First'],
    outputPath: VAULT_PATH,
    filePaths: FIRST_FILES,
    setup: 'reduceKdfLimits',
  },
  {
    title: 'backup',
    cliArguments: ['backup', VAULT_PATH, BACKUP_PATH],
    outputPath: BACKUP_PATH,
    filePaths: FIRST_FILES,
  },
  {
    title: 'second import',
    cliArguments: ['import', VAULT_PATH, '/input/Second'],
    outputPath: VAULT_PATH,
    filePaths: SOURCE_FILES,
  },
  {
    title: 'incremental backup',
    cliArguments: ['backup', VAULT_PATH, BACKUP_PATH],
    outputPath: BACKUP_PATH,
    filePaths: SOURCE_FILES,
  },
  {
    title: 'check --repair --from',
    cliArguments: ['check', VAULT_PATH, '--repair', '--from', BACKUP_PATH],
    outputPath: VAULT_PATH,
    filePaths: SOURCE_FILES,
    setup: 'damageItem',
  },
  {
    title: 'check --repair',
    cliArguments: ['check', VAULT_PATH, '--repair'],
    outputPath: VAULT_PATH,
    filePaths: SOURCE_FILES,
    setup: 'damageIndex',
  },
  {
    title: 'backup --file',
    cliArguments: ['backup', VAULT_PATH, BACKUP_FILE_PATH, '--file'],
    outputPath: BACKUP_FILE_PATH,
    filePaths: SOURCE_FILES,
    isExclusive: true,
  },
  {
    title: 'export',
    cliArguments: ['export', VAULT_PATH, EXPORT_PATH],
    outputPath: EXPORT_PATH,
    filePaths: SOURCE_FILES,
  },
  {
    title: 'restore',
    cliArguments: ['restore', BACKUP_FILE_PATH, RESTORED_PATH],
    outputPath: RESTORED_PATH,
    filePaths: SOURCE_FILES,
    isExclusive: true,
  },
];
